import {
  EARTH_RADIUS_KM,
  idField,
  LIMITS,
  MINUTE_MS,
  reachKm,
  type ShopQuery,
} from '@mendlane/domain';
import * as z from 'zod';
import type { Db } from '../../db/database';
import { objectJson } from '../../db/json';
import { decodeCursor, toPage } from '../../http/cursor';
import { invalidField } from '../../http/refusal';
import { LOWEST_ID } from '../shop/listing/columns';
import { minuteOf, readsTimetables, TIMETABLE_LIFE_MS } from '../shop/listing/timetable';
import { SHOPS_BY, shopsByName } from './list-queries';

// A cursor begins with the minute of its first page, so that the order holds as time passes.
const cursorAt = <Key extends z.ZodType>(sortKey: Key) => z.tuple([z.int32().positive(), sortKey]);
const anyCursor = cursorAt(z.unknown());
const rankCursor = cursorAt(z.tuple([z.int32(), z.number(), idField]));
const nameCursor = cursorAt(z.tuple([z.string().refine((name) => !name.includes('\0')), idField]));

function minuteOfList(query: ShopQuery, now: Date): number {
  if (!query.cursor || !readsTimetables(query)) return minuteOf(now);
  const [minute] = decodeCursor(anyCursor, query.cursor);
  if (Math.abs(now.getTime() - minute * MINUTE_MS) > TIMETABLE_LIFE_MS) {
    throw invalidField('cursor', 'cursor_expired');
  }
  return minute;
}

async function readRows(db: Db, query: ShopQuery, minute: number, counted: boolean) {
  const { cursor, sort = 'nearest', lat = 0, lng = 0, withinKm = LIMITS.nearbyKm } = query;
  const shape = { ...query, bounded: reachKm(query) !== undefined };
  const chord = 2 * Math.sin(withinKm / EARTH_RADIUS_KM / 2);
  const search = { lat, lng, chord, minute, counted };
  const count = query.limit + 1;
  if (query.lat === undefined) {
    const [name, id] = cursor ? decodeCursor(nameCursor, cursor)[1] : ['', LOWEST_ID];
    return shopsByName(db, shape, { ...search, name, id, count });
  }
  const [rank, distance, id] = cursor ? decodeCursor(rankCursor, cursor)[1] : [-1, -1, LOWEST_ID];
  return SHOPS_BY[sort](db, shape, { ...search, rank, distance, id, count });
}

/** A page of approved shops as JSON text: in the chosen order, or by name without a position. */
export async function listShops(db: Db, query: ShopQuery, now: Date) {
  const minute = minuteOfList(query, now);
  const counted = !query.cursor && query.lat !== undefined;
  const rows = await readRows(db, query, minute, counted);
  const nearby = counted ? (rows[0]?.nearby ?? 0) : undefined;
  const { items, next } = toPage(rows, query.limit, ({ sortKey }) => [minute, sortKey]);
  return objectJson({ next, nearby }, { items: items.map(({ json }) => json) });
}
