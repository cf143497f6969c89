import { idField, type AddedRepair, type Page, type PageQuery } from '@mendlane/domain';
import { type Expression } from 'kysely';
import type { Db } from '../../../db/database';
import { dateText } from '../../../db/date-text';
import { prepare, type Placeholders } from '../../../db/prepare';
import { decodeCursor, toPage } from '../../../http/cursor';

export const ownAddedRepairs = (db: Db, ownerId: string | Expression<string>) =>
  db
    .selectFrom('addedRepairs')
    .select(['id', 'deviceId', dateText('date').$notNull().as('date')])
    .select(['services', 'shopName', 'summary', 'photoPaths'])
    .where('ownerId', '=', ownerId)
    .orderBy('id');

export const addedRepairsOf = prepare(
  (db, { ownerId, deviceId }: Placeholders<{ ownerId: string; deviceId: string }>) =>
    ownAddedRepairs(db, ownerId).where('deviceId', '=', deviceId),
);

export async function listAddedRepairs(
  db: Db,
  ownerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<AddedRepair>> {
  let query = ownAddedRepairs(db, ownerId).limit(limit + 1);
  if (cursor) query = query.where('id', '>', decodeCursor(idField, cursor));
  return toPage(await query.execute(), limit, (last) => last.id);
}

export const removeAddedRepair = (db: Db, ownerId: string, id: string) =>
  db.deleteFrom('addedRepairs').where('id', '=', id).where('ownerId', '=', ownerId).execute();
