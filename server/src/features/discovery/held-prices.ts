import { brandsAgree, SERVICES } from '@mendlane/domain';
import { kindBitOf, type DirectoryRow } from './directory-queries';
import type { PriceKeys } from './found-shops';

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
  return { values, codes, codeOf: (text: string) => codes.get(text) ?? add(text) };
}

export const newDictionaries = () => ({
  subjects: dictionary(readSubject),
  models: dictionary(String),
  /** Each subject's model's code, which rules most out without a look at the subject. */
  modelCodes: [] as number[],
  amounts: dictionary(Number),
  currencies: dictionary(String),
});
export type Dictionaries = ReturnType<typeof newDictionaries>;

/**
 * A shop's part of a batch's codes. They come in runs of one service: its index, the number of
 * prices, and then for each price its subject's code and its amount's.
 */
export interface HeldPrices {
  batch: { codes: Uint16Array | Uint32Array; dictionaries: Dictionaries };
  from: number;
  to: number;
  currency: string | undefined;
}

/** A shop whose prices change gets a new row in the directory, so these are never out of date. */
export type PricedRow = DirectoryRow & { prices?: HeldPrices };

/** A shop's list as Postgres gives it, with commas between the prices. */
export type PriceTexts = Record<'subjects' | 'amounts' | 'currency', string | null>;

function appendRuns(codes: number[], list: PriceTexts, dictionaries: Dictionaries): void {
  const { subjects, models, modelCodes, amounts } = dictionaries;
  const figures = list.amounts?.split(',') ?? [];
  const runs = new Map<number, number[]>();
  list.subjects?.split(',').forEach((text, at) => {
    const subject = subjects.codeOf(text);
    const { service = 0, modelKey = '' } = subjects.values[subject] ?? {};
    modelCodes[subject] ??= models.codeOf(modelKey);
    const run = runs.get(service) ?? [];
    if (run.length === 0) runs.set(service, run);
    run.push(subject, amounts.codeOf(figures[at] ?? ''));
  });
  for (const [service, run] of runs) codes.push(service, run.length / 2, ...run);
}

export function packPrices(lists: PriceTexts[], dictionaries: Dictionaries): HeldPrices[] {
  const { currencies } = dictionaries;
  const codes: number[] = [];
  const parts = lists.map((list) => {
    const from = codes.length;
    appendRuns(codes, list, dictionaries);
    const currency = currencies.values[currencies.codeOf(list.currency ?? '')];
    return { from, to: codes.length, currency };
  });
  const batch = {
    codes: codes.every((code) => code < 2 ** 16) ? new Uint16Array(codes) : new Uint32Array(codes),
    dictionaries,
  };
  return parts.map(({ from, to, currency }) => ({ batch, from, to, currency }));
}

/** Undefined until they are read. Prices in a currency that the shop has left count as none. */
export const shownPrices = ({ prices, currency }: PricedRow): HeldPrices | undefined =>
  !prices || prices.currency === currency ? prices : { ...prices, to: prices.from };

/** The amount of the domain's `priceFor`, for a shop that repairs `kindBits`. Infinity for none. */
export function pricerFor({ service, kind, modelKey, brandKey }: PriceKeys) {
  const askedService = SERVICES.findIndex((one) => one === service);
  const askedKinds = kind ? kindBitOf(kind) : ~0;
  return ({ batch, from, to }: HeldPrices, kindBits: number): number => {
    const { codes } = batch;
    const { subjects, models, modelCodes, amounts } = batch.dictionaries;
    const askedModel = models.codes.get(modelKey) ?? -1;
    const anyModel = models.codes.get('') ?? -1;
    let own = Infinity;
    let general = Infinity;
    for (let run = from, end: number; run < to; run = end) {
      end = run + 2 + 2 * (codes[run + 1] ?? 0);
      if (codes[run] !== askedService) continue;
      for (let at = run + 2; at < end; at += 2) {
        const subject = codes[at] ?? 0;
        const isGeneral = !modelKey || modelCodes[subject] === anyModel;
        const row = (isGeneral || modelCodes[subject] === askedModel) && subjects.values[subject];
        if (!row || (row.kindBit & kindBits & askedKinds) === 0) continue;
        const amount = amounts.values[codes[at + 1] ?? 0] ?? Infinity;
        if (isGeneral) general = Math.min(general, amount);
        else if (brandsAgree(row.brandKey, brandKey)) own = Math.min(own, amount);
      }
    }
    return own < Infinity ? own : general;
  };
}
