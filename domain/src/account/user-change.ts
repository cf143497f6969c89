import * as z from 'zod';
import { expectedField } from '../api/expected';
import { countryField, localeField, phoneField, requiredLine, roleField } from '../api/fields';
import { LIMITS } from '../limits';
import { userSchema } from './user';

const changeable = {
  role: roleField.optional(),
  name: requiredLine(LIMITS.nameChars, 'name_needed').optional(),
  phone: phoneField,
  notifyEnabled: z.boolean().optional(),
  notifyLevel: userSchema.shape.notifyLevel,
  locale: localeField.nullish(),
};

export const userChangeSchema = z.object({
  ...changeable,
  country: countryField.optional().describe('Places a phone number that has no country code'),
  expected: expectedField(userSchema, changeable),
});
export type UserChange = z.infer<typeof userChangeSchema>;
