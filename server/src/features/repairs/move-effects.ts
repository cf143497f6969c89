import { misplacedDetail, PICKUP_CODE_DIGITS, requiredDetail, type Move } from '@mendlane/domain';
import { found, invalidField } from '../../http/refusal';
import { randomDigits } from '../../random';
import { collectionEffects } from './bill/collection-effects';
import { intakeEffects } from './bill/intake-effects';
import { workAfter, workEffects } from './bill/work-effects';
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

async function particularEffects(locked: LockedRepair, move: Move): Promise<Effects> {
  if (move.to === 'accepted' && move.confirmedSlot) return accept(locked, move.confirmedSlot);
  if (move.to === 'checked_in')
    return intakeEffects(locked, move.intake ?? {}, 'intake.photoPaths');
  if (move.to === 'ready')
    return workEffects(workAfter(locked.repair, move, locked.repair.workTerms));
  if (move.to === 'collected') return collectionEffects(locked, move);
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
  if (move.noShow && locked.actor.role !== 'staff') {
    throw invalidField('noShow', 'only_shop_marks_no_show');
  }

  return {
    ...estimateEffects(locked, move.estimateMinor),
    ...(await particularEffects(locked, move)),
  };
}
