import type { Repair, Shop, StatusEvent } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Trx } from '../../db/database';
import { isoInstant } from '../../db/json';
import { lockRows } from '../../db/lock';
import { prepare, type Placeholders } from '../../db/prepare';
import { holderId, visibleRepairs } from './access';
import { rowsAround } from './parties';
import { shopCopy } from './shop-terms';

const awaitsDropOff = sql<boolean>`repairs.status = 'accepted'`;

const eventsIfAccepted = sql<Pick<StatusEvent, 'kind' | 'confirmedSlot'>[]>`array_to_json(array(
  select json_build_object('kind', kind, 'confirmedSlot', event.confirmed_slot)
  from status_events as event
  where repair_id = repairs.id and ${awaitsDropOff} order by position))`;

const findAffected = prepare(
  (db, { id, copy }: Placeholders<{ id: string; copy: Repair['shop'] }>) => {
    const outdated = sql<boolean>`shop::jsonb <> ${copy}`;
    return visibleRepairs(db, id)
      .select(['id', holderId.as('customerId'), 'shopId', 'status', 'eventCount', 'shop'])
      .select(isoInstant('confirmedSlot').$castTo<string | null>().as('confirmedSlot'))
      .select([eventsIfAccepted.as('events'), outdated.as('outdated')])
      .where((eb) => eb.and([eb.ref('side.active'), eb.or([awaitsDropOff, outdated])]));
  },
);
export type AffectedRepair = Awaited<ReturnType<typeof findAffected>>[number];

/**
 * The open repairs that a shop's new settings may bear on. The caller holds the shop's lock, without
 * which none opens, moves or closes.
 */
export async function lockAffectedRepairs(trx: Trx, shop: Shop): Promise<AffectedRepair[]> {
  const repairs = await findAffected(trx, { id: shop.id, copy: shopCopy(shop) });
  await lockRows(trx, rowsAround(repairs));
  return repairs;
}
