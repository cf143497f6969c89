import { addDaysToDate, dateInZone, DAY_MS } from '../time/zones';

/** The last day of a warranty, which runs from collection by the shop's calendar. */
export const warrantyEnd = (collectedAt: Date, days: number | null, zone: string): string | null =>
  days ? addDaysToDate(dateInZone(collectedAt, zone), days) : null;

interface Warranted {
  warrantyUntil: string | null;
  shop: { timezone: string };
}

/** 0 on its last day; null when there is no warranty or it has ended. */
export function warrantyDaysLeft({ warrantyUntil, shop }: Warranted, now: Date): number | null {
  if (warrantyUntil === null) return null;
  const days = (Date.parse(warrantyUntil) - Date.parse(dateInZone(now, shop.timezone))) / DAY_MS;
  return days < 0 ? null : days;
}
