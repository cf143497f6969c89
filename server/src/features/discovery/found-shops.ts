import {
  brandKey,
  modelKey,
  type DeviceKind,
  type FoundShop,
  type Need,
  type NeedPrice,
  type Service,
} from '@mendlane/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/database';
import { jsonItems, jsonObject, mergedJsonText, type JsonText } from '../../db/json';
import { prepareLookup } from '../../db/lookup';
import type { Placeholders } from '../../db/prepare';
import { shopJson, shopObject } from './shop-sql';

/** A need, as prices are stored. */
export interface PriceKeys {
  service: Service | null;
  kind: DeviceKind | null;
  modelKey: string;
  brandKey: string;
}

export const PRICE_KEY_TYPES = {
  service: 'text',
  kind: 'text',
  modelKey: 'text',
  brandKey: 'text',
} as const;

export const priceKeysOf = ({ service, kind, model }: Need): PriceKeys => ({
  service: service ?? null,
  kind: kind ?? null,
  modelKey: modelKey(model),
  brandKey: brandKey(model),
});

/** Each has a statement of its own, so that a model's price is found by the index alone. */
export type Pricing = 'none' | 'lowest' | 'model';

export function pricingOf(keys: PriceKeys): Pricing {
  if (!keys.service) return 'none';
  return keys.modelKey === '' ? 'lowest' : 'model';
}

const priceObject = jsonObject<NeedPrice>({
  fromMinor: 'price.fromMinor',
  model: 'price.model',
  kind: 'price.kind',
  minutes: 'price.minutes',
});

/** The domain's `priceFor`, in SQL. */
function priceOf(ofModel: boolean, keys: Placeholders<PriceKeys>) {
  const fitsModel = sql`model_key in (${keys.modelKey}, '')
    and (brand_key in (${keys.brandKey}, '') or ${keys.brandKey} = '')`;
  return sql`(
    select ${priceObject} from (
      select * from shop_prices
      where shop_id = shops.id and service = (select ${keys.service}::text)
        and currency = shops.currency and array_position(shops.device_kinds, kind) > 0
        and (kind = (select ${keys.kind}::text)) is not false and ${ofModel ? fitsModel : sql`true`}
      order by ${ofModel ? sql`model_key = '',` : sql``} from_minor, position limit 1
    ) as price)`;
}

export function foundShopJson(
  pricing: Pricing,
  keys: Placeholders<PriceKeys>,
): RawBuilder<JsonText<FoundShop>> {
  if (pricing === 'none') return shopJson;
  const price = priceOf(pricing === 'model', keys);
  return mergedJsonText(jsonObject<Pick<FoundShop, 'price'>>({ price }), shopObject);
}

type Wanted = PriceKeys & { ids: string };

function prepareByIds<Row>(
  build: (json: RawBuilder<JsonText<FoundShop>>, ids: RawBuilder<unknown>) => RawBuilder<Row>,
) {
  const prepareFor = (pricing: Pricing) =>
    prepareLookup({ ...PRICE_KEY_TYPES, ids: 'text' }, (_, wanted: Placeholders<Wanted>) =>
      build(foundShopJson(pricing, wanted), sql`string_to_array(${wanted.ids}, ',')::uuid[]`),
    );
  const statements = {
    none: prepareFor('none'),
    lowest: prepareFor('lowest'),
    model: prepareFor('model'),
  };
  return (db: Db, ids: string[], keys: PriceKeys): Promise<Row[]> =>
    ids.length > 0
      ? statements[pricingOf(keys)](db, { ...keys, ids: ids.join() })
      : Promise.resolve([]);
}

const eachShop = prepareByIds(
  (json, ids) => sql<{ id: string; json: JsonText<FoundShop> }>`
    select id, ${json} as json from shops where approved and id = any(${ids})`,
);

/** Those of the shops that are still approved, each with its price for the need. */
export async function readFoundShops(db: Db, ids: string[], need: Need) {
  const rows = await eachShop(db, ids, priceKeysOf(need));
  return new Map(rows.map(({ id, json }) => [id, json]));
}

/** The same in the given order, as a list's items in one row. */
export const foundShopsInOrder = prepareByIds((json, ids) => {
  const shop = sql<
    JsonText<FoundShop>
  >`(select ${json} from shops where approved and id = wanted.id)`;
  return sql<{ json: JsonText<FoundShop> | null }>`
    select ${jsonItems(shop, 'wanted.place')} as json
    from unnest(${ids}) with ordinality as wanted (id, place)`;
});
