import { dateInZone, spansOn, weekdayOf, WEEKDAYS, type Schedule } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { IconLine } from '@/components/ui/IconLine';
import { formatSpans } from '@/lib/discovery/shopFacts';
import { differsFromOwnTime } from '@/lib/shopTime';

export function WeekHours({ shop, now }: { shop: Schedule; now: Date }) {
  const { t } = useTranslation();
  const today = dateInZone(now, shop.timezone);
  return (
    <Card className="gap-2.5">
      {WEEKDAYS.map((day) => {
        const weekday = t(`time.weekdays.${day}`);
        return day === weekdayOf(today) ? (
          <DetailRow
            key={day}
            marked
            label={t('shop.todayIs', { weekday })}
            value={formatSpans(spansOn(shop, today))}
          />
        ) : (
          <DetailRow key={day} label={weekday} value={formatSpans(shop.hours[day])} />
        );
      })}
      {differsFromOwnTime(now, shop.timezone) && (
        <IconLine icon="globe-outline" text={t('slots.shopTime')} />
      )}
    </Card>
  );
}
