import { randomUUID } from 'node:crypto';
import { moveRefusal, type Move } from '@mendlane/domain';
import { invalidField } from '../../http/refusal';
import { countCollected } from '../shop/listing/turnaround';
import { addEvent } from './add-event';
import { addMessage } from './add-message';
import { notePayment } from './bill/payments';
import type { LockedRepair } from './locked-repair';
import { moveEffects } from './move-effects';
import { conflict } from './queries';
import { repairChange } from './repair-action';
import { markRequestRead } from './request-read';

/** The move that follows publishes both events. */
async function withPayment(locked: LockedRepair, { payment }: Move): Promise<LockedRepair> {
  if (!payment) return locked;
  if (locked.actor.role !== 'staff') throw invalidField('payment', 'only_shop_notes_payments');
  const unpublished = { ...locked, publish: () => Promise.resolve() };
  const { repair } = await notePayment(unpublished, payment, 'payment.');
  return { ...locked, repair };
}

export async function applyMove(locked: LockedRepair, move: Move): Promise<void> {
  const { trx, repair, actor } = locked;
  const { to, note } = move;
  const refusal = moveRefusal(repair, to, actor.role);
  if (refusal) throw await conflict(trx, repair, refusal);
  const effects = await moveEffects(locked, move);

  if (to === 'accepted' || to === 'declined') await markRequestRead(trx, repair);
  if (to === 'info_needed' && note) {
    await addMessage(locked, { id: randomUUID(), kind: 'question', body: note });
  }
  const { declineReason, confirmedSlot, estimateMinor } = effects;
  const words = [...new Set([declineReason, note])].filter(Boolean).join('\n') || null;
  const paid = await withPayment(locked, move);
  const detail = move.noShow ? { noShow: true } : null;
  const said = { note: words, confirmedSlot, estimateMinor, detail };
  await addEvent(paid, { kind: 'move', to, ...said }, effects);
  // A shop can enter any walk-in that it likes, so none counts in its public figures.
  if (to === 'collected' && !repair.walkIn) await countCollected(trx, repair.shopId);
}

export const moveRepair = repairChange(applyMove);
