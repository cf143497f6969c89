import {
  addDaysToDate,
  dateInZone,
  DAY_MS,
  spansOn,
  weekdayOf,
  WEEKDAYS,
  type Schedule,
} from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { IconLine } from '@/components/ui/IconLine';
import { formatDate, formatInstant } from '@/lib/dates';
import { formatSpans } from '@/lib/discovery/shopFacts';
import { differsFromOwnTime, zoneName } from '@/lib/shopTime';

function DayHours({ shop, date, isToday }: { shop: Schedule; date: string; isToday: boolean }) {
  const { t } = useTranslation();
  const spans = spansOn(shop, date);
  const isCalledOff = spans.length < shop.hours[weekdayOf(date)].length;
  const reason = shop.closures.find(({ from, to }) => from <= date && date <= to)?.reason;
  const weekday = t(`time.weekdays.${weekdayOf(date)}`);
  return (
    <DetailRow
      marked={isToday}
      label={isToday ? t('shop.todayIs', { weekday }) : formatDate(date, 'weekdayDate')}
      value={isCalledOff && reason ? t('shop.closedFor', { reason }) : formatSpans(spans)}
      valueColor={isCalledOff ? 'rose-text' : undefined}
    />
  );
}

/** The coming seven days by the shop's calendar, with its closures applied. */
export function WeekHours({ shop, now }: { shop: Schedule; now: Date }) {
  const { t } = useTranslation();
  const { timezone } = shop;
  const today = dateInZone(now, timezone);
  // Clocks that agree today may part during the week.
  const weekEnd = new Date(now.getTime() + WEEKDAYS.length * DAY_MS);
  return (
    <Card className="gap-2.5">
      {WEEKDAYS.map((_, days) => addDaysToDate(today, days)).map((date) => (
        <DayHours key={date} shop={shop} date={date} isToday={date === today} />
      ))}
      {[now, weekEnd].some((instant) => differsFromOwnTime(instant, timezone)) && (
        <IconLine
          icon="globe-outline"
          text={t('shop.zone', {
            zone: zoneName(timezone),
            time: formatInstant(now, 'time', timezone),
          })}
        />
      )}
    </Card>
  );
}
