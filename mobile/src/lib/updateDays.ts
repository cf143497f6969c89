import { addDaysToDate, dateInZone } from '@mendlane/domain';
import { t } from 'i18next';
import { region } from '@/platform/region';
import { formatDate } from './dates';
import { groupByTitle, type Group } from './groups';
import type { Update } from './updates';

export function groupByDay(updates: Update[], now: Date): Group<Update>[] {
  const today = dateInZone(now, region.timezone);
  const nameOf = (date: string) => {
    if (date === today) return t('updates.today');
    if (date === addDaysToDate(today, -1)) return t('updates.yesterday');
    return formatDate(date, date.startsWith(today.slice(0, 4)) ? 'longDate' : 'date');
  };
  // Naming a day is slow, so it is done once a group.
  return groupByTitle(updates, ({ at }) => dateInZone(new Date(at), region.timezone)).map(
    ({ title, items }) => ({ title: title && nameOf(title), items }),
  );
}
