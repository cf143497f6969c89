import * as z from 'zod';
import { LIMITS } from '../limits';
import { typedDeviceSchema } from './device';
import { idField, instantField, typedText } from './fields';
import { photoPathsField } from './photo';
import { recordLinkSchema } from './record';

export const bookingSchema = z.object({
  id: idField,
  shopId: idField,
  device: typedDeviceSchema,
  issue: typedText({
    min: LIMITS.issueMinChars,
    max: LIMITS.issueChars,
    tooShort: `Describe the problem in at least ${LIMITS.issueMinChars} characters.`,
    multiline: true,
  }),
  follows: recordLinkSchema.nullish(),
  photoPaths: photoPathsField.optional(),
  preferredSlot: instantField.nullish(),
});
export type Booking = z.infer<typeof bookingSchema>;
