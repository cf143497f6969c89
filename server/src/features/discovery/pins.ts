import { clusterShops, type Pin, type PinQuery } from '@mendlane/domain';
import type { Db } from '../../db/database';
import { objectJson, plainJson, withMember, type JsonText } from '../../db/json';
import { minuteOf } from '../shop/listing/timetable';
import type { Directory } from './directory';
import { readFoundShops } from './found-shops';

/** The pins of a view, as JSON text. */
export async function findPins(db: Db, directory: Directory, query: PinQuery, now: Date) {
  const table = await directory.read();
  const clusters = clusterShops(table.mapped, query, table.matcher(query, minuteOf(now)));
  const ids = clusters.filter(({ pin }) => pin.count === 1).map(({ shopId }) => shopId);
  const shops = await readFoundShops(db, ids, query);
  const items = clusters.flatMap(({ pin, shopId }): JsonText<Pin>[] => {
    if (pin.count > 1) return [plainJson(pin)];
    const shop = shops.get(shopId);
    return shop ? [withMember(pin, 'shop', shop)] : [];
  });
  return objectJson({ next: null }, { items });
}
