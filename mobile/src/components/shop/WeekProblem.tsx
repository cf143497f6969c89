import { typedHoursSchema, WEEKDAYS } from '@mendlane/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldProblem } from '@/components/ui/FieldFrame';
import type { ShopSectionProps } from '@/lib/shop/shopForm';

/** Beside the button that it holds up, since the day at fault may be scrolled out of sight. */
export function WeekProblem({ control }: ShopSectionProps) {
  const { t } = useTranslation();
  const issue = typedHoursSchema.safeParse(useWatch({ control, name: 'hours' })).error?.issues[0];
  const day = WEEKDAYS.find((weekday) => weekday === issue?.path[0]);
  return (
    <FieldProblem
      problem={day ? t('shopForm.hours.check', { day: t(`time.weekdays.${day}`) }) : issue?.message}
    />
  );
}
