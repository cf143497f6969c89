import {
  asksAboutEstimate,
  beforeLastAnswer,
  canWithdrawDecision,
  hasLapsed,
  isClosed,
  type EstimateAnswer,
} from '@mendlane/domain';
import { Refusal } from '../../http/refusal';
import { addEvent } from './add-event';
import { requireStaff } from './guards';
import type { LockedRepair } from './locked-repair';
import { readRepair } from './queries';
import { hasReply } from './question';
import { repairChange } from './repair-action';

export async function recordAnswer(
  locked: LockedRepair,
  { decision, amountMinor }: EstimateAnswer,
) {
  const repair = await readRepair(locked.trx, locked.repair);
  const current = amountMinor === repair.estimateMinor;
  if (current && decision === repair.estimateDecision) return;

  if (isClosed(repair.status)) throw new Refusal('repair_closed', { repair });
  if (!current) throw new Refusal('estimate_changed', { repair });
  if (hasLapsed(repair)) throw new Refusal('estimate_lapsed', { repair });
  // The shop may have ordered parts on the strength of it.
  if (repair.estimateDecision === 'approved') throw new Refusal('estimate_approved', { repair });
  await addEvent(
    locked,
    { kind: `estimate_${decision}`, estimateMinor: amountMinor },
    {
      estimateDecision: decision,
      approvedMinor: decision === 'approved' ? amountMinor : undefined,
      awaitingReply: repair.awaitingReply && !asksAboutEstimate(repair),
    },
  );
}

async function withdraw(locked: LockedRepair, { decision, amountMinor }: EstimateAnswer) {
  requireStaff(locked);
  const repair = await readRepair(locked.trx, locked.repair);
  if (isClosed(repair.status)) throw new Refusal('repair_closed', { repair });
  if (amountMinor !== repair.estimateMinor) throw new Refusal('estimate_changed', { repair });

  const stands = decision === repair.estimateDecision;
  const latest = repair.events.findLast(({ estimateMinor }) => estimateMinor !== null);
  if (!stands && latest?.kind === 'decision_withdrawn') return;
  if (!stands || !canWithdrawDecision(repair))
    throw new Refusal('no_recorded_decision', { repair });

  const before = beforeLastAnswer(repair);
  // The question is open again if this decision was all the answer that it had.
  const reopens =
    asksAboutEstimate(repair) && !before.estimateDecision && !(await hasReply(locked));
  await addEvent(
    locked,
    { kind: 'decision_withdrawn', estimateMinor: amountMinor },
    { ...before, awaitingReply: repair.awaitingReply || reopens },
  );
}

export const answerEstimate = repairChange(recordAnswer);
export const withdrawDecision = repairChange(withdraw);
