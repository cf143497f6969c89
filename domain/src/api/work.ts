import * as z from 'zod';
import { LIMITS } from '../limits';
import { amountField, optionalText, requiredLine } from './fields';
import { photoPathsField } from './photo';

export const OUTCOMES = [
  'repaired',
  'not_repairable',
  'estimate_declined',
  'no_fault_found',
] as const;
export type Outcome = (typeof OUTCOMES)[number];
export const outcomeField = z.enum(OUTCOMES, 'Choose an outcome.');

/** What the shop noted when it took the device in. */
export const intakeSchema = z.object({
  serial: z.string().nullable().describe('As staff read it off the device'),
  condition: z.string().nullable(),
  accessories: z.string().nullable(),
  photoPaths: z.array(z.string()),
});

export const typedIntakeSchema = z.object({
  serial: optionalText({ max: LIMITS.deviceFieldChars }),
  condition: optionalText({ max: LIMITS.noteChars, multiline: true }),
  accessories: optionalText({ max: LIMITS.noteChars }),
  photoPaths: photoPathsField.optional(),
});

export const chargeLineSchema = z.object({
  kind: z.enum(['part', 'labour']),
  description: z.string(),
  amountMinor: amountField,
});
export type ChargeLine = z.infer<typeof chargeLineSchema>;

export const totalOf = (lines: Pick<ChargeLine, 'amountMinor'>[]): number =>
  lines.reduce((total, { amountMinor }) => total + amountMinor, 0);

export const typedLinesSchema = z
  .array(
    chargeLineSchema.extend({
      description: requiredLine(LIMITS.lineChars, 'Say what this is for.'),
    }),
  )
  .max(LIMITS.lines, `A repair has at most ${LIMITS.lines} lines.`)
  .refine((lines) => totalOf(lines) <= LIMITS.amountMinor, 'That total is too large.');

const WARRANTY_PROBLEM = `A warranty runs for 0 to ${LIMITS.warrantyDays} days.`;
export const warrantyDaysField = z
  .int(WARRANTY_PROBLEM)
  .min(0, WARRANTY_PROBLEM)
  .max(LIMITS.warrantyDays, WARRANTY_PROBLEM);
