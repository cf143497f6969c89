import type { FoundShop } from '@mendlane/domain';
import { withFields, type JsonText } from '../../db/json';
import type { PriceKeys } from './found-shops';
import type { HeldPrices, PricedRow } from './held-prices';
import type { PriceBook } from './price-book';
import { Pricer } from './pricer';
import type { ShopTable } from './shop-table';

/** A table's shops, by their index, as one need prices them. */
export class HeldShops {
  readonly pricer: Pricer;
  /** Those whose prices were asked for, and are not in memory. */
  readonly unread = new Set<PricedRow>();

  constructor(
    readonly table: ShopTable,
    private readonly need: PriceKeys,
  ) {
    this.pricer = new Pricer(need);
  }

  pricesAt(at: number): HeldPrices | undefined {
    const prices = this.table.pricesAt(at);
    const unread = !prices && this.table.shops[at];
    if (unread) this.unread.add(unread);
    return prices;
  }

  jsonAt(at: number): JsonText<FoundShop> {
    const { table, pricer, need } = this;
    if (!need.service) return table.jsonAt(at);
    const prices = this.pricesAt(at);
    const price = prices ? pricer.priceOf(prices, table.kindBits[at] ?? 0) : null;
    return withFields({ price }, table.jsonAt(at));
  }
}

/**
 * A table changes while one waits, so a scan that lacked prices is run again once they are read.
 * All other prices are then read behind the answer.
 */
export async function scanShops<Result>(
  table: ShopTable,
  { prices, priceKeys }: { prices: PriceBook; priceKeys: PriceKeys },
  scan: (shops: HeldShops) => Result,
): Promise<Result> {
  for (;;) {
    const shops = new HeldShops(table, priceKeys);
    const result = scan(shops);
    if (shops.unread.size === 0) return result;
    await prices.read([...shops.unread]);
    void prices.readAhead(table.shops);
  }
}
