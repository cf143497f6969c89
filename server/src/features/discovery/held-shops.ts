import type { FoundShop } from '@mendlane/domain';
import { withFields, type JsonText } from '../../db/json';
import type { PriceKeys } from './found-shops';
import { shownPrices, type PricedRow } from './held-prices';
import type { PriceBook } from './price-book';
import { Pricer } from './pricer';

/** Each of the directory's shops with its price for the need. None for one that has just left it. */
export async function heldShopsJson(
  book: PriceBook,
  shops: (PricedRow | undefined)[],
  need: PriceKeys,
): Promise<(JsonText<FoundShop> | undefined)[]> {
  if (!need.service) return shops.map((shop) => shop?.json);

  const unread = shops.filter((shop): shop is PricedRow => shop !== undefined && !shop.prices);
  if (unread.length > 0) await book.read(unread);
  const pricer = new Pricer(need);
  return shops.map((shop) => {
    const prices = shop?.approved && shownPrices(shop);
    if (!prices) return undefined;
    return withFields({ price: pricer.priceOf(prices, shop.kindBits) }, shop.json);
  });
}
