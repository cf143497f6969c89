import { MINUTE_MS } from '@mendlane/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { TFunction } from 'i18next';
import { translator } from '../../../i18n';
import { mailQueue } from '../../../jobs/mail-queue';
import { addJob } from '../../../jobs/queue';
import type { LockedRepair } from '../../repairs/locked-repair';
import { toMail } from '../../updates/mail/compose';
import { findAddressedRepair, type AddressedRepair } from '../../updates/mail/queries';
import { about, type Wording } from '../../updates/mail/wording';
import { findReview, type ReviewRow } from './queries';

/** Time to mend a slip before the other side reads it. Writing again starts it afresh. */
const GRACE_MS = 10 * MINUTE_MS;

function reviewWording(t: TFunction, repair: AddressedRepair, review: ReviewRow): Wording | null {
  const { stars, body, reply } = review;
  const names = about(t, repair);
  if (repair.side === 'customer') {
    if (!reply) return null;
    return { ...t('reviewMail.replied', names), quotes: [{ by: names.shop, text: reply }] };
  }
  const by = t('reviewMail.stars', { name: names.customer, stars });
  return { ...t('reviewMail.written', names), quotes: [{ by, text: body ?? '★'.repeat(stars) }] };
}

export const reviewMailQueue = mailQueue<Record<'repairId' | 'userId' | 'shopId', string>>(
  { name: 'review-mail', jobsAtOnce: 1 },
  async ({ db, settings }, data) => {
    const [repair] = await findAddressedRepair(db, data);
    const review = await findReview(db, data.repairId);
    if (repair?.notifyLevel !== 'all' || !review || review.hidden) return null;
    const t = translator(repair.locale);
    const wording = reviewWording(t, repair, review);
    return wording && toMail(t, settings, repair, wording);
  },
);

/** The shop's owner hears of a review, and its customer of the reply. */
export async function queueReviewMail({ trx, repair, actor, now }: LockedRepair): Promise<void> {
  const { id: repairId, shopId, customerId } = repair;
  const owner = trx
    .selectFrom('shopStaff')
    .select('userId')
    .where((eb) => eb.and({ shopId, role: 'owner' }));
  const reader = actor.role === 'staff' ? { userId: customerId } : await owner.executeTakeFirst();
  const dueAt = addMilliseconds(now, GRACE_MS);
  if (reader) await addJob(trx, reviewMailQueue, { ...reader, repairId, shopId }, dueAt);
}
