import {
  deviceSchema,
  recordLinkSchema,
  type Booking,
  type RecordLink,
  type Repair,
} from '@mendlane/domain';
import * as z from 'zod';

export const draftSchema = z.object({
  id: z.string().optional(),
  device: deviceSchema.partial().optional(),
  issue: z.string().optional(),
  photoPaths: z.array(z.string()).optional(),
  preferredSlot: z.string().nullish(),
  link: recordLinkSchema.extend({ reference: z.string(), deviceId: z.string() }).optional(),
  /** The refused booking whose place this one takes. */
  replaces: z.string().optional(),
});
export type BookingDraft = z.infer<typeof draftSchema>;

/** Prefills a booking from a record, keeping what was already typed about that same record. */
export function draftFromRecord(
  { id, reference, deviceId, device, issue }: Repair,
  reason: RecordLink['reason'],
  earlier: BookingDraft,
): BookingDraft {
  return {
    issue,
    ...(earlier.link?.repairId === id && earlier),
    device,
    link: { repairId: id, reason, reference, deviceId },
  };
}

export function draftFromRefused(booking: Booking, records: Repair[]): BookingDraft {
  const { id, device, issue, photoPaths, preferredSlot, follows } = booking;
  const record = records.find((candidate) => candidate.id === follows?.repairId);
  const link = follows && record ? draftFromRecord(record, follows.reason, {}).link : undefined;
  return { device, issue, photoPaths, preferredSlot, link, replaces: id };
}

/** A link holds only while the booking is for the record's own device. */
export const linkOf = ({ link, device }: BookingDraft) =>
  link?.deviceId === device?.id ? link : undefined;
