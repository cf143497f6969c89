import { SERVICES, type DeviceKind, type Price } from '@mendlane/domain';
import { kindBitOf, type DirectoryRow } from './directory-queries';

/** What a price is for. Shops that list the same thing share one. */
interface Subject extends Pick<Price, 'kind' | 'model'> {
  /** Its index in SERVICES. */
  service: number;
  kindBit: number;
  brandKey: string;
  modelKey: string;
}

function readSubject(text: string): Subject {
  const [name, kind = '', brandKey = '', modelKey = '', ...words] = text.split(' ');
  const service = SERVICES.findIndex((one) => one === name);
  const model = words.length > 0 ? words.join(' ') : null;
  return { service, kind: kind as DeviceKind, kindBit: kindBitOf(kind), brandKey, modelKey, model };
}

function readFigures(text: string): Pick<Price, 'fromMinor' | 'minutes'> {
  const [fromMinor = 0, minutes = null] = text.split(' ').map(Number);
  return { fromMinor, minutes };
}

/** Holds each value once, so that a list needs only a small number for it. */
function dictionary<Value>(read: (text: string) => Value) {
  const values: Value[] = [];
  const codes = new Map<string, number>();
  function add(text: string) {
    codes.set(text, values.length);
    return values.push(read(text)) - 1;
  }
  return { values, codes, codeOf: (text: string) => codes.get(text) ?? add(text) };
}

export const newDictionaries = () => ({
  subjects: dictionary(readSubject),
  models: dictionary(String),
  /** Each subject's model's code, which rules most out without a look at the subject. */
  modelCodes: [] as number[],
  figures: dictionary(readFigures),
  currencies: dictionary(String),
});
export type Dictionaries = ReturnType<typeof newDictionaries>;

/**
 * A shop's part of a batch's codes. They come in runs of one service: its index, the number of
 * prices, and then for each price its subject's code and its figures', in the list's order.
 */
export interface HeldPrices {
  batch: { codes: Uint16Array | Uint32Array; dictionaries: Dictionaries };
  from: number;
  to: number;
  currency: string | undefined;
}

/** A shop whose prices change gets a new row in the directory, so these are never out of date. */
export type PricedRow = DirectoryRow & { prices?: HeldPrices };

/** A shop's list as Postgres gives it. */
export type PriceTexts = Record<'subjects' | 'figures', string[] | null> & {
  currency: string | null;
};

function appendRuns(codes: number[], list: PriceTexts, dictionaries: Dictionaries): void {
  const { subjects, models, modelCodes, figures } = dictionaries;
  const runs = new Map<number, number[]>();
  list.subjects?.forEach((text, at) => {
    const subject = subjects.codeOf(text);
    const { service = 0, modelKey = '' } = subjects.values[subject] ?? {};
    modelCodes[subject] ??= models.codeOf(modelKey);
    const run = runs.get(service) ?? [];
    if (run.length === 0) runs.set(service, run);
    run.push(subject, figures.codeOf(list.figures?.[at] ?? ''));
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
