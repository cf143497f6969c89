import * as z from 'zod';

export const aboutSchema = z.object({
  supportEmail: z.string(),
  version: z.string(),
  oldestAppVersion: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/)
    .describe('An older app asks to be updated'),
  appStoreId: z.string().nullable().describe('The iOS app’s number in the App Store'),
});
