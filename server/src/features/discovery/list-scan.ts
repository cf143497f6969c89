import { EARTH_RADIUS_KM, haversineKm, type Point, type Shop } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import type { JsonText } from '../../db/json';
import { opaqueList, prepare, type Placeholders } from '../../db/prepare';
import type { Directory } from './directory';
import { GLOBE_RADIUS, toGlobe, type Entry } from './entry';
import type { Listed } from './list-queries';
import { shopJson } from './shop-sql';

/** Keeps a cursor short, since folding can make a name many times longer. */
const ORDERING_CHARS = 40;
/** More than rounding both ends can add to a chord. */
const GLOBE_ROUNDING = 4;

/** A list whose matches may be few and far apart, so that an index would walk every shop. */
export interface Scan {
  db: Db;
  directory: Directory;
  matches: (entry: Entry) => boolean;
}

interface Keyed<Key> {
  key: Key;
  id: string;
}

interface Order<Key> {
  keyOf: (entry: Entry) => Key;
  /** A cheap way to tell that an entry's key is above this one. */
  isPast?: (entry: Entry, key: Key) => boolean;
  sortKeyOf: (found: Keyed<Key>) => unknown;
}

export const chordOf = (km: number): number => 2 * Math.sin(km / EARTH_RADIUS_KM / 2);

const isBefore = <Key>(a: Keyed<Key>, b: Keyed<Key>) =>
  a.key < b.key || (a.key === b.key && a.id < b.id);

const approvedShops = prepare(
  (_, { ids }: Placeholders<{ ids: string[] }>) => sql<{ id: string; json: JsonText<Shop> }>`
    select id, ${shopJson} as json from shops where approved and id = any(${opaqueList(ids, 'uuid')})`,
);

async function scan<Key>(
  { db, directory, matches }: Scan,
  { keyOf, isPast, sortKeyOf }: Order<Key>,
  after: Keyed<Key>,
  count: number,
): Promise<Listed[]> {
  const first: Keyed<Key>[] = [];
  let last: Keyed<Key> | undefined;
  for (const entry of await directory.read()) {
    if ((last && isPast?.(entry, last.key)) || !matches(entry)) continue;
    const found = { key: keyOf(entry), id: entry.id };
    if (!isBefore(after, found) || (last && isBefore(last, found))) continue;
    first.splice(first.findLastIndex((other) => isBefore(other, found)) + 1, 0, found);
    first.splice(count);
    last = first[count - 1];
  }
  const shops = await approvedShops(db, { ids: first.map(({ id }) => id) });
  return first.map((found) => ({
    sortKey: sortKeyOf(found),
    json: shops.find(({ id }) => id === found.id)?.json,
    nearby: null,
  }));
}

export function scanNearest(list: Scan, origin: Point, after: Keyed<number>, count: number) {
  const { globeX, globeY, globeZ } = toGlobe(origin);
  const order: Order<number> = {
    keyOf: (entry) => chordOf(haversineKm(origin, entry)),
    isPast(entry, chord) {
      const x = entry.globeX - globeX;
      const y = entry.globeY - globeY;
      const z = entry.globeZ - globeZ;
      const most = chord * GLOBE_RADIUS + GLOBE_ROUNDING;
      return x * x + y * y + z * z > most * most;
    },
    sortKeyOf: ({ key, id }) => [0, key, id],
  };
  return scan(list, order, after, count);
}

const BY_NAME: Order<string> = {
  keyOf: ({ nameKey }) => nameKey.slice(0, ORDERING_CHARS),
  isPast: ({ initial }, key) => initial > key.charCodeAt(0),
  sortKeyOf: ({ key, id }) => [key, id],
};

export const scanByName = (list: Scan, after: Keyed<string>, count: number) =>
  scan(list, BY_NAME, after, count);
