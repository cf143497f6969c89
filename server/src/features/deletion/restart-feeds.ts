import { sql } from 'kysely';
import type { Trx } from '../../db/database';

/**
 * Forgets every position that these feeds have stood at, so that each device drops its copies and
 * syncs afresh. A customer's first sync pages through all their repairs, so all get new positions.
 */
export const restartFeeds = (trx: Trx, ownerIds: string[], changedIds: string[]) =>
  sql`
    with forgotten as (
      delete from feed_positions where owner_id = any(${ownerIds}) returning owner_id, position
    ), heads as (
      select owner_id, max(position) + floor(random() * 1e6)::bigint as head
      from forgotten group by owner_id
    ), placed as (
      select repair_id, owner_id,
        head + row_number() over (partition by owner_id order by position) as position
      from repair_sides join heads using (owner_id)
      where role = 'customer' or repair_id in (select unnest(${changedIds}::uuid[]))
    ), moved as (
      update repair_sides as side set position = placed.position, version = side.version + 1
      from placed where (side.repair_id, side.owner_id) = (placed.repair_id, placed.owner_id)
    )
    insert into feed_positions select owner_id, position from placed`.execute(trx);
