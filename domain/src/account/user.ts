import * as z from 'zod';
import { idField, instantField, roleField } from '../api/fields';

export const SHOP_ROLES = ['owner', 'tech'] as const;
export type ShopRole = (typeof SHOP_ROLES)[number];

export const NOTIFY_LEVELS = ['all', 'needed'] as const;
const notifyLevel = z
  .enum(NOTIFY_LEVELS)
  .optional()
  .describe('While notifyEnabled: every update, or only those that need the reader');

export const userSchema = z.object({
  id: idField,
  role: roleField.nullable(),
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  notifyEnabled: z.boolean(),
  notifyLevel,
  locale: z.string().nullish().describe('A BCP 47 tag, which decides the language of their mail'),
  suspensionReason: z.string().nullish().describe('Why the admin has stopped them from booking'),
  shopId: idField.nullable(),
  shopRole: z.enum(SHOP_ROLES).nullable(),
  createdAt: instantField,
});
export type User = z.infer<typeof userSchema>;

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;
