import * as z from 'zod';
import { dateField } from '../api/fields';
import { paymentSchema } from '../bench/payment';

const correctedPartField = z.enum([
  'device',
  'issue',
  'serial',
  'condition',
  'accessories',
  'photos',
  'outcome',
  'services',
  'workDone',
  'summary',
  'lines',
  'discount',
  'tax',
  'warranty',
]);
export type CorrectedPart = z.infer<typeof correctedPartField>;

/** It holds no typed text, so what a correction takes out is gone, and erasure has nothing to do. */
export const eventDetailSchema = z.object({
  payment: paymentSchema.optional().describe('The one that was noted or removed'),
  corrected: z.array(correctedPartField).optional(),
  partsDue: dateField.optional(),
  noShow: z.boolean().optional().describe('Staff cancelled because the customer never came'),
  total: z
    .object({ fromMinor: z.int().nullable(), toMinor: z.int().nullable() })
    .optional()
    .describe('With a correction that changed the total'),
});
export type EventDetail = z.infer<typeof eventDetailSchema>;
