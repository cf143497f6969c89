import { addDays } from 'date-fns/addDays';
import { sql } from 'kysely';
import { transact } from '../../../db/transact';
import type { Services } from '../../../services';
import { idleCutoff } from '../../account/auth/ended-sessions';
import { publishListed } from '../../repairs/republish';

/** Or they would pile up for those who never read their feed, such as walk-ins. */
async function publishAllListed(services: Services): Promise<void> {
  const listed = services.db.selectFrom('unpublishedSides').select('partyId').distinct();
  for (const { partyId } of await listed.execute()) {
    if (services.closing.aborted) return;
    await transact(services, (trx) => publishListed(trx, partyId));
  }
}

/**
 * No new cursor names a sequence once its repair has moved on. It is kept for as long again as a
 * session can lie idle, so an app that is still signed in never loses its place.
 */
export async function pruneFeeds(services: Services): Promise<Date> {
  const { db, clock } = services;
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
  await publishAllListed(services);
  return addDays(now, 1);
}
