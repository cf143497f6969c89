import { dateInZone, type Repair } from '@mendlane/domain';
import { t } from 'i18next';
import { shopDayInSentence } from './readyBy';

/** "Parts due Tue", for as long as the repair waits for them. */
export function describeParts({ partsDue, shop }: Repair, now: Date) {
  if (!partsDue) return null;
  const state = partsDue < dateInZone(now, shop.timezone) ? 'late' : 'due';
  const brief = t(`parts.${state}`, shopDayInSentence(partsDue, shop, now));
  return { date: partsDue, state, brief } as const;
}
