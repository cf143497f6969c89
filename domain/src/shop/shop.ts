import * as z from 'zod';
import { expectedField } from '../api/expected';
import {
  countryField,
  currencyField,
  deviceKindField,
  idField,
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
import { ratingSchema } from '../discovery/rating';
import { LIMITS } from '../limits';
import { problem } from '../problem';
import { DEVICE_KINDS } from '../records/device-kinds';
import { pageFields, typedPageFields } from './page';
import {
  closureSchema,
  hoursSchema,
  timezoneField,
  typedClosureSchema,
  typedHoursSchema,
} from './schedule';
import { taxSchema, typedTaxSchema } from './tax';

const pinPrecisionField = z.enum(['door', 'postcode', 'town']);
export type PinPrecision = z.infer<typeof pinPrecisionField>;

export const shopSchema = z.object({
  id: idField,
  name: z.string(),
  addressText: z.string(),
  country: z.string(),
  lat: latField,
  lng: lngField,
  pinPrecision: pinPrecisionField.describe('Whether lat and lng are its door, or only a centre'),
  phone: z.string().nullable(),
  hours: hoursSchema,
  closures: z.array(closureSchema),
  timezone: z.string(),
  currency: z.string(),
  deviceKinds: z.array(deviceKindField),
  turnaroundDays: z.int().nullable().describe('The shop’s own figure; 0 is the same day'),
  turnaroundNote: z.string().nullable(),
  collectedCount: z.int(),
  measuredTurnaroundHours: z
    .number()
    .nullable()
    .describe(
      `The median from check-in to ready; null under ${LIMITS.measuredRepairsMin} collected repairs`,
    ),
  warrantyDays: z.int().describe('The default for a repaired device; 0 is none'),
  rating: ratingSchema,
  warrantyMonths: z
    .int()
    .nullish()
    .describe('If set, it is the default, and warrantyDays is near it'),
  tax: taxSchema.nullish(),
  taxNumber: z.string().nullish().describe('For its own staff alone. Receipts bear it'),
  terms: z.string().nullish().describe('For its own staff alone. Claim slips bear them'),
  language: z
    .string()
    .optional()
    .describe('For its own staff alone. That of its papers, and of mail to its walk-ins'),
  ...pageFields,
  approved: z.boolean(),
  suspended: z.boolean().describe('It was approved, and no longer is'),
});
export type Shop = z.infer<typeof shopSchema>;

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
