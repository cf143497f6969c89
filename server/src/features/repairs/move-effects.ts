import { PICKUP_CODE_DIGITS, requiredDetail, tidyCode, type Move } from '@mendlane/domain';
import type { Updateable } from 'kysely';
import type { Tables } from '../../db/tables';
import { found, invalidField, refuseField } from '../../http/refusal';
import { randomDigits } from '../../random';
import type { LockedRepair } from './locked-repair';
import { findShopTerms, offeredSlot } from './shop-terms';

type Effects = Updateable<Tables['repairs']>;

async function accept({ trx, repair, now }: LockedRepair, slot: string): Promise<Effects> {
  const shop = found(await findShopTerms(trx, repair));
  return {
    confirmedSlot: offeredSlot(shop, 'confirmedSlot', slot, now),
    pickupCode: randomDigits(PICKUP_CODE_DIGITS),
  };
}

async function handOver({ trx, repair }: LockedRepair, code: Move['pickupCode']): Promise<Effects> {
  if (!code) return { pickupCodeChecked: false };
  await trx
    .selectFrom('repairs')
    .select('id')
    .where('id', '=', repair.id)
    .where('pickupCode', '=', tidyCode(code))
    .executeTakeFirstOrThrow(() => refuseField('wrong_pickup_code', 'pickupCode'));
  return { pickupCodeChecked: true };
}

async function particularEffects(locked: LockedRepair, move: Move): Promise<Effects> {
  if (move.to === 'accepted' && move.confirmedSlot) return accept(locked, move.confirmedSlot);
  if (move.to === 'collected') return handOver(locked, move.pickupCode);
  return move.to === 'declined' ? { declineReason: move.declineReason } : {};
}

/** Checks a move's details, and gives what they set on the repair. */
export async function moveEffects(locked: LockedRepair, move: Move): Promise<Effects> {
  const { role } = locked.actor;
  const required = requiredDetail(move.to, role);
  if (required && !move[required.field]) throw invalidField(required.field, required.problem);

  const estimateMinor = move.estimateMinor ?? undefined;
  if (estimateMinor !== undefined && role !== 'staff') {
    throw invalidField('estimateMinor', 'Only the shop can set an estimate.');
  }
  return { ...(await particularEffects(locked, move)), estimateMinor };
}
