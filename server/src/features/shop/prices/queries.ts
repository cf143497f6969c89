import {
  keysOfModel,
  sameFigureIn,
  type Price,
  type PriceList,
  type PriceQuestion,
  type Shop,
} from '@mendlane/domain';
import { sql } from 'kysely';
import type { Db } from '../../../db/database';
import {
  bare,
  jsonItems,
  jsonObject,
  objectJson,
  quoted,
  type JsonBytes,
  type JsonText,
} from '../../../db/json';
import { prepare, type Placeholders } from '../../../db/prepare';
import type { Request } from '../../../http/types';

export type PricedShop = Pick<Shop, 'id' | 'currency'>;

type ShopKey = Pick<Shop, 'id'>;

const pricesOf = (db: Db, { id }: Placeholders<ShopKey>) =>
  db.selectFrom('shopPrices').where('shopId', '=', id);

const storedPrices = (db: Db, shop: Placeholders<ShopKey>) =>
  pricesOf(db, shop)
    .select(['kind', 'service', 'model', 'fromMinor', 'minutes', 'currency', 'position'])
    .select('modelKey')
    .orderBy('position');

export const findStoredPrices = prepare(storedPrices);
export type StoredPrice = Awaited<ReturnType<typeof findStoredPrices>>[number];

export const findPricesOfModels = prepare(
  (db, asked: Placeholders<ShopKey & { modelKeys: string[] }>) =>
    storedPrices(db, asked).where(sql<boolean>`model_key = any(${asked.modelKeys})`),
);

const findPricesOfService = prepare((db, asked: Placeholders<ShopKey & Pick<Price, 'service'>>) =>
  storedPrices(db, asked).where('service', '=', asked.service),
);

/** The models whose rows bear on a question. Null for all. */
export function modelKeysFor(question: PriceQuestion): string[] | null {
  const model = keysOfModel(question);
  return model && ['', ...model.keys];
}

/** Enough of a list for `priceFor` to answer the question. */
export function findPricesFor(db: Db, id: string, question: PriceQuestion): Promise<StoredPrice[]> {
  const modelKeys = modelKeysFor(question);
  return modelKeys
    ? findPricesOfModels(db, { id, modelKeys })
    : findPricesOfService(db, { id, service: question.service });
}

export const findListOutline = prepare((db, shop: Placeholders<ShopKey>) =>
  pricesOf(db, shop).select([
    sql<number>`count(*)::int`.as('length'),
    sql<number>`coalesce(max(position), 0)`.as('lastPosition'),
    // A list's rows all have the same one.
    sql<string | null>`min(currency collate "C")`.as('currency'),
  ]),
);
export type ListOutline = Awaited<ReturnType<typeof findListOutline>>[number];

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
  kind: quoted('kind'),
  service: quoted('service'),
  model: 'model',
  fromMinor: bare('fromMinor'),
  minutes: bare('minutes'),
});

// One long text would cost the driver buffers of four times its size, and soon a full collection.
const PRICES_A_ROW = 10;

const findListJson = prepare(
  (_, { id }: Placeholders<ShopKey>) => sql<{ items: JsonText<Price>; currency: string }>`
    select ${jsonItems(priceJson)} as items, min(currency collate "C") as currency
    from (
      select *, position / ${sql.lit(PRICES_A_ROW)} as run from shop_prices
      where shop_id = ${id} order by run, position
    ) as prices
    group by run order by run`,
);

export async function readSavedListJson(db: Db, shop: PricedShop): Promise<JsonBytes<PriceList>> {
  const items = (await findListJson(db, shop)).map((run) => run.items);
  return objectJson({ currency: shop.currency }, { items });
}

export async function readPriceListJson(
  db: Db,
  shop: PricedShop,
  request: Pick<Request, 'callerIfAny'>,
): Promise<JsonBytes<PriceList>> {
  const { currency } = shop;
  const runs = await findListJson(db, shop);
  const [list] = runs;
  if (list?.currency === currency) {
    return objectJson({ currency }, { items: runs.map(({ items }) => items) });
  }
  const toReview =
    list?.currency && (await request.callerIfAny())?.shopId === shop.id
      ? { formerCurrency: list.currency, items: await readOwnPrices(db, shop) }
      : undefined;
  return objectJson({ currency, toReview }, { items: [] as JsonText<Price>[] });
}
