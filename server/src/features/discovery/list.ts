import {
  bandsOf,
  idField,
  LIMITS,
  MINUTE_MS,
  wordsOfName,
  type Band,
  type ShopQuery,
} from '@mendlane/domain';
import * as z from 'zod';
import type { Db } from '../../db/database';
import { objectJson } from '../../db/json';
import { decodeCursor, toPage } from '../../http/cursor';
import { invalidField } from '../../http/refusal';
import { LOWEST_ID } from '../shop/listing/columns';
import { minuteOf, readsTimetables, TIMETABLE_LIFE_MS } from '../shop/listing/timetable';
import type { Directory } from './directory';
import { entryMatcher } from './entry';
import { SHOPS_BY, shopsByName, type Listed } from './list-queries';
import { chordOf, scanByName, scanNearest, type Scan } from './list-scan';

const NEARBY: Band = { toKm: LIMITS.nearbyKm, sort: 'nearest' };

interface List extends Scan {
  query: ShopQuery;
  minute: number;
}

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

/** Filters that no index covers, and that hardly any shop may pass. */
const mayBeRare = ({ name, openNow }: ShopQuery): boolean => Boolean(name) || openNow === true;

/** The list's conditions and their values, for a statement that looks as far as `toKm`. */
function conditionsOf({ query, minute }: List, toKm: number) {
  const { name = '', kind, openNow, openWeekends, lat = 0, lng = 0 } = query;
  // Those words hold only letters and digits, so none can be read as a wildcard.
  const patterns = wordsOfName(name).map((word) => `%${word}%`);
  const bounded = toKm < Infinity;
  const chord = chordOf(bounded ? toKm : LIMITS.nearbyKm);
  return {
    shape: { kind, openNow, openWeekends, named: patterns.length > 0, bounded },
    search: { lat, lng, chord, minute, patterns },
  };
}

function readByName(list: List): Promise<Listed[]> {
  const { cursor, limit } = list.query;
  const [name, id] = cursor ? decodeCursor(nameCursor, cursor)[1] : ['', LOWEST_ID];
  const count = limit + 1;
  if (list.query.name) return scanByName(list, { key: name, id }, count);
  const { shape, search } = conditionsOf(list, Infinity);
  return shopsByName(list.db, shape, { ...search, name, id, count, counted: false });
}

/** Reads band after band until the page is full. A cursor's distance tells which band it is in. */
async function readOutwards(list: List): Promise<Listed[]> {
  const { db, query } = list;
  const cursor = query.cursor ? decodeCursor(rankCursor, query.cursor)[1] : undefined;
  const bands = bandsOf(query);
  // Most such pages fill up nearby, where an index is still quicker than a scan.
  if (mayBeRare(query) && bands[0]?.toKm === Infinity) bands.unshift(NEARBY);

  const rows: Listed[] = [];
  for (const [at, { toKm, sort }] of bands.entries()) {
    const { shape, search } = conditionsOf(list, toKm);
    const count = query.limit + 1 - rows.length;
    if (count === 0 || (cursor && shape.bounded && cursor[1] > search.chord)) continue;

    const inner = bands[at - 1];
    const beyond = inner ? chordOf(inner.toKm) : -1;
    const [rank, distance, id] = cursor && cursor[1] > beyond ? cursor : [-1, beyond, LOWEST_ID];
    const page = { rank, distance, id, beyond, count, counted: !cursor && !inner };
    const found =
      mayBeRare(query) && !shape.bounded
        ? scanNearest(list, search, { key: distance, id }, count)
        : SHOPS_BY[sort](db, shape, { ...search, ...page });
    rows.push(...(await found));
  }
  return rows;
}

/** A page of approved shops as JSON text: in the chosen order, or by name without a position. */
export async function listShops(db: Db, directory: Directory, query: ShopQuery, now: Date) {
  const minute = minuteOfList(query, now);
  const list = { db, directory, query, minute, matches: entryMatcher(query, minute) };
  const placed = query.lat !== undefined;
  const rows = await (placed ? readOutwards(list) : readByName(list));
  const nearby = placed && !query.cursor ? (rows[0]?.nearby ?? 0) : undefined;
  const { items, next } = toPage(rows, query.limit, ({ sortKey }) => [minute, sortKey]);
  return objectJson({ next, nearby }, { items: items.flatMap(({ json }) => json ?? []) });
}
