import { addDays } from 'date-fns/addDays';
import { sql } from 'kysely';
import type { Services } from '../../../services';
import { idleCutoff } from '../../account/auth/ended-sessions';

/**
 * No new cursor names a sequence once its repair has moved on. It is kept for as long again as a
 * session can lie idle, so an app that is still signed in never loses its place.
 */
export async function pruneFeeds({ db, clock }: Services): Promise<Date> {
  const now = clock();
  // Skipping locked rows keeps these from deadlocking with an erasure.
  await sql`
    update feed_sequences set outdated_at = ${now} where ctid in (
      select ctid from feed_sequences as feed where outdated_at is null and not exists (
        select from repair_sides where party_id = feed.party_id and sequence = feed.sequence
      ) for update skip locked)`.execute(db);
  await sql`
    delete from feed_sequences where ctid in (
      select ctid from feed_sequences where outdated_at < ${idleCutoff(now)}
      for update skip locked)`.execute(db);
  return addDays(now, 1);
}
