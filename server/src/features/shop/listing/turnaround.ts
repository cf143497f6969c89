import { LIMITS, typicalTurnaroundDays } from '@mendlane/domain';
import { sql, type Expression } from 'kysely';
import type { Trx } from '../../../db/database';
import { prepare, type Placeholders } from '../../../db/prepare';

const medianHours = (shopId: Expression<string>) => sql<number | null>`(
  select round(percentile_cont(0.5) within group (
    order by extract(epoch from ready.at - checked_in.at) / 3600
  )::numeric, 1)
  from (
    select id from repairs where shop_id = ${shopId} and status = 'collected'
      and closed_at is not null and not walk_in
    order by closed_at desc limit ${LIMITS.measuredRepairs}
  ) as recent
  join status_events as checked_in on checked_in.repair_id = recent.id and checked_in."to" = 'checked_in'
  join status_events as ready on ready.repair_id = recent.id and ready."to" = 'ready'
  where checked_in.kind = 'move' and ready.kind = 'move'
  having count(*) >= ${LIMITS.measuredRepairsMin}
)`;

const addCollected = prepare((db, { shopId }: Placeholders<{ shopId: string }>) =>
  db
    .updateTable('shops')
    .set({ collectedCount: sql`collected_count + 1`, measuredTurnaroundHours: medianHours(shopId) })
    .where('id', '=', shopId)
    .returning(['measuredTurnaroundHours', 'turnaroundDays', 'typicalDays']),
);

/** Call once a booked repair is stored as collected, under its shop's lock. */
export async function countCollected(trx: Trx, shopId: string): Promise<void> {
  for (const shop of await addCollected(trx, { shopId })) {
    const typicalDays = typicalTurnaroundDays(shop);
    if (typicalDays === shop.typicalDays) continue;
    await trx.updateTable('shops').set({ typicalDays }).where('id', '=', shopId).execute();
  }
}
