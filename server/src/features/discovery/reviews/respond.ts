import type { ReviewReply, ReviewReport } from '@mendlane/domain';
import { Refusal } from '../../../http/refusal';
import { requireStaff } from '../../repairs/guards';
import type { LockedRepair } from '../../repairs/locked-repair';
import { queueReviewMail } from './mail';
import { isSettled } from './queries';
import { NO_REPORT, readStored, updateReview } from './write';

function readAsShop(locked: LockedRepair) {
  requireStaff(locked);
  return readStored(locked);
}

/** A review has one reply. Only someone who has read it can replace it. */
export async function putReply(locked: LockedRepair, typed: ReviewReply): Promise<void> {
  const { reply } = await readAsShop(locked);
  if (reply === typed.body) return;
  if (reply !== null && reply !== typed.replaces) throw new Refusal('already_replied');
  await updateReview(locked, { reply: typed.body, repliedAt: locked.now, unread: false });
  if (reply === null) await queueReviewMail(locked);
}

export async function removeReply(locked: LockedRepair): Promise<void> {
  await readAsShop(locked);
  await updateReview(locked, { reply: null, repliedAt: null });
}

export async function putReport(locked: LockedRepair, report: ReviewReport): Promise<void> {
  const stored = await readAsShop(locked);
  if (isSettled(stored)) throw new Refusal('report_settled');
  await updateReview(locked, {
    reportReason: report.reason,
    reportNote: report.note ?? stored.reportNote,
    reportedAt: stored.reportedAt ?? locked.now,
  });
}

export async function withdrawReport(locked: LockedRepair): Promise<void> {
  if (isSettled(await readAsShop(locked))) throw new Refusal('report_settled');
  await updateReview(locked, NO_REPORT);
}
