import { sql } from 'kysely';
import { opaqueList, prepare, type Placeholders } from '../../db/prepare';
import type { Services } from '../../services';
import {
  newDictionaries,
  packPrices,
  type Dictionaries,
  type PricedRow,
  type PriceTexts,
} from './held-prices';

/** Few enough that reading them holds up no other request. */
const BATCH_SHOPS = 100;

// Whole lists, whatever their shops' kinds and currency, which can change and change back unseen.
const pricesOfShops = prepare(
  (_, { ids }: Placeholders<{ ids: string[] }>) => sql<{ id: string } & PriceTexts>`
    select id, prices.* from unnest(${opaqueList(ids, 'uuid')}) as id, lateral (
      select json_agg(concat_ws(' ', service, kind, brand_key, model_key, model)) as subjects,
        json_agg(concat_ws(' ', from_minor, minutes)) as figures, min(currency collate "C") as currency
      from (select * from shop_prices where shop_id = id order by position) as listed
    ) as prices`,
);

/** Puts prices on the directory's rows, because Cheapest compares thousands of shops' at once. */
export class PriceBook {
  private readingAhead = false;

  constructor(private readonly services: Pick<Services, 'db' | 'closing'>) {}

  async read(shops: PricedRow[], dictionaries: Dictionaries = newDictionaries()): Promise<void> {
    const lists = await pricesOfShops(this.services.db, { ids: shops.map(({ id }) => id) });
    const packed = packPrices(lists, dictionaries);
    const byShop = new Map(lists.map(({ id }, at) => [id, packed[at]]));
    for (const shop of shops) shop.prices = byShop.get(shop.id);
  }

  async readAhead(all: PricedRow[]): Promise<void> {
    if (this.readingAhead) return;
    this.readingAhead = true;
    const missing = all.filter(({ prices }) => !prices);
    const dictionaries = newDictionaries();
    try {
      while (missing.length > 0 && !this.services.closing.aborted) {
        await this.read(missing.splice(-BATCH_SHOPS), dictionaries);
      }
    } catch {
      // The next request that lacks a price meets the same fault, or starts this again.
    }
    this.readingAhead = false;
  }
}
