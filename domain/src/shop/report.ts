import * as z from 'zod';
import { dateField, deviceKindField, idField, instantField } from '../api/fields';
import { paymentMethodField } from '../bench/payment';
import { serviceField } from '../repairs/services';
import { PERIOD_STEPS } from './period';

// Not z.int(), which a sum of the largest amounts would pass.
const sum = z.number();
const count = z.int();
const days = { from: dateField, to: dateField };

const moneySchema = z.object({
  currency: z.string(),
  takenMinor: sum.describe('Payments less refunds, by the day that each was noted'),
  refundedMinor: sum.describe('The refunds among them'),
  onOpenMinor: sum.describe('The part of takenMinor that is for repairs with no record yet'),
  methods: z.array(z.object({ method: paymentMethodField, takenMinor: sum })),
  takings: z.array(z.object({ ...days, takenMinor: sum })).describe('One for each step'),
  billedMinor: sum.describe('The totals of the repairs collected'),
  taxMinor: sum.describe('The tax in those totals'),
  dueMinor: sum.describe('What their receipts show as unpaid'),
  toRefundMinor: sum.describe('What their receipts show as overpaid'),
  leftOnCancelledMinor: sum.describe('What stood as paid on the repairs cancelled or declined'),
});
export type ReportMoney = z.infer<typeof moneySchema>;

const figuresSchema = z.object({
  ...days,
  money: z.array(moneySchema).describe('One for each currency in use, and never none'),
  collected: count,
  noShows: count,
  cancelled: count.describe('Without the no-shows'),
  declined: count,
  online: count,
  walkIns: count,
  warrantyReturns: count.describe('Among those collected'),
  turnaroundMinutes: z.number().nullable().describe('Their median, from check-in to ready'),
  services: z.array(z.object({ service: serviceField, count })).describe('Most first'),
  kinds: z.array(z.object({ kind: deviceKindField, count })),
  technicians: z.array(
    z.object({ id: idField, name: z.string().describe('Empty once erased'), count }),
  ),
});
export type ReportFigures = z.infer<typeof figuresSchema>;

/** A repair counts on the day that it closed, and a voided entry never. */
export const shopReportSchema = figuresSchema.extend({
  step: z.enum(PERIOD_STEPS),
  previous: figuresSchema.describe('The period before, cut short if this one is still running'),
  dueOnReady: z
    .array(z.object({ currency: z.string(), dueMinor: sum }))
    .describe('Unpaid on devices that wait for pickup. Empty unless the period has today in it'),
  madeAt: instantField,
});
export type ShopReport = z.infer<typeof shopReportSchema>;
