import {
  currenciesOutwards,
  LIMITS,
  type Point,
  type ShopQuery,
  type ShopSort,
} from '@mendlane/domain';
import type { Db } from '../../db/database';
import type { Directory } from './directory';
import type { DirectoryRow } from './directory-queries';
import { priceKeysOf, readFoundShops } from './found-shops';
import { UNKNOWN_RANK, type Listed } from './list-queries';
import type { PriceBook } from './price-book';
import { initialsOf, type ShopTable } from './shop-table';

/** Keeps a cursor short, since folding can make a name many times longer. */
const ORDERING_CHARS = 40;

/** Where a band begins. */
export const LOWEST_RANK = Number.MIN_SAFE_INTEGER;

export interface Sources {
  db: Db;
  directory: Directory;
  prices: PriceBook;
}

export interface List extends Sources {
  query: ShopQuery;
  minute: number;
  /** The directory, read once for all bands. */
  table: () => Promise<ShopTable>;
}

/** The first few keys past `after`, of any number that are offered. */
function firstFew<Key>(count: number, after: Key, compare: (a: Key, b: Key) => number) {
  const keys: Key[] = [];
  return {
    keys,
    /** Answers with the last one kept, once there are enough. */
    offer(key: Key): Key | undefined {
      const last = keys[count - 1];
      if (compare(after, key) >= 0 || (last && compare(last, key) < 0)) return last;
      keys.splice(keys.findLastIndex((other) => compare(other, key) < 0) + 1, 0, key);
      keys.splice(count);
      return keys[count - 1];
    },
  };
}

const compareText = (a: string, b: string) => (a < b ? -1 : Number(a > b));

async function toListed<Key extends { id: string }>(
  { db, query }: List,
  keys: Key[],
  sortKeyOf: (key: Key) => unknown,
  nearby: number | null = null,
): Promise<Listed[]> {
  const ids = keys.map(({ id }) => id);
  const shops = await readFoundShops(db, ids, query);
  return keys.map((key) => ({ sortKey: sortKeyOf(key), json: shops.get(key.id), nearby }));
}

export async function scanByName(list: List, after: { name: string; id: string }, count: number) {
  const table = await list.table();
  const { shops, initials } = table;
  const matches = table.matcher(list.query, list.minute);
  const page = firstFew(
    count,
    after,
    (a, b) => compareText(a.name, b.name) || compareText(a.id, b.id),
  );
  const least = initialsOf(after.name);
  let most = Infinity;
  for (let at = 0; at < shops.length; at++) {
    const initial = initials[at] ?? 0;
    const shop = initial >= least && initial <= most && matches(at) && shops[at];
    if (!shop) continue;
    const last = page.offer({ name: shop.nameKey.slice(0, ORDERING_CHARS), id: shop.id });
    if (last) most = initialsOf(last.name);
  }
  return toListed(list, page.keys, ({ name, id }) => [name, id]);
}

interface Ranked {
  rank: number;
  distance: number;
  id: string;
  /** In Cheapest, of a shop that has a price. */
  currency?: string;
}

/** A band's shops past a cursor. Its distances are chords. */
interface BandPage extends Point, Ranked {
  sort: ShopSort;
  beyond: number;
  /** How far matches are counted, and if it is `bounded`, where the band ends. */
  chord: number;
  bounded: boolean;
  counted: boolean;
  count: number;
}

interface Match {
  shop: DirectoryRow;
  distance: number;
}

const compareRanks = (a: Ranked, b: Ranked) =>
  a.rank - b.rank || a.distance - b.distance || compareText(a.id, b.id);

async function firstByPrice(list: List, table: ShopTable, band: Match[], after: BandPage) {
  const shops = band.map(({ shop }) => shop);
  const amounts = await list.prices.amounts(shops, priceKeysOf(list.query), table.shops);
  const ranked = band.map(({ shop: { id, currency }, distance }, at) => {
    const amount = amounts[at];
    return { rank: amount ?? 0, distance, id, currency: amount === undefined ? '' : currency };
  });
  const currencies = currenciesOutwards(ranked.filter(({ currency }) => currency));
  function groupOf({ rank, currency }: Ranked) {
    if (rank === LOWEST_RANK) return -1;
    return currency ? currencies.indexOf(currency) : currencies.length;
  }
  const compare = (a: Ranked, b: Ranked) => groupOf(a) - groupOf(b) || compareRanks(a, b);
  const page = firstFew<Ranked>(after.count, after, compare);
  for (const key of ranked) page.offer(key);
  return page.keys;
}

function rankOf(shop: DirectoryRow, sort: ShopSort): number {
  if (sort === 'rating') return -shop.ratingScore;
  return sort === 'quickest' ? (shop.typicalDays ?? UNKNOWN_RANK) : 0;
}

export async function scanBand(list: List, after: BandPage): Promise<Listed[]> {
  const { sort, beyond, chord, bounded, counted } = after;
  const table = await list.table();
  const matches = table.matcher({ ...list.query, withinKm: undefined }, list.minute);
  const page = firstFew<Ranked>(after.count, after, compareRanks);
  const toPrice: Match[] = [];
  let nearby = 0;
  let reach = bounded ? chord : Infinity;
  table.globe.visit(after, reach, (at, distance) => {
    const shop = distance > beyond && matches(at) && table.shops[at];
    if (!shop) return reach;
    if (distance <= chord) nearby += 1;
    if (sort === 'cheapest') toPrice.push({ shop, distance });
    else {
      const last = page.offer({ rank: rankOf(shop, sort), distance, id: shop.id });
      // A band with no end goes by distance alone.
      if (last && !bounded) reach = Math.max(chord, last.distance);
    }
    return reach;
  });

  return toListed(
    list,
    sort === 'cheapest' ? await firstByPrice(list, table, toPrice, after) : page.keys,
    ({ rank, distance, id, currency }) => [rank, distance, id, ...(currency ? [currency] : [])],
    counted ? Math.min(nearby, LIMITS.nearbyCount) : null,
  );
}
