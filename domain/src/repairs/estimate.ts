import * as z from 'zod';
import { amountField } from '../api/fields';

export const estimateDecisionField = z.enum(['approved', 'declined']);

export const estimateAnswerSchema = z.object({
  decision: estimateDecisionField,
  amountMinor: amountField.describe('The estimate that is being answered'),
});
export type EstimateAnswer = z.infer<typeof estimateAnswerSchema>;
