import { dateInZone, type Repair } from '@mendlane/domain';
import { t } from 'i18next';
import { dayInSentence } from '@/lib/relativeTime';

/** A day of the shop's calendar, as "today" or "Tue". */
export const shopDayInSentence = (date: string, shop: Repair['shop'], now: Date) =>
  dayInSentence(new Date(date), new Date(dateInZone(now, shop.timezone)), 'UTC');

/** "Ready by Tue", for as long as the device is not ready. */
export function describeReadyBy({ readyBy, status, shop }: Repair, now: Date): string | null {
  if (readyBy === null || status === 'ready') return null;
  const today = dateInZone(now, shop.timezone);
  const day = shopDayInSentence(readyBy, shop, now);
  return t(readyBy < today ? 'plans.readyBy.wasDue' : 'plans.readyBy.brief', day);
}
