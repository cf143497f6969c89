import * as z from 'zod';
import { requiredLine } from '../api/fields';
import { LIMITS } from '../limits';
import { problem } from '../problem';
import { tidyNumber } from '../text';

export const TAX_SCOPES = ['all', 'parts'] as const;

export const taxSchema = z.object({
  label: z.string(),
  percent: z.number(),
  included: z.boolean().describe('Whether prices hold it already. If not, it is added on top'),
  appliesTo: z.enum(TAX_SCOPES),
});
export type Tax = z.infer<typeof taxSchema>;

const PERCENT_PROBLEM = problem('tax_percent_range', { count: LIMITS.taxDecimals });

export const typedTaxSchema = taxSchema.extend({
  label: requiredLine(LIMITS.taxLabelChars, 'tax_label_needed'),
  percent: z
    .number(PERCENT_PROBLEM)
    .min(0, PERCENT_PROBLEM)
    .max(100, PERCENT_PROBLEM)
    .refine((percent) => Number(percent.toFixed(LIMITS.taxDecimals)) === percent, PERCENT_PROBLEM),
  appliesTo: taxSchema.shape.appliesTo.default('all'),
});

interface TaxReader {
  t: (
    key: `billRows.${'taxIncluded' | 'taxAdded'}.${Tax['appliesTo']}`,
    values: Record<'label' | 'percent', string>,
  ) => string;
  formatPercent: (percent: number) => string;
}

/** As a bill names it, like "Includes VAT 19%". */
export const wordTax = (
  { label, percent, included, appliesTo }: Tax,
  { t, formatPercent }: TaxReader,
): string =>
  t(`billRows.${included ? 'taxIncluded' : 'taxAdded'}.${appliesTo}`, {
    label,
    percent: formatPercent(percent),
  });

/** A rate as it is typed, with any decimal mark, or NaN. No rate is large enough to group its digits. */
export function readPercent(text: string): number {
  const rate = tidyNumber(text)
    .replace(/^[%\u066a]|[%\u066a]$/, '')
    .trim()
    .replace(/[,\u066b]/, '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(rate) ? Number(rate) : NaN;
}
