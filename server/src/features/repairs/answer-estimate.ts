import { isClosed, type EstimateAnswer } from '@mendlane/domain';
import type { Caller } from '../../http/session';
import type { Services } from '../../services';
import { addEvent } from './add-event';
import { withLockedRepair, type LockedRepair } from './locked-repair';
import { conflict, readRepairJson } from './queries';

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

export const answerEstimate = (
  services: Services,
  caller: Caller,
  id: string,
  answer: EstimateAnswer,
): Promise<string> =>
  withLockedRepair(services, caller, id, async (locked) => {
    await recordAnswer(locked, answer);
    return readRepairJson(locked.trx, locked.repair);
  });
