import * as z from 'zod';
import { currencyField } from '../api/fields';
import { LIMITS } from '../limits';
import { currencyDecimals } from '../money';
import { problem } from '../problem';
import { brandKey, brandsAgree, modelKey, squashModel } from './model-key';
import { priceSchema, type Price } from './prices';
import { typedPriceSchema } from './typed-price';

type Subject = Pick<Price, 'kind' | 'service' | 'model'>;

const subjectOf = ({ kind, service, model }: Subject) => `${kind} ${service} ${modelKey(model)}`;

/** What a price is for. No two rows of a list share one. */
export const priceKey = ({ kind, service, model }: Subject): string =>
  `${kind} ${service} ${squashModel(model ?? '')}`;

/** The rows that price what an earlier row does, so that a customer could be shown either. */
export function repeatedPrices<Row extends Subject>(rows: readonly Row[]) {
  const seen = new Map<string, Row[]>();
  return rows.flatMap((row, index) => {
    const subject = subjectOf(row);
    const alike = seen.get(subject) ?? [];
    const earlier = alike.find(({ model }) => brandsAgree(brandKey(model), brandKey(row.model)));
    if (!earlier) seen.set(subject, [...alike, row]);
    return earlier ? [{ row, index, earlier }] : [];
  });
}

export const priceListSchema = z.object({
  items: z.array(priceSchema),
  currency: z.string(),
  toReview: z
    .object({ formerCurrency: z.string(), items: z.array(priceSchema) })
    .optional()
    .describe('For its staff, after a change of currency: the hidden list, with the same figures'),
});
export type PriceList = z.infer<typeof priceListSchema>;

/** Rows past the limit are cut off unread, so a huge list is refused as fast as a long one. */
const rowsField = <Row extends z.ZodType>(row: Row, max: number) =>
  z.preprocess(
    (rows) => (Array.isArray(rows) ? (rows as unknown[]).slice(0, max + 1) : rows),
    z.array(row).max(max, problem('price_limit', { count: LIMITS.prices })),
  );

const meantCurrency = currencyField
  .optional()
  .describe('That of the amounts. If it is no longer the shop’s, nothing is saved: 409');

export const newPriceListSchema = z.object({
  items: rowsField(typedPriceSchema, LIMITS.prices),
  currency: meantCurrency,
});
export type NewPriceList = z.infer<typeof newPriceListSchema>;

const priceChangeSchema = z
  .object({
    from: typedPriceSchema.nullable().describe('The row as you last read it; null to add one'),
    to: typedPriceSchema.nullable().describe('Null to remove it'),
  })
  .refine(({ from, to }) => (from && to ? priceKey(from) === priceKey(to) : from !== to), {
    error: problem('price_change_format'),
    when: ({ issues }) => issues.length === 0,
  });
export type PriceChange = z.infer<typeof priceChangeSchema>;

export const priceEditSchema = z.object({
  changes: rowsField(priceChangeSchema, 2 * LIMITS.prices),
  currency: meantCurrency,
  reviewed: z.boolean().optional().describe('Confirms a list that awaits review, and shows it'),
});
export type PriceEdit = z.infer<typeof priceEditSchema>;

export const pricePreviewSchema = z.object({
  items: z.array(priceSchema),
  ignoredColumns: z.array(z.string()).optional().describe('Headings that mean nothing here'),
});
export type PricePreview = z.infer<typeof pricePreviewSchema>;

export const pricesByKey = (rows: readonly Price[]): Map<string, Price> =>
  new Map(rows.map((row) => [priceKey(row), row]));

/** Of two rows with one key. */
export const isSamePrice = (a: Price | null | undefined, b: Price | null | undefined): boolean =>
  a?.fromMinor === b?.fromMinor && a?.minutes === b?.minutes && a?.model === b?.model;

/**
 * Changes touch only their own rows, so two people can edit one list. One clashes if its row is
 * neither as it was read nor as it is wanted, which makes a repeat harmless.
 */
export function applyPriceChanges(rows: readonly Price[], changes: readonly PriceChange[]) {
  const list = pricesByKey(rows);
  const clashes: number[] = [];
  changes.forEach(({ from, to }, index) => {
    const row = to ?? from;
    if (!row) return;
    const key = priceKey(row);
    if (![from, to].some((side) => isSamePrice(list.get(key), side))) clashes.push(index);
    if (to) list.set(key, to);
    else list.delete(key);
  });
  return { items: [...list.values()], clashes };
}

/** The same figure in another currency, for its owner to review: $89.00 becomes ¥89. */
export const sameFigureIn = (minor: number, from: string, to: string): number =>
  Math.min(
    Math.round((minor * 10 ** currencyDecimals(to)) / 10 ** currencyDecimals(from)),
    LIMITS.amountMinor,
  );
