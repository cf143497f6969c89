import * as z from 'zod';
import { SIGN_IN } from '../limits';
import { emailField } from './fields';
import { userSchema } from './user';

const CODE_PROBLEM = `Enter the ${SIGN_IN.codeDigits} digits from the e-mail.`;

export const codeRequestSchema = z.object({ email: emailField });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeCheckSchema = z.object({
  email: emailField,
  code: z
    .string(CODE_PROBLEM)
    .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${SIGN_IN.codeDigits}}$`), CODE_PROBLEM),
});
export type CodeCheck = z.infer<typeof codeCheckSchema>;

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;
