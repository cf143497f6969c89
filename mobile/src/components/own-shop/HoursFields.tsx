import { typedHoursSchema, WEEKDAYS, type Weekday } from '@mendlane/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { FieldProblem } from '@/components/ui/FieldFrame';
import { copyToOpenDays, HOURS_PRESETS } from '@/lib/hoursEditing';
import type { ShopSectionProps } from '@/lib/shopForm';
import { DayCard } from './DayCard';

const PRESETS = Object.keys(HOURS_PRESETS) as (keyof typeof HOURS_PRESETS)[];

export function HoursFields({ control }: ShopSectionProps) {
  const { t } = useTranslation();
  const { value: hours, onChange } = useController({ control, name: 'hours' }).field;
  // Checked on every change, since an edit to one day can make an overlap on the next.
  const issues = typedHoursSchema.safeParse(hours).error?.issues ?? [];
  const problemOn = (day?: Weekday) => issues.find(({ path }) => path[0] === day)?.message;

  return (
    <>
      <ChipRow>
        {PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={t(`shopForm.hours.presets.${preset}`)}
            onPress={() => onChange(HOURS_PRESETS[preset])}
          />
        ))}
      </ChipRow>
      <FieldProblem problem={problemOn()} />
      {WEEKDAYS.map((day) => (
        <DayCard
          key={day}
          weekday={day}
          spans={hours[day] ?? []}
          problem={problemOn(day)}
          onChange={(spans) => onChange({ ...hours, [day]: spans })}
          onCopy={() => onChange(copyToOpenDays(hours, hours[day] ?? []))}
        />
      ))}
    </>
  );
}
