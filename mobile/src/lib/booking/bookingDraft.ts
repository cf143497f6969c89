import {
  deviceSchema,
  recordLinkSchema,
  serviceField,
  type Booking,
  type RecordLink,
  type Repair,
} from '@mendlane/domain';
import * as z from 'zod';
import { tolerant } from '@/lib/tolerant';

const formSchema = z.object({
  id: z.string().optional(),
  device: tolerant(deviceSchema.partial()).optional(),
  /** What was typed as a different device, while a saved one is chosen. */
  typedDevice: tolerant(deviceSchema.partial()).optional(),
  issue: z.string().optional(),
  /** The faults that were chosen. The first is the booking's service. */
  services: z.array(tolerant(serviceField)).optional(),
  /** The key of the need that last filled it in. */
  need: z.string().optional(),
  photoPaths: z.array(z.string()).optional(),
  preferredSlot: z.string().nullish(),
  reachPhone: z.string().nullish(),
  link: recordLinkSchema.extend({ reference: z.string(), deviceId: z.string() }).optional(),
  /** The record and reason that it was begun from, even if the link has been removed. */
  origin: z.string().optional(),
  /** The unsent booking whose place this one takes. */
  replaces: z.string().optional(),
});

export const bookingDraftSchema = formSchema.extend({
  /** Unfinished drafts that made way for this one, latest first. */
  setAside: z.array(formSchema).optional(),
});
export type BookingDraft = z.infer<typeof bookingDraftSchema>;

export const servicesOf = ({ service }: Pick<Booking, 'service'>) =>
  service ? [service] : undefined;

const originOf = ({ replaces, origin, link }: BookingDraft) =>
  replaces ?? origin ?? (link && `${link.reason} ${link.repairId}`);

/** Goes back to the draft with the same origin as `fresh`, or begins it. The others wait. */
function resume(fresh: BookingDraft, { setAside = [], ...typed }: BookingDraft): BookingDraft {
  const origin = originOf(fresh);
  const begun = [typed, ...setAside].filter(originOf);
  return {
    ...(begun.find((draft) => originOf(draft) === origin) ?? fresh),
    origin,
    setAside: begun.filter((draft) => originOf(draft) !== origin),
  };
}

/** Prefills a booking from a record. A claim and a second booking each keep what was typed. */
export function draftFromRecord(
  record: Repair,
  reason: RecordLink['reason'],
  earlier: BookingDraft,
): BookingDraft {
  const { id, reference, deviceId, device, issue } = record;
  const link = { repairId: id, reason, reference, deviceId };
  return {
    ...resume({ issue, services: servicesOf(record), link }, earlier),
    device: { ...device, id: deviceId },
    link,
  };
}

export function draftFromUnsent(
  booking: Booking,
  records: Repair[],
  earlier: BookingDraft,
): BookingDraft {
  const { id, device, issue, photoPaths, preferredSlot, reachPhone, follows } = booking;
  const record = records.find((candidate) => candidate.id === follows?.repairId);
  const link = follows && record ? draftFromRecord(record, follows.reason, {}).link : undefined;
  const services = servicesOf(booking);
  return resume(
    { device, issue, services, photoPaths, preferredSlot, reachPhone, link, replaces: id },
    earlier,
  );
}

/** Takes a request to another shop. What was being typed about something else waits its turn. */
export function draftForAnotherShop(
  { device, issue, services, photoPaths, reachPhone, replaces }: BookingDraft,
  { setAside = [], ...typed }: BookingDraft,
): BookingDraft {
  const others = [typed, ...setAside].filter((other) => other.issue && other.issue !== issue);
  return { device, issue, services, photoPaths, reachPhone, replaces, setAside: others };
}

export function draftAfter({ setAside: [next, ...setAside] = [] }: BookingDraft): BookingDraft {
  return next ? { ...next, setAside } : {};
}

/** A half-made edit of a booking is of no use once another version has taken its place. */
export const withoutEditOf = (replaces: string, draft: BookingDraft): BookingDraft =>
  draftAfter(resume({ replaces }, draft));

/** A link holds only while the booking is for the record's own device. */
export const linkOf = ({ link, device }: BookingDraft) =>
  link?.deviceId === device?.id ? link : undefined;
