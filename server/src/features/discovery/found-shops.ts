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
import { bare, jsonObject, mergedJsonText, quoted, type JsonText } from '../../db/json';
import type { Placeholders } from '../../db/prepare';
import { shopJson } from './shop-sql';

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
  fromMinor: bare('price.fromMinor'),
  model: 'price.model',
  kind: quoted('price.kind'),
  minutes: bare('price.minutes'),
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
  const price = bare(priceOf(pricing === 'model', keys));
  return mergedJsonText(jsonObject<Pick<FoundShop, 'price'>>({ price }), shopJson);
}
