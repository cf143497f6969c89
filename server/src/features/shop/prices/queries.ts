import { sameFigureIn, type Price, type PriceList, type Shop } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Db } from '../../../db/database';
import { jsonItems, jsonObject, jsonText, objectJson, type JsonText } from '../../../db/json';
import { prepare, type Placeholders } from '../../../db/prepare';
import type { Request } from '../../../http/types';

export type PricedShop = Pick<Shop, 'id' | 'currency'>;

export const findStoredPrices = prepare((db, { id }: Placeholders<{ id: string }>) =>
  db
    .selectFrom('shopPrices')
    .select(['kind', 'service', 'model', 'fromMinor', 'minutes', 'currency', 'position'])
    .where('shopId', '=', id)
    .orderBy('position'),
);
export type StoredPrice = Awaited<ReturnType<typeof findStoredPrices>>[number];

/** The list as its owner works on it, whether or not it awaits review. */
export const inCurrencyOf = (shop: PricedShop, stored: StoredPrice[]): Price[] =>
  stored.map(({ kind, service, model, fromMinor, minutes, currency }) => ({
    kind,
    service,
    model,
    fromMinor:
      currency === shop.currency ? fromMinor : sameFigureIn(fromMinor, currency, shop.currency),
    minutes,
  }));

export const readOwnPrices = async (db: Db, shop: PricedShop): Promise<Price[]> =>
  inCurrencyOf(shop, await findStoredPrices(db, shop));

const priceJson = jsonObject<Price>({
  kind: 'kind',
  service: 'service',
  model: 'model',
  fromMinor: 'fromMinor',
  minutes: 'minutes',
});

const findListJson = prepare((db, { id }: Placeholders<{ id: string }>) =>
  db
    .selectFrom('shopPrices')
    .select(jsonItems(jsonText(priceJson), 'position').as('items'))
    .select(sql<string | null>`min(currency)`.as('currency'))
    .where('shopId', '=', id),
);

export async function readPriceListJson(
  db: Db,
  shop: PricedShop,
  request: Pick<Request, 'callerIfAny'>,
): Promise<JsonText<PriceList>> {
  const { currency } = shop;
  const [list] = await findListJson(db, shop);
  if (list?.items && list.currency === currency) {
    return objectJson({ currency }, { items: [list.items] });
  }
  const toReview =
    list?.currency && (await request.callerIfAny())?.shopId === shop.id
      ? { formerCurrency: list.currency, items: await readOwnPrices(db, shop) }
      : undefined;
  return objectJson({ currency, toReview }, { items: [] as JsonText<Price>[] });
}
