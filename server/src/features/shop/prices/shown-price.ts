import {
  addsTax,
  DAY_MS,
  isSamePrice,
  LIMITS,
  priceFor,
  priceKey,
  type Booking,
  type Price,
  type Repair,
  type Shop,
} from '@mendlane/domain';
import { sql } from 'kysely';
import type { Trx } from '../../../db/database';
import { findStoredPrices, type StoredPrice } from './queries';

const oldestKept = (now: Date) => new Date(now.getTime() - LIMITS.replacedPriceDays * DAY_MS);

const groupOf = ({ kind, service }: Price) => `${kind} ${service}`;

function without(rows: Price[], others: Price[]): Price[] {
  const byKey = new Map(others.map((row) => [priceKey(row), row]));
  return rows.filter((row) => {
    const other = byKey.get(priceKey(row));
    return !other || !isSamePrice(row, other);
  });
}

/** Keeps every old row of each kind and service that changes, since one row can hide another. */
export async function keepReplacedPrices(
  trx: Trx,
  shopId: string,
  { stored, wanted }: { stored: StoredPrice[]; wanted: Price[] },
  now: Date,
): Promise<void> {
  const changed = new Set([...without(stored, wanted), ...without(wanted, stored)].map(groupOf));
  const items = stored.filter((row) => changed.has(groupOf(row)));
  if (items.length === 0) return;
  await trx
    .insertInto('replacedPrices')
    .values({ shopId, replacedAt: now, items: JSON.stringify(items) })
    .execute();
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
  { shopId, device, service, shownPrice: claimed }: Booking,
  now: Date,
): Promise<Repair['shownPrice']> {
  if (!service || claimed === null || (claimed && claimed.currency !== shop.currency)) return null;
  const shownBy = (list: (Price & { currency: string })[]) => {
    const rows = list.filter(({ currency }) => currency === shop.currency);
    const price = priceFor(rows, { ...device, service });
    return price && (!claimed || price.fromMinor === claimed.fromMinor) ? price : undefined;
  };

  let price = shownBy(await findStoredPrices(trx, { id: shopId }));
  if (!price && claimed) {
    const earlier = await trx
      .selectFrom('replacedPrices')
      .select('items')
      .where('shopId', '=', shopId)
      .where('replacedAt', '>', oldestKept(now))
      .where(sql`items`, '@>', JSON.stringify([{ kind: device.kind, service, ...claimed }]))
      .execute();
    price = earlier.map(({ items }) => shownBy(items)).find(Boolean);
  }
  if (!price) return null;
  return { fromMinor: price.fromMinor, model: price.model, plusTax: addsTax(shop) };
}
