import * as z from 'zod';
import { expectedField } from '../api/expected';
import { dateField, idField, optionalText } from '../api/fields';
import { LIMITS } from '../limits';
import { problem } from '../problem';
import { photoPathsField } from '../repairs/photo';
import { serviceField } from '../repairs/services';
import { DAY_MS } from '../time/zones';

/** A repair made elsewhere, as the device's owner tells it. No shop stands behind it. */
export const addedRepairSchema = z.object({
  id: idField,
  deviceId: idField,
  date: dateField,
  services: z.array(serviceField),
  shopName: z.string().nullable(),
  summary: z.string().nullable(),
  photoPaths: z.array(z.string()).describe('Its receipt, which a buyer is not shown'),
});
export type AddedRepair = z.infer<typeof addedRepairSchema>;

export const addedRepairDetailsSchema = z.object({
  date: z.iso.date(problem('repair_date_range')),
  services: z
    .array(serviceField)
    .min(1, problem('repair_services_needed'))
    .overwrite((services) => [...new Set(services)]),
  shopName: optionalText({ max: LIMITS.nameChars }),
  summary: optionalText({ max: LIMITS.noteChars, multiline: true }),
  photoPaths: photoPathsField.optional(),
});
export type AddedRepairDetails = z.infer<typeof addedRepairDetailsSchema>;

export const newAddedRepairSchema = addedRepairDetailsSchema.extend({ deviceId: idField });
export type NewAddedRepair = z.infer<typeof newAddedRepairSchema>;

export const addedRepairChangeSchema = addedRepairDetailsSchema
  .partial()
  .extend({ expected: expectedField(addedRepairSchema, addedRepairDetailsSchema.shape) });
export type AddedRepairChange = z.infer<typeof addedRepairChangeSchema>;

export const EARLIEST_REPAIR_DATE = '1970-01-01';

/** A day ahead of UTC is allowed, since it may be that day where the owner is. */
export const isPastRepairDate = (date: string, now: Date): boolean =>
  date >= EARLIEST_REPAIR_DATE && Date.parse(date) <= now.getTime() + DAY_MS;
