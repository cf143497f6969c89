import { LIMITS } from '../limits';
import { addDaysToDate, instantInZone } from '../time/zones';
import { warrantyDaysLeft } from './warranty';

const MORNING_MINUTES = 9 * 60;

export const warrantyReminderAt = (warrantyUntil: string, zone: string): Date =>
  instantInZone(addDaysToDate(warrantyUntil, -LIMITS.warrantyReminderDays), MORNING_MINUTES, zone);

type Collected = Parameters<typeof warrantyDaysLeft>[0] & { closedAt: Date | string | null };

/** In its last week. One that was never longer is left out: its end was just told at collection. */
export function isWarrantyEnding(record: Collected, now: Date): boolean {
  const inLastWeek = (at: Date) =>
    (warrantyDaysLeft(record, at) ?? Infinity) <= LIMITS.warrantyReminderDays;
  return inLastWeek(now) && !inLastWeek(new Date(record.closedAt ?? now));
}
