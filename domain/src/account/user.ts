import * as z from 'zod';
import { expectedField } from '../api/expected';
import {
  countryField,
  idField,
  instantField,
  localeField,
  phoneField,
  requiredLine,
  roleField,
} from '../api/fields';
import { LIMITS } from '../limits';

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

const changeable = {
  role: roleField.optional(),
  name: requiredLine(LIMITS.nameChars, 'name_needed').optional(),
  phone: phoneField,
  notifyEnabled: z.boolean().optional(),
  notifyLevel,
  locale: localeField.nullish(),
};

export const userChangeSchema = z.object({
  ...changeable,
  country: countryField.optional().describe('Places a phone number that has no country code'),
  expected: expectedField(userSchema, changeable),
});
export type UserChange = z.infer<typeof userChangeSchema>;
