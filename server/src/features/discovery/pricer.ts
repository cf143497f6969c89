import { brandsAgree, SERVICES, type NeedPrice } from '@mendlane/domain';
import { kindBitOf } from './directory-queries';
import type { PriceKeys } from './found-shops';
import type { Dictionaries, HeldPrices } from './held-prices';

const NONE = -1;

/** The domain's `priceFor` on held prices, for a shop that repairs `kindBits`. */
export class Pricer {
  private readonly service: number;
  private readonly kindBits: number;
  /** The codes of the asked model and of no model, in the dictionaries last met. */
  private model = NONE;
  private noModel = NONE;
  private models: Dictionaries['models'] | undefined;
  private modelCount = 0;

  constructor(private readonly need: PriceKeys) {
    this.service = SERVICES.findIndex((one) => one === need.service);
    this.kindBits = need.kind ? kindBitOf(need.kind) : ~0;
  }

  /** Infinity for none. */
  amountOf(prices: HeldPrices, kindBits: number): number {
    return amountAt(prices, this.find(prices, kindBits));
  }

  priceOf(prices: HeldPrices, kindBits: number): NeedPrice | null {
    const at = this.find(prices, kindBits);
    const { codes, dictionaries } = prices.batch;
    const figures = figuresAt(prices, at);
    const subject = figures && dictionaries.subjects.values[codes[at] ?? 0];
    if (!subject) return null;
    const { fromMinor, minutes } = figures;
    return { fromMinor, model: subject.model, kind: subject.kind, minutes };
  }

  /** Where the price is among its batch's codes. */
  private find(prices: HeldPrices, kindBits: number): number {
    const { codes, dictionaries } = prices.batch;
    const { subjects, modelCodes } = dictionaries;
    const { modelKey, brandKey } = this.need;
    this.lookUpModels(dictionaries);
    let own = NONE;
    let general = NONE;
    for (let run = prices.from, end: number; run < prices.to; run = end) {
      end = run + 2 + 2 * (codes[run + 1] ?? 0);
      if (codes[run] !== this.service) continue;
      for (let at = run + 2; at < end; at += 2) {
        const subject = codes[at] ?? 0;
        const isGeneral = !modelKey || modelCodes[subject] === this.noModel;
        const row = (isGeneral || modelCodes[subject] === this.model) && subjects.values[subject];
        if (!row || (row.kindBit & kindBits & this.kindBits) === 0) continue;
        if (isGeneral) general = lower(prices, general, at);
        else if (brandsAgree(row.brandKey, brandKey)) own = lower(prices, own, at);
      }
      break;
    }
    return own === NONE ? general : own;
  }

  /** Nearly all shops share one set of dictionaries, which grows while prices load. */
  private lookUpModels({ models }: Dictionaries): void {
    if (models === this.models && models.values.length === this.modelCount) return;
    this.models = models;
    this.modelCount = models.values.length;
    this.model = models.codes.get(this.need.modelKey) ?? NONE;
    this.noModel = models.codes.get('') ?? NONE;
  }
}

const figuresAt = ({ batch }: HeldPrices, at: number) =>
  at === NONE ? undefined : batch.dictionaries.figures.values[batch.codes[at + 1] ?? 0];

const amountAt = (prices: HeldPrices, at: number) => figuresAt(prices, at)?.fromMinor ?? Infinity;

/** Of equals, the first. */
const lower = (prices: HeldPrices, first: number, second: number) =>
  amountAt(prices, second) < amountAt(prices, first) ? second : first;
