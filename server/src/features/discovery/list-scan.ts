import { LIMITS, type Point, type ShopQuery, type ShopSort } from '@mendlane/domain';
import type { Db } from '../../db/database';
import { CheapestPage } from './cheapest';
import type { Directory } from './directory';
import type { DirectoryRow } from './directory-queries';
import { compareText, FirstFew, FirstRanked, type Ranked } from './first-few';
import type { PriceKeys } from './found-shops';
import { heldShopsJson } from './held-shops';
import { UNKNOWN_RANK, type Stretch } from './list-queries';
import type { PriceBook } from './price-book';
import { initialsOf, type ShopTable } from './shop-table';

/** Keeps a cursor short, since folding can make a name many times longer. */
const ORDERING_CHARS = 40;

export interface Sources {
  db: Db;
  directory: Directory;
  prices: PriceBook;
}

export interface List extends Omit<Sources, 'directory'> {
  query: ShopQuery;
  priceKeys: PriceKeys;
  minute: number;
  /** The directory, read once for all bands. */
  table: () => Promise<ShopTable>;
}

async function stretchOf<Key extends { id: string }>(
  { prices, priceKeys }: List,
  table: ShopTable,
  { keys, count }: { keys: Key[]; count: number },
  sortKeyOf: (key: Key) => unknown,
  nearby: number | null = null,
): Promise<Stretch[]> {
  const shown = keys.slice(0, count - 1);
  const shops = shown.map(({ id }) => table.find(id));
  const json = (await heldShopsJson(prices, shops, priceKeys)).filter((shop) => shop !== undefined);
  const last = shown.at(-1);
  return [{ found: keys.length, json, lastKey: last && sortKeyOf(last), nearby }];
}

export async function scanByName(list: List, after: { name: string; id: string }, count: number) {
  const table = await list.table();
  const { shops, initials } = table;
  const matches = table.matcher(list.query, list.minute);
  const page = new FirstFew(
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
    page.offer({ name: shop.nameKey.slice(0, ORDERING_CHARS), id: shop.id });
    if (page.last) most = initialsOf(page.last.name);
  }
  return stretchOf(list, table, page, ({ name, id }) => [name, id]);
}

interface Band {
  /** The chord is how far matches are counted, and if it is `bounded`, where the band ends. */
  around: Point & { chord: number };
  sort: ShopSort;
  bounded: boolean;
}

/** A band's shops past a cursor. Its distances are chords. */
interface BandPage extends Ranked {
  beyond: number;
  counted: boolean;
  count: number;
}

function rankOf(shop: DirectoryRow, sort: ShopSort): number {
  if (sort === 'rating') return -shop.ratingScore;
  return sort === 'quickest' ? (shop.typicalDays ?? UNKNOWN_RANK) : 0;
}

export async function scanBand(list: List, band: Band, after: BandPage): Promise<Stretch[]> {
  const { around, sort, bounded } = band;
  const { chord } = around;
  const { beyond, counted, count } = after;
  const table = await list.table();
  const matches = table.matcher({ ...list.query, withinKm: undefined }, list.minute);
  const page = new FirstRanked(count, after);
  const cheapest = sort === 'cheapest' && new CheapestPage(table, list.priceKeys, count, after);
  let nearby = 0;
  let reach = bounded ? chord : Infinity;
  table.globe.visit(around, reach, (at, distance) => {
    if (distance <= beyond || !matches(at)) return reach;
    if (distance <= chord) nearby += 1;
    const shop = table.shops[at];
    if (cheapest) cheapest.add(at, distance);
    else if (shop) page.consider(rankOf(shop, sort), distance, shop);
    // A band with no end goes by distance alone.
    if (page.last && !bounded) reach = Math.max(chord, page.last.distance);
    return reach;
  });

  return stretchOf(
    list,
    table,
    cheapest ? { keys: await cheapest.finish(list.prices), count } : page,
    ({ rank, distance, id, currency }) => [rank, distance, id, ...(currency ? [currency] : [])],
    counted ? Math.min(nearby, LIMITS.nearbyCount) : null,
  );
}
