import { isEqual } from 'date-fns/isEqual';
import { LIMITS } from '../limits';
import type { Schedule } from '../shop/hours';
import { bookingHorizon, openRanges } from '../shop/open-ranges';
import { addDaysToDate, dateInZone, DAY_MS, MINUTE_MS } from '../time/zones';

export const SLOT_MS = LIMITS.slotMinutes * MINUTE_MS;

/** Drop-off times after `now`, in order. */
export function listSlots(
  schedule: Schedule,
  now: Date,
  until = bookingHorizon(schedule, now),
): Date[] {
  const starts = new Set<number>();
  for (const { opens, closes } of openRanges(schedule, now, until)) {
    for (let start = opens.getTime(); start + SLOT_MS <= closes.getTime(); start += SLOT_MS) {
      if (start > now.getTime() && start <= until.getTime()) starts.add(start);
    }
  }
  return [...starts].sort((a, b) => a - b).map((start) => new Date(start));
}

/** Mostly within a day, which spares listing the weeks after it. */
export const nextSlot = (schedule: Schedule, now: Date): Date | undefined =>
  listSlots(schedule, now, new Date(now.getTime() + DAY_MS))[0] ?? listSlots(schedule, now)[0];

/** Judged by the function that offers slots, so the two cannot disagree. */
export const isOfferedSlot = (schedule: Schedule, slot: Date, now: Date): boolean =>
  listSlots(schedule, now).some((offered) => isEqual(offered, slot));

export interface SlotDay {
  date: string;
  slots: Date[];
}

/** Each of the shop's dates from today to the booking horizon, closed ones included. */
export function slotDays(schedule: Schedule, now: Date): SlotDay[] {
  const { timezone } = schedule;
  const lastDate = dateInZone(bookingHorizon(schedule, now), timezone);
  const days = new Map<string, Date[]>();
  for (let date = dateInZone(now, timezone); date <= lastDate; date = addDaysToDate(date, 1)) {
    days.set(date, []);
  }
  for (const slot of listSlots(schedule, now)) days.get(dateInZone(slot, timezone))?.push(slot);
  return [...days].map(([date, slots]) => ({ date, slots }));
}
