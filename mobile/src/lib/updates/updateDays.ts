import type { Update } from '@mendlane/domain';
import { addDaysToDate, dateInZone, DAY_MS, zoneOffset } from '@mendlane/domain';
import { t } from 'i18next';
import { formatDate } from '@/lib/dates';
import { groupByTitle, type Group } from '@/lib/groups';
import { region } from '@/platform/region';

const DAY_ZERO = '1970-01-01';

const dayNumber = ({ at }: Update) => Math.floor((at + zoneOffset(at, region.timezone)) / DAY_MS);

export function groupByDay(updates: Update[], now: Date): Group<Update>[] {
  const today = dateInZone(now, region.timezone);
  const nameOf = (date: string) => {
    if (date === today) return t('updates.today');
    if (date === addDaysToDate(today, -1)) return t('updates.yesterday');
    return formatDate(date, date.startsWith(today.slice(0, 4)) ? 'longDate' : 'date');
  };
  return groupByTitle(
    updates,
    (update) => nameOf(addDaysToDate(DAY_ZERO, dayNumber(update))),
    dayNumber,
  );
}
