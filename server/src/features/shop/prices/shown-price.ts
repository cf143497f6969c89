import {
  addsTax,
  priceFor,
  type Booking,
  type Price,
  type Repair,
  type Shop,
} from '@mendlane/domain';
import type { Trx } from '../../../db/database';
import { findPricesFor } from './queries';
import { earlierPrices } from './replaced';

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

  const current = await findPricesFor(trx, shopId, question);
  let price = shownBy(current);
  if (!price && seen) {
    for await (const list of earlierPrices(trx, shopId, { question, current }, now)) {
      price ??= shownBy(list);
    }
  }
  if (!price) return null;
  return { fromMinor: price.fromMinor, model: price.model, plusTax: addsTax(shop) };
}
