import type { Db } from '../../../db/database';
import { prepare, prepareAhead, type Placeholders } from '../../../db/prepare';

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

export const findReviewedShops = prepare((db, { userId }: Placeholders<{ userId: string }>) =>
  db.selectFrom('reviews').select('shopId').distinct().where('customerId', '=', userId),
);

/**
 * Reviews are public, so they go when an account locks, without waiting for its erasure. The caller
 * holds the reviewed shops' locks.
 */
export const forgetReviewer = prepareAhead((db, { userId }: Placeholders<{ userId: string }>) =>
  db
    .with('answered', (creator) =>
      creator.deleteFrom('answeredReviewRequests').where('customerId', '=', userId),
    )
    .with('barred', (creator) => creator.deleteFrom('formerMembers').where('userId', '=', userId))
    .deleteFrom('reviews')
    .where('customerId', '=', userId),
);
