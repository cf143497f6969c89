import {
  bandsOf,
  idField,
  LIMITS,
  MINUTE_MS,
  wordsOfName,
  type ShopSort,
  type ShopQuery,
} from '@mendlane/domain';
import * as z from 'zod';
import { objectJson } from '../../db/json';
import { decodeCursor, encodeCursor } from '../../http/cursor';
import { invalidField } from '../../http/refusal';
import { LOWEST_ID } from '../shop/listing/columns';
import { minuteOf, readsTimetables, TIMETABLE_LIFE_MS } from '../shop/listing/timetable';
import { LOWEST_RANK } from './first-few';
import { priceKeysOf, pricingOf } from './found-shops';
import { chordOf } from './globe';
import { nearestShops, shopsByName, soonestShops, type Stretch } from './list-queries';
import { scanBand, scanByName, type List, type Sources } from './list-scan';
import type { ShopTable } from './shop-table';

// A cursor begins with the minute of its first page, so that the order holds as time passes.
const cursorAt = <Key extends z.ZodType>(sortKey: Key) => z.tuple([z.int32().positive(), sortKey]);
const anyCursor = cursorAt(z.unknown());
const rankCursor = cursorAt(z.tuple([z.int(), z.number(), idField, z.string().optional()]));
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
const mayBeRare = ({ name, openNow, minRating }: ShopQuery): boolean =>
  Boolean(name) || openNow === true || minRating !== undefined;

/** Undefined for a band that is quicker to order in memory. */
function statementFor(sort: ShopSort, query: ShopQuery) {
  if (sort === 'soonest') return soonestShops;
  return sort === 'nearest' && !mayBeRare(query) ? nearestShops : undefined;
}

/** The list's conditions and their values, for a statement that looks as far as `toKm`. */
function conditionsOf({ query, priceKeys, minute }: List, toKm: number) {
  const { name = '', kind, openNow, openWeekends, minRating = 0, lat = 0, lng = 0 } = query;
  // Those words hold only letters and digits, so none can be read as a wildcard.
  const patterns = wordsOfName(name)
    .map((word) => `%${word}%`)
    .join(' ');
  const bounded = toKm < Infinity;
  const chord = chordOf(bounded ? toKm : LIMITS.nearbyKm);
  const named = patterns.length > 0;
  const pricing = pricingOf(priceKeys);
  return {
    shape: { kind, openNow, openWeekends, named, rated: minRating > 0, bounded, pricing },
    search: { lat, lng, chord, minute, patterns, minRating, ...priceKeys },
  };
}

function readByName(list: List): Promise<Stretch[]> {
  const { cursor, limit, minRating } = list.query;
  const [name, id] = cursor ? decodeCursor(nameCursor, cursor)[1] : ['', LOWEST_ID];
  const count = limit + 1;
  if (list.query.name || minRating) return scanByName(list, { name, id, count });
  const { shape, search } = conditionsOf(list, Infinity);
  return shopsByName(list.db, shape, { ...search, name, id, count, counted: false });
}

const foundIn = (stretches: Stretch[]) => stretches.reduce((sum, { found }) => sum + found, 0);

/** Reads band after band until the page is full. A cursor's distance tells which band it is in. */
async function readOutwards(list: List): Promise<Stretch[]> {
  const { db, query } = list;
  const cursor = query.cursor ? decodeCursor(rankCursor, query.cursor)[1] : undefined;
  const bands = bandsOf(query);

  const stretches: Stretch[] = [];
  for (const [at, { toKm, sort }] of bands.entries()) {
    const { shape, search } = conditionsOf(list, toKm);
    const count = query.limit + 1 - foundIn(stretches);
    if (count === 0 || (cursor && shape.bounded && cursor[1] > search.chord)) continue;

    const inner = bands[at - 1];
    const beyond = inner ? chordOf(inner.toKm) : -1;
    const [rank, distance, id, currency] =
      cursor && cursor[1] > beyond ? cursor : [LOWEST_RANK, beyond, LOWEST_ID];
    const page = { rank, distance, id, currency, beyond, count, counted: !cursor && !inner };
    const found =
      statementFor(sort, query)?.(db, shape, { ...search, ...page }) ??
      scanBand(list, { around: search, sort, bounded: shape.bounded }, page);
    stretches.push(...(await found));
  }
  return stretches;
}

/** A page of approved shops as JSON text: in the chosen order, or by name without a position. */
export async function listShops({ db, directory, prices }: Sources, query: ShopQuery, now: Date) {
  const minute = minuteOfList(query, now);
  let reading: Promise<ShopTable> | undefined;
  const table = () => (reading ??= directory.read());
  const list = { db, prices, query, priceKeys: priceKeysOf(query), minute, table };
  const placed = query.lat !== undefined;
  const stretches = await (placed ? readOutwards(list) : readByName(list));
  const nearby = placed && !query.cursor ? (stretches[0]?.nearby ?? 0) : undefined;
  const last = stretches.findLast(({ lastKey }) => lastKey);
  const next = foundIn(stretches) > query.limit ? encodeCursor([minute, last?.lastKey]) : null;
  const items = stretches.flatMap(({ json }) => json ?? []);
  return objectJson({ next, nearby }, { items });
}
