import { brandsAgree, SERVICES } from '@mendlane/domain';
import { sql } from 'kysely';
import { opaqueList, prepare, type Placeholders } from '../../db/prepare';
import type { Services } from '../../services';
import type { DirectoryRow } from './directory-queries';
import type { PriceKeys } from './found-shops';

/** Few enough that reading them holds up no other request. */
const BATCH_SHOPS = 100;

const pricesOfShops = prepare(
  (_, { ids }: Placeholders<{ ids: string[] }>) =>
    sql<{ id: string; subjects: string[] | null; amounts: number[] | null }>`
      select id, subjects, amounts from shops, lateral (
        select json_agg(concat_ws(' ', service, kind, brand_key, model_key)) as subjects,
          json_agg(from_minor) as amounts
        from shop_prices
        where shop_id = shops.id and currency = shops.currency
          and array_position(shops.device_kinds, kind) > 0
      ) as prices
      where id = any(${opaqueList(ids, 'uuid')})`,
);

/** What a price is for. Shops that list the same thing share one. */
interface Subject {
  /** Its index in SERVICES. */
  service: number;
  kind: string;
  brandKey: string;
  modelKey: string;
}

function subjectReader(): (text: string) => Subject {
  const known = new Map<string, Subject>();
  return (text) => {
    let subject = known.get(text);
    if (!subject) {
      const [name, kind = '', brandKey = '', modelKey = ''] = text.split(' ');
      subject = { service: SERVICES.findIndex((one) => one === name), kind, brandKey, modelKey };
      known.set(text, subject);
    }
    return subject;
  };
}

interface Prices {
  subjects: Subject[];
  amounts: number[];
}

/** The amount of the domain's `priceFor`, from keys that are worked out already. */
function amountOf({ subjects, amounts }: Prices, service: number, keys: PriceKeys) {
  let own = Infinity;
  let general = Infinity;
  for (let at = 0; at < subjects.length; at++) {
    const row = subjects[at];
    if (row?.service !== service || (keys.kind && row.kind !== keys.kind)) continue;
    const amount = amounts[at] ?? Infinity;
    if (keys.modelKey === '' || row.modelKey === '') general = Math.min(general, amount);
    else if (row.modelKey === keys.modelKey && brandsAgree(row.brandKey, keys.brandKey)) {
      own = Math.min(own, amount);
    }
  }
  return [own, general].find(Number.isFinite);
}

/**
 * The directory's prices, in memory because Cheapest compares thousands of shops' at once. A shop
 * that changes gets a new row in the directory, so prices that are kept by row are never out of date.
 */
export class PriceBook {
  private readonly held = new WeakMap<DirectoryRow, Prices>();
  private readingAhead = false;

  constructor(private readonly services: Pick<Services, 'db' | 'closing'>) {}

  /** Each shop's amount, if it has one. Where any had to be read, `all` are read behind the answer. */
  async amounts(shops: DirectoryRow[], keys: PriceKeys, all: DirectoryRow[]) {
    const missing = shops.filter((shop) => !this.held.has(shop));
    if (missing.length > 0) {
      await this.read(missing, subjectReader());
      void this.readAhead(all);
    }
    const service = SERVICES.findIndex((one) => one === keys.service);
    return shops.map((shop) => {
      const prices = this.held.get(shop);
      return prices && amountOf(prices, service, keys);
    });
  }

  private async read(shops: DirectoryRow[], subjectOf: (text: string) => Subject): Promise<void> {
    const rows = await pricesOfShops(this.services.db, { ids: shops.map(({ id }) => id) });
    const byId = new Map(rows.map((row) => [row.id, row]));
    for (const shop of shops) {
      const { subjects, amounts } = byId.get(shop.id) ?? {};
      this.held.set(shop, { subjects: subjects?.map(subjectOf) ?? [], amounts: amounts ?? [] });
    }
  }

  private async readAhead(all: DirectoryRow[]): Promise<void> {
    if (this.readingAhead) return;
    this.readingAhead = true;
    const missing = all.filter((shop) => !this.held.has(shop));
    const subjectOf = subjectReader();
    try {
      while (missing.length > 0 && !this.services.closing.aborted) {
        await this.read(missing.splice(-BATCH_SHOPS), subjectOf);
      }
    } catch {
      // The next request that lacks a price meets the same fault, or starts this again.
    }
    this.readingAhead = false;
  }
}
