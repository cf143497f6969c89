import * as z from 'zod';
import { phoneField } from '../api/fields';
import type { Repair } from './repair';

export const reachPhoneField = phoneField.describe(
  'Another number to call about this repair. With no country code, it is in the shop’s country',
);

export const reachPhoneSchema = z.object({ reachPhone: reachPhoneField }).required();
export type ReachPhone = z.infer<typeof reachPhoneSchema>;

/** The customer's own phone may be the one on the bench. */
export const phoneToCall = ({ reachPhone, customer }: Repair): string | null =>
  reachPhone ?? customer.phone;
