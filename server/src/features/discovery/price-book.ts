import { brandsAgree, SERVICES } from '@mendlane/domain';
import { sql } from 'kysely';
import { opaqueList, prepare, type Placeholders } from '../../db/prepare';
import type { Services } from '../../services';
import { kindBitOf, type DirectoryRow } from './directory-queries';
import type { PriceKeys } from './found-shops';

/** Few enough that reading them holds up no other request. */
const BATCH_SHOPS = 100;

// Whole lists, whatever their shops' kinds and currency, which can change and change back unseen.
const pricesOfShops = prepare(
  (_, { ids }: Placeholders<{ ids: string[] }>) =>
    sql<{ id: string } & Record<'subjects' | 'amounts' | 'currency', string | null>>`
      select id, prices.* from unnest(${opaqueList(ids, 'uuid')}) as id, lateral (
        select string_agg(service || ' ' || kind || ' ' || brand_key || ' ' || model_key, ',') as subjects,
          string_agg(from_minor::text, ',') as amounts, min(currency collate "C") as currency
        from shop_prices where shop_id = id
      ) as prices`,
);

/** What a price is for. Shops that list the same thing share one. */
interface Subject {
  /** Its index in SERVICES. */
  service: number;
  kindBit: number;
  brandKey: string;
  modelKey: string;
}

function readSubject(text: string): Subject {
  const [name, kind = '', brandKey = '', modelKey = ''] = text.split(' ');
  const service = SERVICES.findIndex((one) => one === name);
  return { service, kindBit: kindBitOf(kind), brandKey, modelKey };
}

/** Holds each value once, so that a list needs only a small number for it. */
function dictionary<Value>(read: (text: string) => Value) {
  const values: Value[] = [];
  const codes = new Map<string, number>();
  function add(text: string) {
    // A part of a string keeps all of it in memory, and a copy does not.
    const copy = structuredClone(text);
    codes.set(copy, values.length);
    return values.push(read(copy)) - 1;
  }
  return { values, codeOf: (text: string) => codes.get(text) ?? add(text) };
}

const newDictionaries = () => ({ subjects: dictionary(readSubject), amounts: dictionary(Number) });
type Dictionaries = ReturnType<typeof newDictionaries>;

/** A shop's part of a batch, in which each price is its subject's code and its amount's. */
interface Prices {
  batch: Dictionaries & { codes: Uint16Array | Uint32Array };
  from: number;
  to: number;
  currency: string | null;
}

/** The amount of the domain's `priceFor`, from keys that are worked out already. */
function amountOf({ batch, from, to }: Prices, service: number, kindBits: number, keys: PriceKeys) {
  const { codes, subjects, amounts } = batch;
  let own = Infinity;
  let general = Infinity;
  for (let at = from; at < to; at += 2) {
    const row = subjects.values[codes[at] ?? 0];
    if (row?.service !== service || (row.kindBit & kindBits) === 0) continue;
    const amount = amounts.values[codes[at + 1] ?? 0] ?? Infinity;
    if (keys.modelKey === '' || row.modelKey === '') general = Math.min(general, amount);
    else if (row.modelKey === keys.modelKey && brandsAgree(row.brandKey, keys.brandKey)) {
      own = Math.min(own, amount);
    }
  }
  return [own, general].find(Number.isFinite);
}

/**
 * The directory's prices, in memory because Cheapest compares thousands of shops' at once. A shop
 * whose prices change gets a new row in the directory, so those kept by row are never out of date.
 */
export class PriceBook {
  private readonly held = new WeakMap<DirectoryRow, Prices>();
  private readingAhead = false;

  constructor(private readonly services: Pick<Services, 'db' | 'closing'>) {}

  /** Each shop's amount, if it has one. Where any had to be read, `all` are read behind the answer. */
  async amounts(shops: DirectoryRow[], keys: PriceKeys, all: DirectoryRow[]) {
    const missing = shops.filter((shop) => !this.held.has(shop));
    if (missing.length > 0) {
      await this.read(missing, newDictionaries());
      void this.readAhead(all);
    }
    const service = SERVICES.findIndex((one) => one === keys.service);
    const askedKinds = keys.kind ? kindBitOf(keys.kind) : ~0;
    return shops.map((shop) => {
      const prices = this.held.get(shop);
      if (prices?.currency !== shop.currency) return undefined;
      return amountOf(prices, service, shop.kindBits & askedKinds, keys);
    });
  }

  private async read(shops: DirectoryRow[], { subjects, amounts }: Dictionaries): Promise<void> {
    const rows = await pricesOfShops(this.services.db, { ids: shops.map(({ id }) => id) });
    const codes: number[] = [];
    const parts = new Map<string, Omit<Prices, 'batch'>>();
    for (const row of rows) {
      const from = codes.length;
      const figures = row.amounts?.split(',') ?? [];
      row.subjects?.split(',').forEach((subject, at) => {
        codes.push(subjects.codeOf(subject), amounts.codeOf(figures[at] ?? ''));
      });
      parts.set(row.id, { from, to: codes.length, currency: row.currency });
    }
    const few = Math.max(subjects.values.length, amounts.values.length) <= 2 ** 16;
    const batch = {
      subjects,
      amounts,
      codes: few ? new Uint16Array(codes) : new Uint32Array(codes),
    };
    for (const shop of shops) {
      const part = parts.get(shop.id);
      if (part) this.held.set(shop, { batch, ...part });
    }
  }

  async readAhead(all: DirectoryRow[]): Promise<void> {
    if (this.readingAhead) return;
    this.readingAhead = true;
    const missing = all.filter((shop) => !this.held.has(shop));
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
