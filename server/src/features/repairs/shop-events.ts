import {
  isStranded,
  LIMITS,
  strandedDropOffs,
  type Shop,
  type StatusEvent,
} from '@mendlane/domain';
import { sql } from 'kysely';
import type { Trx } from '../../db/database';
import { lockRows } from '../../db/lock';
import { queueShopEventMail } from '../updates/mail/queue';
import type { AffectedRepair } from './affected-by-shop';
import { rowsAround } from './parties';
import { publishRepairs } from './publish';

interface ShopWrite {
  trx: Trx;
  shopId: string;
  actor: { id: string; name: string };
  now: Date;
}
type ShopEvent = Pick<StatusEvent, 'kind'> & { note?: string };

/** Puts one event on many timelines at once, and publishes them. The caller holds the locks around those. */
export async function addShopEvent(
  { trx, shopId, actor, now }: ShopWrite,
  ids: string[],
  { kind, note }: ShopEvent,
): Promise<void> {
  await sql`
    with counted as (
      update repairs set event_count = event_count + 1, updated_at = ${now} where id = any(${ids})
      returning id, event_count, status, updated_at)
    insert into status_events
      (repair_id, position, kind, "from", "to", note, by_user_id, by_name, by_role, at)
    select id, event_count, ${kind}, status, status, ${note ?? null}, ${actor.id}, ${actor.name}, 'staff', updated_at
    from counted`.execute(trx);
  await publishRepairs(trx, { ids, partyId: shopId });
}

/** Tells customers what new settings mean for their visit. Their repairs still have the old address. */
export async function tellOfShopChange(
  write: ShopWrite,
  shop: Shop,
  affected: AffectedRepair[],
): Promise<void> {
  const { trx, now } = write;
  // Or saving over and over could lengthen a timeline without end.
  const repairs = affected.filter(({ eventCount }) => eventCount < 2 * LIMITS.eventsPerSide);

  async function tell(event: ShopEvent, concerns: (repair: AffectedRepair) => boolean) {
    const { users, repairs: ids } = rowsAround(repairs.filter(concerns));
    if (ids.length === 0) return;
    await lockRows(trx, { users });
    await addShopEvent(write, ids, event);
    await queueShopEventMail(trx, ids, now);
  }

  const { addressText } = shop;
  const shut = new Set(strandedDropOffs(shop, repairs, now));
  await tell(
    { kind: 'address_changed', note: addressText },
    (repair) => repair.shop.addressText !== addressText,
  );
  await tell({ kind: 'drop_off_stranded' }, (repair) => shut.has(repair) && !isStranded(repair));
  await tell(
    { kind: 'drop_off_restored' },
    (repair) =>
      isStranded(repair) && !shut.has(repair) && new Date(repair.confirmedSlot ?? 0) > now,
  );
}
