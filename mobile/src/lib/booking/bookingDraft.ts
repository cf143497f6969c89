import {
  deviceSchema,
  recordLinkSchema,
  type Booking,
  type RecordLink,
  type Repair,
} from '@mendlane/domain';
import * as z from 'zod';
import { tolerant } from '@/lib/tolerant';

const formSchema = z.object({
  id: z.string().optional(),
  device: tolerant(deviceSchema.partial()).optional(),
  issue: z.string().optional(),
  photoPaths: z.array(z.string()).optional(),
  preferredSlot: z.string().nullish(),
  link: recordLinkSchema.extend({ reference: z.string(), deviceId: z.string() }).optional(),
  /** The refused booking whose place this one takes. */
  replaces: z.string().optional(),
});

export const draftSchema = formSchema.extend({
  /** Unfinished drafts that made way for this one, latest first. */
  setAside: z.array(formSchema).optional(),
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

/** Takes a request to another shop. What was being typed about something else waits its turn. */
export function draftForAnotherShop(
  { device, issue, photoPaths, replaces }: BookingDraft,
  { setAside = [], ...typed }: BookingDraft,
): BookingDraft {
  const others = [typed, ...setAside].filter((other) => other.issue && other.issue !== issue);
  return { device, issue, photoPaths, replaces, setAside: others };
}

export function draftAfter({ setAside: [next, ...setAside] = [] }: BookingDraft): BookingDraft {
  return next ? { ...next, setAside } : {};
}

/** A link holds only while the booking is for the record's own device. */
export const linkOf = ({ link, device }: BookingDraft) =>
  link?.deviceId === device?.id ? link : undefined;
