import type { Repair, Shop, StatusEvent } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Trx } from '../../db/database';
import { bare, isoInstant, jsonList, jsonObject, parseList, quoted } from '../../db/json';
import { lockRows } from '../../db/lock';
import { prepare, type Placeholders } from '../../db/prepare';
import { holderId, visibleRepairs } from './access';
import { shopCopy } from './shop-terms';

export type AffectedRepair = Pick<
  Repair,
  'id' | 'customerId' | 'shopId' | 'status' | 'shop' | 'confirmedSlot'
> & {
  eventCount: number;
  events: Pick<StatusEvent, 'kind' | 'confirmedSlot'>[];
  outdated: boolean;
};

const awaitsDropOff = sql<boolean>`repairs.status = 'accepted'`;

const event = jsonObject<AffectedRepair['events'][number]>({
  kind: quoted('event.kind'),
  confirmedSlot: isoInstant('event.confirmedSlot'),
});

const eventsIfAccepted = sql`case when ${awaitsDropOff} then (
  select ${jsonList(event)}
  from (select * from status_events where repair_id = repairs.id order by position) as event
) else '[]' end`;

const findAffected = prepare((db, { id, copy }: Placeholders<Record<'id' | 'copy', string>>) => {
  // As text, which spares parsing each. A copy that is only spelt differently is renewed once.
  const outdated = sql<boolean>`repairs.shop::text <> ${copy}`;
  const repair = jsonObject<AffectedRepair>({
    id: quoted('repairs.id'),
    customerId: quoted(holderId),
    shopId: quoted('repairs.shopId'),
    status: quoted('repairs.status'),
    shop: bare('repairs.shop'),
    confirmedSlot: isoInstant('repairs.confirmedSlot'),
    eventCount: bare('repairs.eventCount'),
    events: bare(eventsIfAccepted),
    outdated: bare(outdated),
  });
  return visibleRepairs(db, id)
    .select(jsonList(repair).as('list'))
    .where((eb) => eb.and([eb.ref('side.active'), eb.or([awaitsDropOff, outdated])]));
});

/**
 * The open repairs that a shop's new settings may bear on. The caller holds the shop's lock, without
 * which none opens, moves or closes.
 */
export async function lockAffectedRepairs(trx: Trx, shop: Shop): Promise<AffectedRepair[]> {
  const copy = JSON.stringify(shopCopy(shop));
  const repairs = parseList(await findAffected(trx, { id: shop.id, copy }));
  await lockRows(trx, { repairs: repairs.map(({ id }) => id) });
  return repairs;
}
