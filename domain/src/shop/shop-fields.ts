import * as z from 'zod';
import { expectedField } from '../api/expected';
import {
  countryField,
  currencyField,
  deviceKindField,
  latField,
  lngField,
  localeField,
  optionalText,
  phoneField,
  requiredLine,
  wholeNumber,
  wholePosition,
} from '../api/fields';
import { warrantyDaysField, warrantyMonthsField } from '../bench/work';
import { LIMITS } from '../limits';
import { problem } from '../problem';
import { DEVICE_KINDS } from '../records/device-kinds';
import { typedPageFields } from './page';
import { shopSchema } from './shop';
import { typedTaxSchema } from './tax';
import { timezoneField, typedClosureSchema, typedHoursSchema } from './typed-schedule';

const TURNAROUND_PROBLEM = problem('turnaround_range', { count: LIMITS.turnaroundDays });

/** What an owner can set. Forms pick their fields from here. */
export const shopFieldsSchema = z.object({
  name: requiredLine(LIMITS.nameChars, 'shop_name_needed'),
  addressText: requiredLine(LIMITS.addressChars, 'address_needed'),
  country: countryField,
  hours: typedHoursSchema,
  deviceKinds: z
    .array(deviceKindField)
    .min(1, problem('kinds_needed'))
    .overwrite((kinds) => DEVICE_KINDS.filter((kind) => kinds.includes(kind))),
  lat: latField.optional(),
  lng: lngField.optional(),
  timezone: timezoneField.optional(),
  currency: currencyField.optional(),
  phone: phoneField,
  closures: z
    .array(typedClosureSchema)
    .max(LIMITS.closures, problem('closure_limit', { count: LIMITS.closures }))
    .optional(),
  turnaroundDays: wholeNumber(0, LIMITS.turnaroundDays, TURNAROUND_PROBLEM).nullish(),
  warrantyDays: warrantyDaysField.optional(),
  warrantyMonths: warrantyMonthsField.nullish(),
  tax: typedTaxSchema.nullish(),
  taxNumber: optionalText({ max: LIMITS.taxNumberChars }),
  turnaroundNote: optionalText({ max: LIMITS.noteChars, multiline: true }),
  terms: optionalText({ max: LIMITS.termsChars, multiline: true }),
  language: localeField.optional(),
  ...typedPageFields,
});

export const newShopSchema = shopFieldsSchema.check(wholePosition);
export type NewShop = z.infer<typeof newShopSchema>;

export const shopChangeSchema = shopFieldsSchema
  .partial()
  .extend({ expected: expectedField(shopSchema, shopFieldsSchema.shape) })
  .check(wholePosition);
export type ShopChange = z.infer<typeof shopChangeSchema>;
