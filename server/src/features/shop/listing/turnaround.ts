import { LIMITS } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Trx } from '../../../db/database';
import { SHOP_COLUMNS } from './columns';
import { saveSearchColumns } from './search-columns';

const medianHours = (shopId: string) => sql<number | null>`(
  select round(percentile_cont(0.5) within group (
    order by extract(epoch from ready.at - checked_in.at) / 3600
  )::numeric, 1)
  from (
    select id from repairs where shop_id = ${shopId} and status = 'collected'
    order by closed_at desc limit ${LIMITS.measuredRepairs}
  ) as recent
  join status_events as checked_in on checked_in.repair_id = recent.id and checked_in."to" = 'checked_in'
  join status_events as ready on ready.repair_id = recent.id and ready."to" = 'ready'
  where checked_in.kind = 'move' and ready.kind = 'move'
  having count(*) >= ${LIMITS.measuredRepairsMin}
)`;

/** Call once a repair is stored as collected, under its shop's lock. */
export async function countCollected(trx: Trx, shopId: string, now: Date): Promise<void> {
  const shops = await trx
    .updateTable('shops')
    .set((eb) => ({
      collectedCount: eb('collectedCount', '+', 1),
      measuredTurnaroundHours: medianHours(shopId),
    }))
    .where('id', '=', shopId)
    .returning(SHOP_COLUMNS)
    .execute();
  await saveSearchColumns(trx, shops, now);
}
