import * as z from 'zod';

export const aboutSchema = z.object({ supportEmail: z.string(), version: z.string() });
