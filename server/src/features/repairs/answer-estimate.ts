import { isClosed, type EstimateAnswer } from '@mendlane/domain';
import { addEvent } from './add-event';
import type { LockedRepair } from './locked-repair';
import { conflict } from './queries';
import { repairChange } from './repair-action';

async function recordAnswer(locked: LockedRepair, { decision, amountMinor }: EstimateAnswer) {
  const { trx, repair } = locked;
  const current = amountMinor === repair.estimateMinor;
  if (current && decision === repair.estimateDecision) return;

  if (isClosed(repair.status)) throw await conflict(trx, repair, 'repair_closed');
  if (!current) throw await conflict(trx, repair, 'estimate_changed');
  // The shop may have ordered parts on the strength of it.
  if (repair.estimateDecision === 'approved') {
    throw await conflict(trx, repair, 'estimate_approved');
  }
  await addEvent(
    locked,
    { kind: `estimate_${decision}`, estimateMinor: amountMinor },
    {
      estimateDecision: decision,
      approvedMinor: decision === 'approved' ? amountMinor : undefined,
      awaitingReply: false,
    },
  );
}

export const answerEstimate = repairChange(recordAnswer);
