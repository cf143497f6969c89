import * as z from 'zod';
import { amountField, currencyField, idField, instantField, typedText } from '../api/fields';
import { LIMITS } from '../limits';
import { problem } from '../problem';
import { typedDeviceSchema } from '../records/device';
import { recordLinkSchema } from '../records/record';
import { photoPathsField } from '../repairs/photo';
import { reachPhoneField } from '../repairs/reach-phone';
import { serviceField } from '../repairs/services';

export const bookingSchema = z.object({
  id: idField,
  shopId: idField,
  device: typedDeviceSchema,
  issue: typedText({
    min: LIMITS.issueMinChars,
    max: LIMITS.issueChars,
    tooShort: problem('issue_too_short', { count: LIMITS.issueMinChars }),
    multiline: true,
  }),
  service: serviceField.nullish(),
  shownPrice: z
    .object({ fromMinor: amountField, currency: currencyField })
    .nullish()
    .describe(
      'What the customer saw, or null for no price. It is kept only if the shop listed it for this device and service. Left out, today’s price is kept',
    ),
  follows: recordLinkSchema.nullish(),
  photoPaths: photoPathsField.optional(),
  preferredSlot: instantField.nullish(),
  reachPhone: reachPhoneField,
  saveDevice: z
    .enum(['always', 'if_new', 'never'])
    .optional()
    .describe('Whether it is also put among the saved devices. Left out, always'),
  unlessBooked: z.boolean().optional().describe('Refuse it if the device has an open repair'),
});
export type Booking = z.infer<typeof bookingSchema>;
