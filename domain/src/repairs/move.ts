import * as z from 'zod';
import { amountField, instantField, optionalText, statusField } from '../api/fields';
import { newPaymentSchema } from '../bench/payment';
import { typedIntakeSchema, typedWorkSchema } from '../bench/work';
import { LIMITS } from '../limits';

export const PICKUP_CODE_DIGITS = 4;

export const moveSchema = z.object({
  to: statusField,
  note: optionalText({ max: LIMITS.messageChars, multiline: true }).describe(
    'For info_needed, the question. For a cancellation by staff, the reason',
  ),
  confirmedSlot: instantField.nullish(),
  declineReason: optionalText({ max: LIMITS.noteChars, multiline: true }),
  noShow: z.boolean().optional().describe('With a cancellation by staff: the customer never came'),
  estimateMinor: amountField.nullish(),
  intake: typedIntakeSchema.optional().describe('With checked_in'),
  ...typedWorkSchema.shape,
  pickupCode: optionalText({ max: 5 * PICKUP_CODE_DIGITS }).describe('Checked at collection'),
  dueMinor: z
    .int()
    .nullish()
    .describe('With collected: what you last read as due. If that has changed, nothing is saved'),
  payment: newPaymentSchema.optional().describe('Noted with the move: both are saved, or neither'),
});
export type Move = z.infer<typeof moveSchema>;
