import * as z from 'zod';
import { SIGN_IN } from '../limits';
import { emailField } from './fields';
import { userSchema } from './user';

const CODE_PROBLEM = `Enter the ${SIGN_IN.codeDigits} digits from the e-mail.`;

/** A code without the spacing or wide digits that it was typed or pasted with. */
export const tidyCode = (code: string): string => code.normalize('NFKC').replace(/[\s-]/g, '');

export const codeRequestSchema = z.object({ email: emailField });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeCheckSchema = z.object({
  email: emailField,
  code: z
    .string(CODE_PROBLEM)
    .overwrite(tidyCode)
    .regex(new RegExp(`^\\d{${SIGN_IN.codeDigits}}$`), CODE_PROBLEM),
});
export type CodeCheck = z.infer<typeof codeCheckSchema>;

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;
