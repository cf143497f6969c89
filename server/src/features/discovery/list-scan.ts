import { LIMITS, type Point, type ShopQuery, type ShopSort } from '@mendlane/domain';
import type { Db } from '../../db/database';
import { CheapestPage } from './cheapest';
import type { Directory } from './directory';
import type { DirectoryRow } from './directory-queries';
import { compareText, FirstFew, FirstRanked, type Ranked } from './first-few';
import type { PriceKeys } from './found-shops';
import { scanShops, type HeldShops } from './held-shops';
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

function stretchOf<Key extends { at: number }>(
  held: HeldShops,
  { keys, count }: { keys: Key[]; count: number },
  sortKeyOf: (key: Key) => unknown,
  nearby: number | null = null,
): Stretch[] {
  const shown = keys.slice(0, count - 1);
  const json = shown.map(({ at }) => held.jsonAt(at));
  const last = shown.at(-1);
  return [{ found: keys.length, json, lastKey: last && sortKeyOf(last), nearby }];
}

interface NamePage {
  name: string;
  id: string;
  count: number;
}

function pageByName(held: HeldShops, list: List, after: NamePage) {
  const { shops, initials } = held.table;
  const matches = held.table.matcher(list.query, list.minute);
  const page = new FirstFew(
    after.count,
    { name: after.name, id: after.id, at: -1 },
    (a, b) => compareText(a.name, b.name) || compareText(a.id, b.id),
  );
  const least = initialsOf(after.name);
  let most = Infinity;
  for (let at = 0; at < shops.length; at++) {
    const initial = initials[at] ?? 0;
    const shop = initial >= least && initial <= most && matches(at) && shops[at];
    if (!shop) continue;
    page.offer({ name: shop.nameKey.slice(0, ORDERING_CHARS), id: shop.id, at });
    if (page.last) most = initialsOf(page.last.name);
  }
  return stretchOf(held, page, ({ name, id }) => [name, id]);
}

export const scanByName = async (list: List, after: NamePage): Promise<Stretch[]> =>
  scanShops(await list.table(), list, (held) => pageByName(held, list, after));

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

function rankOf(shop: DirectoryRow | undefined, sort: ShopSort): number {
  if (sort === 'rating') return -(shop?.ratingScore ?? 0);
  return sort === 'quickest' ? (shop?.typicalDays ?? UNKNOWN_RANK) : 0;
}

function pageOfBand(held: HeldShops, list: List, band: Band, after: BandPage) {
  const { around, sort, bounded } = band;
  const { chord } = around;
  const { beyond, counted, count } = after;
  const { table } = held;
  const matches = table.matcher({ ...list.query, withinKm: undefined }, list.minute);
  const page = new FirstRanked(count, after, table.ids);
  const cheapest = sort === 'cheapest' && new CheapestPage(held, count, after);
  let nearby = 0;
  let reach = bounded ? chord : Infinity;
  table.globe.visit(around, reach, (at, distance) => {
    if (distance <= beyond || !matches(at)) return reach;
    if (distance <= chord) nearby += 1;
    if (cheapest) cheapest.add(at, distance);
    else page.consider(rankOf(table.shops[at], sort), distance, at);
    // A band with no end goes by distance alone.
    if (page.last && !bounded) reach = Math.max(chord, page.last.distance);
    return reach;
  });

  return stretchOf(
    held,
    cheapest || page,
    ({ rank, distance, id, currency }) => [rank, distance, id, ...(currency ? [currency] : [])],
    counted ? Math.min(nearby, LIMITS.nearbyCount) : null,
  );
}

export const scanBand = async (list: List, band: Band, after: BandPage): Promise<Stretch[]> =>
  scanShops(await list.table(), list, (held) => pageOfBand(held, list, band, after));
