import * as z from 'zod';
import {
  deviceKindField,
  idField,
  instantField,
  queryNumber,
  roleField,
  typedText,
} from '../api/fields';
import { pageQuerySchema } from '../api/paging';
import { LIMITS } from '../limits';
import { CLOSED_STATUSES } from '../repairs/statuses';

/** A dated note beside a closed record, which itself never changes. */
export const addendumSchema = z.object({
  id: idField,
  body: z.string(),
  byName: z.string(),
  byRole: roleField,
  at: instantField,
});
export type Addendum = z.infer<typeof addendumSchema>;

export const newAddendumSchema = z.object({
  id: idField,
  body: typedText({
    min: 1,
    max: LIMITS.messageChars,
    tooShort: 'addendum_needed',
    multiline: true,
  }),
});
export type NewAddendum = z.infer<typeof newAddendumSchema>;

/** The earlier record that a booking follows from. */
export const recordLinkSchema = z.object({
  repairId: idField,
  reason: z.enum(['again', 'warranty']),
});
export type RecordLink = z.infer<typeof recordLinkSchema>;

export const recordQuerySchema = pageQuerySchema.extend({
  q: typedText({ max: LIMITS.searchChars }).optional(),
  status: z.enum(CLOSED_STATUSES).optional(),
  kind: deviceKindField.optional(),
  year: queryNumber(z.int().min(2000).max(9999)).optional(),
  inWarranty: z.stringbool().optional(),
});
export type RecordQuery = z.infer<typeof recordQuerySchema>;
