import * as z from 'zod';
import { deviceKindField, idField, latField, lngField } from '../api/fields';
import { ratingSchema } from '../discovery/rating';
import { LIMITS } from '../limits';
import { closureSchema, hoursSchema } from './schedule';
import { taxSchema } from './tax';

const pinPrecisionField = z.enum(['door', 'postcode', 'town']);
export type PinPrecision = z.infer<typeof pinPrecisionField>;

/** Every answer has them. A shop that the 0.1.0 app saved does not. */
const pageFields = z
  .object({
    about: z.string().nullable(),
    website: z.string().nullable(),
    logoPath: z.string().nullable(),
    photoPaths: z.array(z.string()),
  })
  .partial().shape;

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
