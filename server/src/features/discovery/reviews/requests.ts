import { DAY_MS, LIMITS, REVIEWS } from '@mendlane/domain';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import type { Db } from '../../../db/database';
import { Refusal } from '../../../http/refusal';
import { visibleRepairs } from '../../repairs/access';
import type { LockedRepair } from '../../repairs/locked-repair';
import { isAskedToReview } from '../../updates/mail/review-invitation';

/** A customer's lately collected repairs that they have neither reviewed nor declined to. */
export const reviewRequestsOf = (db: Db, userId: string, now: Date) =>
  visibleRepairs(db, userId)
    .innerJoin('recordIndex as record', 'record.repairId', 'side.repairId')
    .select('side.repairId')
    .where('record.partyId', '=', userId)
    .where('record.closedAt', '>', subMilliseconds(now, REVIEWS.requestDays * DAY_MS))
    .where('repairs.status', '=', 'collected')
    .where(isAskedToReview)
    .orderBy('record.closedAt', 'desc')
    .limit(LIMITS.pageSize);

export const noteAnswered = ({ trx, repair, actor }: LockedRepair, wasHidden?: boolean) =>
  trx
    .insertInto('answeredReviewRequests')
    .values({ repairId: repair.id, customerId: actor.id, wasHidden })
    .onConflict((conflict) =>
      conflict.column('repairId').doUpdateSet({ customerId: actor.id, wasHidden }),
    )
    .returning('wasHidden')
    .executeTakeFirstOrThrow();

export async function declineRequest(locked: LockedRepair): Promise<void> {
  if (locked.actor.role !== 'customer') throw new Refusal('not_allowed');
  await noteAnswered(locked);
}
