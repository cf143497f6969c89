import * as z from 'zod';
import { amountField, instantField, optionalText, statusField } from '../api/fields';
import {
  outcomeField,
  typedIntakeSchema,
  typedLinesSchema,
  warrantyDaysField,
} from '../bench/work';
import { LIMITS } from '../limits';

export const PICKUP_CODE_DIGITS = 4;

export const moveSchema = z.object({
  to: statusField,
  note: optionalText({ max: LIMITS.messageChars, multiline: true }).describe(
    'For info_needed, the question. For a cancellation by staff, the reason',
  ),
  confirmedSlot: instantField.nullish(),
  declineReason: optionalText({ max: LIMITS.noteChars, multiline: true }),
  estimateMinor: amountField.nullish(),
  intake: typedIntakeSchema.optional().describe('With checked_in'),
  outcome: outcomeField.nullish().describe('With ready, as are workDone, lines and warrantyDays'),
  workDone: optionalText({ max: LIMITS.messageChars, multiline: true }),
  lines: typedLinesSchema.optional(),
  warrantyDays: warrantyDaysField
    .optional()
    .describe('Left out, a repaired device gets the shop’s default'),
  pickupCode: optionalText({ max: 5 * PICKUP_CODE_DIGITS }).describe('Checked at collection'),
});
export type Move = z.infer<typeof moveSchema>;
