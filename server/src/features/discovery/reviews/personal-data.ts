import type { Db, Trx } from '../../../db/database';
import { prepareAhead, type Placeholders } from '../../../db/prepare';
import { lockRows } from '../../../db/lock';

export const findWrittenReviews = (db: Db, userId: string) =>
  db
    .selectFrom('reviews')
    .innerJoin('repairs', 'repairs.id', 'reviews.repairId')
    .innerJoin('shops', 'shops.id', 'reviews.shopId')
    .select(['reference', 'shops.name as shop', 'stars', 'body', 'reviews.createdAt', 'editedAt'])
    .select(['hidden', 'reply', 'repliedAt'])
    .where('reviews.customerId', '=', userId)
    .orderBy('position')
    .execute();

export const findFormerShops = (db: Db, userId: string) =>
  db
    .selectFrom('formerMembers')
    .innerJoin('shops', 'shops.id', 'formerMembers.shopId')
    .select(['shops.id', 'shops.name'])
    .where('userId', '=', userId)
    .orderBy('shops.name')
    .execute();

const deleteReviewing = prepareAhead((db, { userId }: Placeholders<{ userId: string }>) =>
  db
    .with('answered', (creator) =>
      creator.deleteFrom('answeredReviewRequests').where('customerId', '=', userId),
    )
    .with('barred', (creator) => creator.deleteFrom('formerMembers').where('userId', '=', userId))
    .deleteFrom('reviews')
    .where('customerId', '=', userId),
);

/** Reviews are public, so they go when an account locks, without waiting for its erasure. */
export async function forgetReviewer(trx: Trx, userId: string): Promise<void> {
  const reviewed = trx.selectFrom('reviews').select('shopId').where('customerId', '=', userId);
  await lockRows(trx, { shops: (await reviewed.execute()).map(({ shopId }) => shopId) });
  await deleteReviewing(trx, { userId });
}
