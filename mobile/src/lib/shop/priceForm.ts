import {
  LIMITS,
  problem,
  repeatedPrices,
  typedPriceSchema,
  type Parsed,
  type Price,
} from '@mendlane/domain';
import * as z from 'zod';
import { readMoney, typedMoney } from '@/lib/money';
import { parseMinutes } from './priceDraft';

const typedAs = <Value>(parse: (text: string) => Parsed<Value>) =>
  z
    .string()
    .transform((text, context) => {
      const read = parse(text);
      if (!read.ok) context.addIssue(read.problem);
      return read.ok ? read.value : undefined;
    })
    .nonoptional();

/** One price, which must fit in beside the list's `others`. */
export const priceFormSchema = (currency: string, others: Price[]) =>
  typedPriceSchema
    .extend({
      fromMinor: typedAs((text) => readMoney(text, currency)),
      minutes: typedAs(parseMinutes),
    })
    .refine((price) => !repeatedPrices([...others, price]).some(({ row }) => row === price), {
      path: ['model'],
      error: problem('price_repeated'),
    })
    .refine(() => others.length < LIMITS.prices, {
      path: ['model'],
      error: problem('price_limit', { count: LIMITS.prices }),
    });

export const typedPrice = (price: Price, currency: string) => ({
  ...price,
  model: price.model ?? '',
  fromMinor: typedMoney(price.fromMinor, currency),
  minutes: String(price.minutes ?? ''),
});
