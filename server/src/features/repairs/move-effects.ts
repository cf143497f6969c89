import {
  misplacedDetail,
  PICKUP_CODE_DIGITS,
  requiredDetail,
  tidyCode,
  totalOf,
  warrantyEnd,
  type Move,
} from '@mendlane/domain';
import { found, invalidField, refuseField } from '../../http/refusal';
import { randomDigits } from '../../random';
import { attachPhotos } from './attach-photos';
import type { Effects } from './add-event';
import type { LockedRepair } from './locked-repair';
import { findShopTerms, offeredSlot } from './shop-terms';

async function accept({ trx, repair, now }: LockedRepair, slot: string): Promise<Effects> {
  const shop = found(await findShopTerms(trx, repair));
  return {
    confirmedSlot: offeredSlot(shop, 'confirmedSlot', slot, now),
    pickupCode: randomDigits(PICKUP_CODE_DIGITS),
  };
}

async function checkIn(locked: LockedRepair, intake: Move['intake'] = {}): Promise<Effects> {
  const { device } = locked.repair;
  const { serial = null, condition = null, accessories = null } = intake;
  const photoPaths = await attachPhotos(locked, 'intake.photoPaths', intake.photoPaths);
  if (!serial && !condition && !accessories && photoPaths.length === 0) return {};
  return {
    intake: { serial, condition, accessories, photoPaths },
    device: { ...device, serial: serial ?? device.serial },
  };
}

async function finishWork({ trx, repair }: LockedRepair, move: Move): Promise<Effects> {
  const { outcome, workDone, lines = [] } = move;
  const shop = found(await findShopTerms(trx, repair));
  return {
    outcome,
    workDone,
    lines: JSON.stringify(lines),
    totalMinor: lines.length > 0 ? totalOf(lines) : null,
    warrantyDays: move.warrantyDays ?? (outcome === 'repaired' ? shop.warrantyDays : null),
  };
}

async function handOver(locked: LockedRepair, code: Move['pickupCode']): Promise<Effects> {
  const { trx, repair, now } = locked;
  if (code) {
    await trx
      .selectFrom('repairs')
      .select('id')
      .where('id', '=', repair.id)
      .where('pickupCode', '=', tidyCode(code))
      .executeTakeFirstOrThrow(() => refuseField('wrong_pickup_code', 'pickupCode'));
  }
  return {
    pickupCodeChecked: Boolean(code),
    warrantyUntil: warrantyEnd(now, repair.warrantyDays, repair.shop.timezone),
  };
}

async function particularEffects(locked: LockedRepair, move: Move): Promise<Effects> {
  if (move.to === 'accepted' && move.confirmedSlot) return accept(locked, move.confirmedSlot);
  if (move.to === 'checked_in') return checkIn(locked, move.intake);
  if (move.to === 'ready') return finishWork(locked, move);
  if (move.to === 'collected') return handOver(locked, move.pickupCode);
  return move.to === 'declined' ? { declineReason: move.declineReason } : {};
}

/** An answer is tied to its amount, so it lasts only while the estimate stays the same. */
export function estimateEffects(
  { repair, actor }: LockedRepair,
  estimateMinor: number | null = null,
): Effects {
  if (estimateMinor === null) return {};
  if (actor.role !== 'staff') {
    throw invalidField('estimateMinor', 'only_shop_estimates');
  }
  const unchanged = estimateMinor === repair.estimateMinor;
  return { estimateMinor, estimateDecision: unchanged ? repair.estimateDecision : null };
}

/** Checks a move's details, and gives what they set on the repair. */
export async function moveEffects(locked: LockedRepair, move: Move): Promise<Effects> {
  const required = requiredDetail(move.to, locked.actor.role);
  if (required && !move[required.field]) throw invalidField(required.field, required.problem);
  const misplaced = misplacedDetail(move);
  if (misplaced) throw invalidField(misplaced.field, misplaced.problem);

  return {
    ...estimateEffects(locked, move.estimateMinor),
    ...(await particularEffects(locked, move)),
  };
}
