import { dateInZone, type Repair } from '@mendlane/domain';
import { t } from 'i18next';
import { formatDay } from '@/lib/relativeTime';

/** "Ready by Tue", for as long as the device is not ready. */
export function describeReadyBy({ readyBy, status, shop }: Repair, now: Date): string | null {
  if (readyBy === null || status === 'ready') return null;
  const today = dateInZone(now, shop.timezone);
  const day = formatDay(new Date(readyBy), new Date(today), 'UTC');
  return t(readyBy < today ? 'plans.readyBy.wasDue' : 'plans.readyBy.brief', { day });
}
