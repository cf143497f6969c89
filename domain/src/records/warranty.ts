import { addDaysToDate, addMonthsToDate, dateInZone, DAY_MS, wallClock } from '../time/zones';

/** A shop's default or a repair's own. Months count where there are any. */
export interface WarrantyLength {
  warrantyDays?: number | null;
  warrantyMonths?: number | null;
}

export const nearestDays = (months: number): number => Math.floor((months * 365) / 12);

/** The last day of a warranty, which runs from collection by the shop's calendar. */
export function warrantyEnd(
  collectedAt: Date,
  { warrantyDays, warrantyMonths }: WarrantyLength,
  zone: string,
): string | null {
  const collectedOn = dateInZone(collectedAt, zone);
  if (warrantyMonths) return addMonthsToDate(collectedOn, warrantyMonths);
  return warrantyDays ? addDaysToDate(collectedOn, warrantyDays) : null;
}

interface Warranted {
  warrantyUntil: string | null;
  shop: { timezone: string };
}

/** 0 on its last day; null when there is no warranty or it has ended. */
export function warrantyDaysLeft({ warrantyUntil, shop }: Warranted, now: Date): number | null {
  if (warrantyUntil === null) return null;
  const today = Math.floor(wallClock(now, shop.timezone).getTime() / DAY_MS);
  const days = Date.parse(warrantyUntil) / DAY_MS - today;
  return days < 0 ? null : days;
}
