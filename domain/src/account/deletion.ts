import * as z from 'zod';
import { instantField } from '../api/fields';
import { repairSchema } from '../repairs/repair';

const affectedRepairSchema = repairSchema
  .pick({ id: true, reference: true, status: true, device: true, shop: true })
  .extend({ pickupCode: z.string().nullable() });

/** What deleting an account does to its repairs and its shop. */
export const deletionSchema = z.object({
  cancelled: z.array(affectedRepairSchema).describe('Your repairs that are not yet checked in'),
  atShop: z.array(affectedRepairSchema).describe('Your devices that a shop still has'),
  warranties: z
    .array(affectedRepairSchema.omit({ pickupCode: true }).extend({ warrantyUntil: z.iso.date() }))
    .describe('Your records that are still under warranty'),
  records: z.int().describe('How many closed repairs you have, or your closing shop has'),
  savedDevices: z.int(),
  shop: z
    .object({
      name: z.string(),
      outcome: z.enum(['stays', 'passes', 'closes']).describe('It stays if you are not its owner'),
      heirName: z.string().nullable().describe('Whom it passes to'),
      requests: z.int().describe('How many requests and bookings its closing ends'),
      devices: z.int().describe('How many customers’ devices it has as it closes'),
      invites: z.int().describe('How many open invites its closing withdraws'),
      givesOwnPhone: z.boolean().describe('It passes on with a number that is or was yours'),
    })
    .nullable(),
  eraseFrom: instantField.describe('When erasure runs, unless a device is still at a shop'),
  eraseBy: instantField.describe('When it runs at the latest'),
  version: z.string().describe('Changes with any of the consequences'),
});
export type Deletion = z.infer<typeof deletionSchema>;

export const deletionQuerySchema = z.object({
  version: z
    .string()
    .max(64)
    .optional()
    .describe('Refuses unless the consequences are still these'),
});
