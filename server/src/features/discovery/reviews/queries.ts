import {
  dateInZone,
  firstNameOf,
  type PublicReview,
  type Review,
  type ReviewQuery,
  type Role,
} from '@mendlane/domain';
import { sql, type InferResult } from 'kysely';
import * as z from 'zod';
import type { Db } from '../../../db/database';
import { decodeCursor, toPage } from '../../../http/cursor';

const namedReviews = (db: Db) =>
  db
    .selectFrom('reviews')
    .selectAll('reviews')
    .select(sql<string>`(select name from users where id = reviews.customer_id)`.as('name'));
export type ReviewRow = InferResult<ReturnType<typeof namedReviews>>[number];

export const findReview = (db: Db, repairId: string): Promise<ReviewRow | undefined> =>
  namedReviews(db).where('repairId', '=', repairId).executeTakeFirst();

export function toPublicReview(row: ReviewRow, zone: string): PublicReview {
  const { id, stars, body, deviceKind, service, reply } = row;
  const firstName = firstNameOf(row.name);
  const month = dateInZone(row.createdAt, zone).slice(0, 7);
  const edited = row.editedAt !== null;
  return { id, stars, body, firstName, month, deviceKind, service, edited, reply };
}

export const isSettled = ({ hidden, reportSettled }: ReviewRow): boolean => hidden || reportSettled;

export function toReview(row: ReviewRow, zone: string, side: Role): Review {
  const review = { ...toPublicReview(row, zone), repairId: row.repairId, hidden: row.hidden };
  if (side === 'customer') return review;
  return { ...review, report: row.reportedAt && (isSettled(row) ? 'settled' : 'waiting') };
}

const positionSchema = z.string().regex(/^\d{1,18}$/);

/** A page of a shop's reviews, newest first, with its rating as it stands. */
export async function listReviews(
  db: Db,
  shopId: string,
  { cursor, limit, stars, withHidden }: ReviewQuery & { withHidden: boolean },
) {
  let rows = namedReviews(db).where('shopId', '=', shopId);
  if (!withHidden) rows = rows.where('hidden', '=', false);
  if (stars) rows = rows.where('stars', '=', stars);
  if (cursor) rows = rows.where('position', '<', decodeCursor(positionSchema, cursor));
  const newest = rows.orderBy('position', 'desc').limit(limit + 1);
  const page = toPage(await newest.execute(), limit, ({ position }) => position);
  const summary = await db
    .selectFrom('shops')
    .select(['rating', 'ratingSpread as spread'])
    .where('id', '=', shopId)
    .executeTakeFirstOrThrow();
  return { ...page, ...summary };
}
