import { currenciesOutwards } from '@mendlane/domain';
import { FirstRanked, LOWEST_RANK, type Ranked, type RankedAt } from './first-few';
import type { HeldShops } from './held-shops';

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

  constructor(
    private readonly shops: HeldShops,
    readonly count: number,
    private readonly after: Ranked,
  ) {
    this.unpriced = this.pageIn(undefined);
  }

  get keys(): RankedAt[] {
    const keys: RankedAt[] = [];
    for (const currency of this.currenciesLeft()) keys.push(...this.groupOf(currency).page.keys);
    return keys.concat(this.unpriced.keys).slice(0, this.count);
  }

  /** Takes the shop at an index of the table. */
  add(at: number, distance: number): void {
    const { shops } = this;
    const prices = shops.pricesAt(at);
    if (!prices) return;
    const amount = shops.pricer.amountOf(prices, shops.table.kindBits[at] ?? 0);
    const { currency } = prices;
    if (currency === undefined || amount === Infinity) this.unpriced.consider(0, distance, at);
    else {
      const group = this.groupOf(currency);
      group.distance = Math.min(group.distance, distance);
      group.page.consider(amount, distance, at, currency);
    }
  }

  private groupOf(currency: string): Group {
    for (const group of this.groups) if (group.currency === currency) return group;
    const group = { currency, distance: Infinity, page: this.pageIn(currency) };
    this.groups.push(group);
    return group;
  }

  private pageIn(currency: string | undefined): FirstRanked {
    const after = currency === this.after.currency ? this.after : START;
    return new FirstRanked(this.count, after, this.shops.table.ids);
  }

  /** From the cursor's on. Shops with no price come after them all. */
  private currenciesLeft(): string[] {
    const { rank, currency } = this.after;
    const all = currenciesOutwards(this.groups);
    if (rank === LOWEST_RANK) return all;
    return currency ? all.slice(Math.max(0, all.indexOf(currency))) : [];
  }
}
