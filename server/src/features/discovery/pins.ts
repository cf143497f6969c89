import {
  DEVICE_KINDS,
  fromWorld,
  shopMatcher,
  type Pin,
  type PinQuery,
  type ShopFacts,
} from '@mendlane/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { prepare, type Placeholders } from '../../db/prepare';
import { SHOP_COLUMNS } from '../shop/listing/columns';
import { minuteOf } from '../shop/listing/timetable';
import { clusterShops, type Cluster } from './cluster';
import type { Directory } from './directory';
import { isOpenAt, type Entry } from './entry';
import { viewOf } from './view';

const approvedShops = prepare((db, { ids }: Placeholders<{ ids: string[] }>) =>
  db
    .selectFrom('shops')
    .select(SHOP_COLUMNS)
    .where('id', '=', sql<string>`any(${ids})`)
    .where('approved', '=', true),
);

const listedFactsAt = (minute: number): ShopFacts<Entry> => ({
  repairs: (entry, kind) => (entry.kindBits & (1 << DEVICE_KINDS.indexOf(kind))) !== 0,
  opensAtWeekends: (entry) => entry.openWeekends,
  isOpen: (entry) => isOpenAt(entry, minute),
});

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
  const matches = shopMatcher(query, listedFactsAt(minuteOf(now)));
  const clusters = clusterShops(await directory.read(), viewOf(query), matches);
  const ids = clusters.filter(({ count }) => count === 1).map(({ shopId }) => shopId);
  const shops = ids.length > 0 ? await approvedShops(db, { ids }) : [];
  return clusters.flatMap((cluster) => {
    if (cluster.count > 1) return toPin(cluster);
    const shop = shops.find(({ id }) => id === cluster.shopId);
    return shop ? { ...toPin(cluster), shop } : [];
  });
}
