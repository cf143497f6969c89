import { findOverlaps, WEEKDAYS, type Weekday } from '@mendlane/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { formatClock } from '@/lib/dates';
import { copyToOpenDays, HOURS_PRESETS, wholeWeek } from '@/lib/shop/hoursEditing';
import type { ShopSectionProps } from '@/lib/shop/shopForm';
import { DayCard } from './DayCard';

const PRESETS = Object.keys(HOURS_PRESETS) as (keyof typeof HOURS_PRESETS)[];

export function HoursFields({ control }: ShopSectionProps) {
  const { t } = useTranslation();
  const { value: hours, onChange } = useController({ control, name: 'hours' }).field;
  // Checked on every change, since an edit to one day can make an overlap on the next.
  const overlaps = findOverlaps(wholeWeek(hours));

  function overlapOn(weekday: Weekday) {
    const overlap = overlaps.find(({ day }) => day === weekday);
    if (!overlap) return undefined;
    return t(
      overlap.earlierDay === weekday ? 'shopForm.hours.overlap' : 'shopForm.hours.nightOverlap',
      {
        span: overlap.span.map(formatClock).join(' – '),
        earlier: overlap.earlier.map(formatClock).join(' – '),
        day: t(`time.weekdays.${overlap.earlierDay}`),
      },
    );
  }

  return (
    <>
      <ChipWrap>
        {PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={t(`shopForm.hours.presets.${preset}`)}
            onPress={() => onChange(HOURS_PRESETS[preset])}
          />
        ))}
      </ChipWrap>
      {WEEKDAYS.map((day) => (
        <DayCard
          key={day}
          weekday={day}
          spans={hours[day] ?? []}
          problem={overlapOn(day)}
          onChange={(spans) => onChange({ ...hours, [day]: spans })}
          onCopy={() => onChange(copyToOpenDays(hours, hours[day] ?? []))}
        />
      ))}
    </>
  );
}
