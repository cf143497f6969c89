import { clusterShops, type Pin, type PinQuery } from '@mendlane/domain';
import { objectJson, plainJson, withMember, type JsonText } from '../../db/json';
import { minuteOf } from '../shop/listing/timetable';
import { priceKeysOf } from './found-shops';
import { heldShopsJson } from './held-shops';
import type { Sources } from './list-scan';

/** The pins of a view, as JSON text. */
export async function findPins({ directory, prices }: Sources, query: PinQuery, now: Date) {
  const table = await directory.read();
  const clusters = clusterShops(table.mapped, query, table.matcher(query, minuteOf(now)));
  const alone = clusters.map(({ pin, shopId }) => (pin.count > 1 ? undefined : table.find(shopId)));
  const shops = await heldShopsJson(prices, alone, priceKeysOf(query));
  const items = clusters.flatMap(({ pin }, at): JsonText<Pin>[] => {
    if (pin.count > 1) return [plainJson(pin)];
    const shop = shops[at];
    return shop ? [withMember(pin, 'shop', shop)] : [];
  });
  return objectJson({ next: null }, { items });
}
