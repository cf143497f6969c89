import {
  addsTax,
  DAY_MS,
  LIMITS,
  priceFor,
  type Booking,
  type Price,
  type Repair,
  type Shop,
} from '@mendlane/domain';
import { sql } from 'kysely';
import type { Trx } from '../../../db/database';
import { prepare, type Placeholders } from '../../../db/prepare';
import { findPricesFor } from './queries';

const oldestKept = (now: Date) => new Date(now.getTime() - LIMITS.replacedPriceDays * DAY_MS);

const groupOf = ({ kind, service }: Price) => `${kind} ${service}`;

const copyGroups = prepare(
  (
    _,
    { shopId, groups, now }: Placeholders<{ shopId: string; groups: string[]; now: Date }>,
  ) => sql`
    insert into replaced_prices (shop_id, replaced_at, items)
    select ${shopId}::uuid, ${now}::timestamptz, jsonb_agg(price)
    from (
      select kind, service, model, from_minor as "fromMinor", minutes, currency from shop_prices
      where shop_id = ${shopId} and kind || ' ' || service = any(${groups}) order by position
    ) as price
    having count(*) > 0 returning position`,
);

/**
 * Call before rows change. It keeps every row of their kinds and services, since one row can hide
 * another.
 */
export async function keepReplacedPrices(
  trx: Trx,
  shopId: string,
  changed: Price[],
  now: Date,
): Promise<void> {
  const copies = await copyGroups(trx, { shopId, groups: [...new Set(changed.map(groupOf))], now });
  if (copies.length === 0) return;
  const kept = trx
    .selectFrom('replacedPrices')
    .select('position')
    .where('shopId', '=', shopId)
    .where('replacedAt', '>', oldestKept(now))
    .orderBy('position', 'desc')
    .limit(LIMITS.replacedPriceLists);
  await trx
    .deleteFrom('replacedPrices')
    .where('shopId', '=', shopId)
    .where('position', 'not in', kept)
    .execute();
}

/**
 * The price that a booking keeps. A client only says which it showed: it is kept if the shop's list
 * gives it for this device and service, or lately did. Any other is dropped, and the booking stands.
 */
export async function findShownPrice(
  trx: Trx,
  shop: Pick<Shop, 'currency' | 'tax'>,
  { shopId, device, service, shownPrice: seen }: Booking,
  now: Date,
): Promise<Repair['shownPrice']> {
  if (!service || seen === null || (seen && seen.currency !== shop.currency)) return null;
  const question = { ...device, service };
  const shownBy = (list: (Price & { currency: string })[]) => {
    const rows = list.filter(({ currency }) => currency === shop.currency);
    const price = priceFor(rows, question);
    return price && (!seen || price.fromMinor === seen.fromMinor) ? price : undefined;
  };

  let price = shownBy(await findPricesFor(trx, shopId, question));
  if (!price && seen) {
    const earlier = await trx
      .selectFrom('replacedPrices')
      .select('items')
      .where('shopId', '=', shopId)
      .where('replacedAt', '>', oldestKept(now))
      .where(sql`items`, '@>', JSON.stringify([{ kind: device.kind, service, ...seen }]))
      .execute();
    price = earlier.map(({ items }) => shownBy(items)).find(Boolean);
  }
  if (!price) return null;
  return { fromMinor: price.fromMinor, model: price.model, plusTax: addsTax(shop) };
}
