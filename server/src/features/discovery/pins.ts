import { clusterShops, type Pin, type PinQuery } from '@mendlane/domain';
import { objectJson, plainJson, withMember, type JsonText } from '../../db/json';
import { minuteOf } from '../shop/listing/timetable';
import { priceKeysOf } from './found-shops';
import { scanShops } from './held-shops';
import type { Sources } from './list-scan';

/** The pins of a view, as JSON text. */
export async function findPins({ directory, prices }: Sources, query: PinQuery, now: Date) {
  const table = await directory.read();
  const items = await scanShops(table, { prices, priceKeys: priceKeysOf(query) }, (held) =>
    clusterShops(table.mapped, query, table.matcher(query, minuteOf(now))).map(
      ({ pin, shopId }): JsonText<Pin> =>
        pin.count > 1
          ? plainJson(pin)
          : withMember(pin, 'shop', held.jsonAt(table.indexOf(shopId))),
    ),
  );
  return objectJson({ next: null }, { items });
}
