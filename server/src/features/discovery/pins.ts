import { clusterShops, type Pin, type PinQuery } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { prepare, type Placeholders } from '../../db/prepare';
import { SHOP_COLUMNS } from '../shop/listing/columns';
import { minuteOf } from '../shop/listing/timetable';
import type { Directory } from './directory';
import { entryMatcher } from './entry';

const approvedShops = prepare((db, { ids }: Placeholders<{ ids: string[] }>) =>
  db
    .selectFrom('shops')
    .select(SHOP_COLUMNS)
    .where('id', '=', sql<string>`any(${ids})`)
    .where('approved', '=', true),
);

export async function findPins(
  db: Db,
  directory: Directory,
  query: PinQuery,
  now: Date,
): Promise<Pin[]> {
  const matches = entryMatcher(query, minuteOf(now));
  const clusters = clusterShops(await directory.read(), query, matches);
  const ids = clusters.filter(({ pin }) => pin.count === 1).map(({ shopId }) => shopId);
  const shops = ids.length > 0 ? await approvedShops(db, { ids }) : [];
  return clusters.flatMap(({ pin, shopId }) => {
    if (pin.count > 1) return pin;
    const shop = shops.find(({ id }) => id === shopId);
    return shop ? { ...pin, shop } : [];
  });
}
