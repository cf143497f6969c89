import * as z from 'zod';
import {
  countryField,
  idField,
  instantField,
  phoneField,
  requiredLine,
  roleField,
} from '../api/fields';
import { LIMITS } from '../limits';

export const SHOP_ROLES = ['owner', 'tech'] as const;
export type ShopRole = (typeof SHOP_ROLES)[number];

export const userSchema = z.object({
  id: idField,
  role: roleField.nullable(),
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  notifyEnabled: z.boolean(),
  shopId: idField.nullable(),
  shopRole: z.enum(SHOP_ROLES).nullable(),
  createdAt: instantField,
});
export type User = z.infer<typeof userSchema>;

export const userChangeSchema = z.object({
  role: roleField.optional(),
  name: requiredLine(LIMITS.nameChars, 'name_needed').optional(),
  phone: phoneField,
  country: countryField.optional().describe('Places a phone number that has no country code'),
  notifyEnabled: z.boolean().optional(),
});
export type UserChange = z.infer<typeof userChangeSchema>;
