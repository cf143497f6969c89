import { brandKey, isSamePrice, modelKey, priceKey, type Price } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Trx } from '../../../db/database';
import type { PricedShop, StoredPrice } from './queries';

/** Makes `wanted` the shop's list, writing only the rows that differ. The shop is locked. */
export async function storePrices(
  trx: Trx,
  shop: PricedShop,
  stored: StoredPrice[],
  wanted: Price[],
): Promise<void> {
  const outdated = new Map(stored.map((row) => [priceKey(row), row]));
  let position = 0;
  const added = wanted.flatMap((row) => {
    const key = priceKey(row);
    const old = outdated.get(key);
    position = Math.max(position + 1, old?.position ?? 0);
    if (old?.position === position && old.currency === shop.currency && isSamePrice(old, row)) {
      outdated.delete(key);
      return [];
    }
    return { ...row, position, modelKey: modelKey(row.model), brandKey: brandKey(row.model) };
  });

  const gone = [...outdated.values()].map((row) => row.position);
  await sql`delete from shop_prices where shop_id = ${shop.id} and position = any(${gone})`.execute(
    trx,
  );
  await sql`
    insert into shop_prices (
      shop_id, currency, position, kind, service, model, model_key, brand_key, from_minor, minutes)
    select ${shop.id}::uuid, ${shop.currency}::text, *
    from json_to_recordset(${JSON.stringify(added)}) as added (
      position integer, kind text, service text, model text, "modelKey" text, "brandKey" text,
      "fromMinor" numeric, minutes integer)`.execute(trx);
}
