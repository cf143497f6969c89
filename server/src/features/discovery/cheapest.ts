import { currenciesOutwards } from '@mendlane/domain';
import { FirstRanked, LOWEST_RANK, type Ranked } from './first-few';
import type { PriceKeys } from './found-shops';
import { shownPrices, type HeldPrices, type PricedRow } from './held-prices';
import type { PriceBook } from './price-book';
import { Pricer } from './pricer';
import type { ShopTable } from './shop-table';

const START: Ranked = { rank: LOWEST_RANK, distance: 0, id: '' };

/** The shops with a price in one currency. */
interface Group {
  currency: string;
  /** Of the nearest. */
  distance: number;
  page: FirstRanked;
}

/** A page of Cheapest. The order of currencies is known only at the end, so each keeps its own. */
export class CheapestPage {
  private readonly groups: Group[] = [];
  private readonly unpriced: FirstRanked;
  private readonly unread: { shop: PricedRow; distance: number }[] = [];
  private readonly pricer: Pricer;

  constructor(
    private readonly table: ShopTable,
    need: PriceKeys,
    private readonly count: number,
    private readonly after: Ranked,
  ) {
    this.pricer = new Pricer(need);
    this.unpriced = this.pageIn(undefined);
  }

  /** Takes the shop at an index of the table. */
  add(at: number, distance: number): void {
    const { table } = this;
    const shop = table.shops[at];
    const prices = table.pricesAt(at);
    if (prices) this.rank(shop, distance, prices, table.kindBits[at] ?? 0);
    else if (shop) this.unread.push({ shop, distance });
  }

  /** Where any prices had to be read, all are read behind the answer. */
  async finish(book: PriceBook): Promise<Ranked[]> {
    if (this.unread.length > 0) {
      await book.read(this.unread.map(({ shop }) => shop));
      void book.readAhead(this.table.shops);
    }
    for (const { shop, distance } of this.unread) {
      const prices = shownPrices(shop);
      if (prices) this.rank(shop, distance, prices, shop.kindBits);
    }
    const keys: Ranked[] = [];
    for (const currency of this.currenciesLeft()) keys.push(...this.groupOf(currency).page.keys);
    return keys.concat(this.unpriced.keys).slice(0, this.count);
  }

  private rank(shop: PricedRow | undefined, distance: number, prices: HeldPrices, kinds: number) {
    const amount = this.pricer.amountOf(prices, kinds);
    const { currency } = prices;
    if (currency === undefined || amount === Infinity) this.unpriced.consider(0, distance, shop);
    else {
      const group = this.groupOf(currency);
      group.distance = Math.min(group.distance, distance);
      group.page.consider(amount, distance, shop, currency);
    }
  }

  private groupOf(currency: string): Group {
    for (const group of this.groups) if (group.currency === currency) return group;
    const group = { currency, distance: Infinity, page: this.pageIn(currency) };
    this.groups.push(group);
    return group;
  }

  private pageIn(currency: string | undefined): FirstRanked {
    return new FirstRanked(this.count, currency === this.after.currency ? this.after : START);
  }

  /** From the cursor's on. Shops with no price come after them all. */
  private currenciesLeft(): string[] {
    const { rank, currency } = this.after;
    const all = currenciesOutwards(this.groups);
    if (rank === LOWEST_RANK) return all;
    return currency ? all.slice(Math.max(0, all.indexOf(currency))) : [];
  }
}
