import { tidyCode, warrantyEnd, type Move } from '@mendlane/domain';
import { sql } from 'kysely';
import { prepare, type Placeholders } from '../../../db/prepare';
import { found, refuseField } from '../../../http/refusal';
import type { Effects } from '../add-event';
import type { LockedRepair } from '../locked-repair';
import { conflict } from '../queries';

/** The shop's lock is held, and no record is ever deleted, so the numbers have no gap or double. */
const findNextReceipt = prepare((db, { shopId }: Placeholders<{ shopId: string }>) =>
  db
    .selectFrom('shops')
    .select('taxNumber')
    .select(
      sql<number>`(
        select coalesce(max(receipt_number), 0) + 1 from repairs
        where shop_id = ${shopId} and receipt_number is not null)`.as('receiptNumber'),
    )
    .where('id', '=', shopId),
);

export async function collectionEffects(locked: LockedRepair, move: Move): Promise<Effects> {
  const { trx, repair, now } = locked;
  const { pickupCode, dueMinor = repair.dueMinor } = move;
  if (pickupCode && tidyCode(pickupCode) !== repair.pickupCode) {
    throw refuseField('wrong_pickup_code', 'pickupCode');
  }
  if (dueMinor !== repair.dueMinor) throw await conflict(trx, repair, 'bill_changed');
  return {
    pickupCodeChecked: Boolean(pickupCode),
    warrantyUntil: warrantyEnd(now, repair, repair.shop.timezone),
    ...(repair.totalMinor !== null && found(await findNextReceipt(trx, repair))),
  };
}
