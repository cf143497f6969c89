import { brandKey, isSamePrice, modelKey, priceKey, type Price } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Trx } from '../../../db/database';
import type { PricedShop, StoredPrice } from './queries';
import { keepReplacedPrices } from './replaced';

/** Some or all of a list's rows, and what is to stand in their place. */
export interface Rewrite {
  stored: StoredPrice[];
  wanted: Price[];
  /** A row that is new or out of order goes past this position. */
  after: number;
}

function differences({ currency }: PricedShop, { stored, wanted, after }: Rewrite) {
  const unwanted = new Map(stored.map((row) => [priceKey(row), row]));
  const written: Omit<StoredPrice, 'currency'>[] = [];
  const repriced: typeof written = [];
  let position = 0;
  for (const row of wanted) {
    const key = priceKey(row);
    const old = unwanted.get(key);
    unwanted.delete(key);
    position = old && old.position > position ? old.position : Math.max(position, after) + 1;
    const isSame = isSamePrice(old, row) && old?.currency === currency;
    if (isSame && old.position === position) continue;
    const keyed = { position, modelKey: old?.modelKey ?? modelKey(row.model), ...row };
    written.push(keyed);
    if (!isSame) repriced.push(keyed);
  }
  return { written, repriced, gone: [...unwanted.values()] };
}

/** Writes only the rows that differ. The shop is locked. */
export async function storePrices(
  trx: Trx,
  shop: PricedShop,
  rewrite: Rewrite,
  now: Date,
): Promise<void> {
  const { written, repriced, gone } = differences(shop, rewrite);
  const modelKeys = [...repriced, ...gone].map((row) => row.modelKey);
  await keepReplacedPrices(trx, shop.id, { stored: rewrite.stored, modelKeys }, now);
  if (gone.length > 0) {
    const positions = gone.map((row) => row.position);
    await sql`
      delete from shop_prices where shop_id = ${shop.id} and position = any(${positions})
    `.execute(trx);
  }
  if (written.length === 0) return;
  const rows = written.map((row) => ({
    brandKey: brandKey(row.model),
    ...row,
  }));
  await sql`
    insert into shop_prices (
      shop_id, currency, position, kind, service, model, model_key, brand_key, from_minor, minutes)
    select ${shop.id}::uuid, ${shop.currency}::text, *
    from json_to_recordset(${JSON.stringify(rows)}) as written (
      position integer, kind text, service text, model text, "modelKey" text, "brandKey" text,
      "fromMinor" numeric, minutes integer)
    on conflict (shop_id, service, model_key, kind, brand_key) do update
    set (currency, position, model, from_minor, minutes) =
      (excluded.currency, excluded.position, excluded.model, excluded.from_minor, excluded.minutes)
  `.execute(trx);
}
