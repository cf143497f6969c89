import {
  DEVICE_KINDS,
  EARTH_RADIUS_KM,
  fromWorld,
  haversineKm,
  toRadians,
  type Pin,
  type PinQuery,
  type Point,
  type ShopFilters,
} from '@mendlane/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { prepare, type Placeholders } from '../../db/prepare';
import { SHOP_COLUMNS } from '../shop/listing/columns';
import { minuteOf } from '../shop/listing/timetable';
import { clusterShops, type Cluster } from './cluster';
import type { Directory } from './directory';
import { isOpenAt, type Entry } from './entry';
import { originOf } from './origin';
import { viewOf } from './view';

const approvedShops = prepare((db, { ids }: Placeholders<{ ids: string[] }>) =>
  db
    .selectFrom('shops')
    .select(SHOP_COLUMNS)
    .where('id', '=', sql<string>`any(${ids})`)
    .where('approved', '=', true),
);

// Latitude alone rules out most of the world, at a fraction of the cost.
const isWithin = (km: number, from: Point, to: Point): boolean =>
  toRadians(Math.abs(to.lat - from.lat)) * EARTH_RADIUS_KM <= km && haversineKm(from, to) <= km;

function matcherOf(filters: ShopFilters, minute: number) {
  const { kind, openNow, openWeekends, withinKm } = filters;
  const kindBit = kind && 1 << DEVICE_KINDS.indexOf(kind);
  const origin = originOf(filters);
  return (entry: Entry) =>
    (!kindBit || (entry.kindBits & kindBit) !== 0) &&
    (!openWeekends || entry.openWeekends) &&
    (!openNow || isOpenAt(entry, minute)) &&
    (!origin || !withinKm || isWithin(withinKm, origin, entry));
}

function toPin(cluster: Cluster): Pin {
  const { west, south, east, north, count } = cluster;
  const position =
    west === east && south === north ? { lat: south, lng: west } : fromWorld(cluster);
  return { ...position, count, bounds: { west, south, east, north } };
}

export async function findPins(
  db: Db,
  directory: Directory,
  query: PinQuery,
  now: Date,
): Promise<Pin[]> {
  const matches = matcherOf(query, minuteOf(now));
  const clusters = clusterShops(await directory.read(), viewOf(query), matches);
  const ids = clusters.filter(({ count }) => count === 1).map(({ shopId }) => shopId);
  const shops = ids.length > 0 ? await approvedShops(db, { ids }) : [];
  return clusters.flatMap((cluster) => {
    if (cluster.count > 1) return toPin(cluster);
    const shop = shops.find(({ id }) => id === cluster.shopId);
    return shop ? { ...toPin(cluster), shop } : [];
  });
}
