import { sql } from 'kysely';
import type { Trx } from '../../../db/database';
import { announce } from '../../../db/transact';

/**
 * Forgets every sequence that these feeds have stood at, so that each device drops its copies and
 * syncs afresh. A customer's first sync pages through all their repairs, so all get new sequences.
 */
export async function restartFeeds(trx: Trx, partyIds: string[], changedIds: string[]) {
  announce(trx, partyIds);
  await sql`
    with forgotten as (
      delete from feed_sequences where party_id = any(${partyIds}) returning party_id, sequence
    ), heads as (
      select party_id, max(sequence) + floor(random() * 1e6)::bigint as head
      from forgotten group by party_id
    ), placed as (
      select repair_id, party_id,
        head + row_number() over (partition by party_id order by sequence) as sequence
      from repair_sides join heads using (party_id)
      where role = 'customer' or repair_id in (select unnest(${changedIds}::uuid[]))
    ), moved as (
      update repair_sides as side set sequence = placed.sequence, version = side.version + 1
      from placed where (side.repair_id, side.party_id) = (placed.repair_id, placed.party_id)
    )
    insert into feed_sequences select party_id, sequence from placed`.execute(trx);
}
