import * as z from 'zod';
import { emailField, idField, instantField, typedText } from '../api/fields';
import { LIMITS, SIGN_IN } from '../limits';
import { problem } from '../problem';
import { tidyNumber, withoutGaps } from '../text';

const CODE_PROBLEM = problem('code_format', { count: SIGN_IN.codeDigits });

/** A code in plain digits, without the spaces or dashes that it was typed or pasted with. */
export const tidyCode = (code: string): string => withoutGaps(tidyNumber(code));

export const codeRequestSchema = z.object({
  email: emailField,
  attemptId: idField
    .optional()
    .describe('A random id that ties the code to you. Without one, it is tied to your network'),
  id: idField
    .optional()
    .describe('A random id for this request. A repeat leaves its code as it is'),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const emailChangeSchema = codeRequestSchema.omit({ id: true }).extend({
  code: z
    .string(CODE_PROBLEM)
    .overwrite(tidyCode)
    .regex(new RegExp(`^\\d{${SIGN_IN.codeDigits}}$`), CODE_PROBLEM),
});
export type EmailChange = z.infer<typeof emailChangeSchema>;

const borrowed = z.boolean().optional().describe('On someone else’s computer, and so short-lived');

export const codeCheckSchema = emailChangeSchema.extend({
  deviceName: typedText({ max: LIMITS.nameChars }).optional(),
  borrowed,
});
export type CodeCheck = z.infer<typeof codeCheckSchema>;

const sessionSchema = z.object({
  id: idField,
  kind: z.enum(['app', 'browser']),
  deviceName: z.string().nullable(),
  borrowed,
  signedInAt: instantField,
  lastUsedAt: instantField.describe('To within five minutes'),
  current: z.boolean().describe('Whether this is the session that asked'),
});
export type Session = z.infer<typeof sessionSchema>;

export const sessionListSchema = z.object({ items: z.array(sessionSchema), next: z.null() });

export const revocationSchema = z.object({
  tokenHash: z.hash('sha256').describe('The SHA-256 of the session’s token, in hex'),
});
