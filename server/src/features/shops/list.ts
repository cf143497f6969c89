import { idField, type ShopQuery } from '@mendlane/domain';
import * as z from 'zod';
import type { Db } from '../../db/database';
import { decodeCursor, toPage } from '../../http/cursor';
import { pageJson } from '../../http/send-json';
import { nearestShops, shopsByName, type Listed } from './list-queries';

const LOWEST_ID = '00000000-0000-0000-0000-000000000000';
const distanceCursor = z.tuple([z.number(), idField]);
const nameCursor = z.tuple([z.string().refine((name) => !name.includes('\0')), idField]);

function readRows(
  db: Db,
  { lat, lng, kind, cursor }: ShopQuery,
  count: number,
): Promise<Listed<unknown>[]> {
  if (lat === undefined || lng === undefined) {
    const [rank, id] = cursor ? decodeCursor(nameCursor, cursor) : ['', LOWEST_ID];
    return shopsByName(db, kind, { rank, id, count });
  }
  const [rank, id] = cursor ? decodeCursor(distanceCursor, cursor) : [-1, LOWEST_ID];
  return nearestShops(db, kind, { lat, lng, rank, id, count });
}

/** A page of approved shops as JSON text: nearest first, or by name without a position. */
export async function listShops(db: Db, query: ShopQuery): Promise<string> {
  const rows = await readRows(db, query, query.limit + 1);
  const { items, next } = toPage(rows, query.limit, ({ rank, id }) => [rank, id]);
  const shops = items.map(({ json }) => json);
  return pageJson(shops, next);
}
