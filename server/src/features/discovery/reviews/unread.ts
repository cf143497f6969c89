import { LIMITS } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Db } from '../../../db/database';

export const findUnreadReviews = (db: Db, shopId: string) =>
  db
    .selectFrom('reviews')
    .select('id')
    .where('shopId', '=', shopId)
    .where(sql<boolean>`unread and not hidden`)
    .orderBy('position', 'desc')
    .limit(LIMITS.pageSize)
    .execute();

/** It takes no lock on the shop, so it must not wait for a review while it holds another. */
export function markReviewsRead(db: Db, shopId: string, ids: string[]) {
  const idle = db
    .selectFrom('reviews')
    .select('id')
    .where('shopId', '=', shopId)
    .where('id', 'in', ids)
    .forNoKeyUpdate()
    .skipLocked();
  return db.updateTable('reviews').set({ unread: false }).where('id', 'in', idle).execute();
}
