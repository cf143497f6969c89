import { nearestDays, tidyNumber } from '@mendlane/domain';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { NumberField } from '@/components/ui/NumberField';
import { TextLink } from '@/components/ui/TextLink';

type Unit = 'days' | 'months';

const USUAL: [count: number, unit: Unit][] = [
  [0, 'days'],
  [30, 'days'],
  [90, 'days'],
  [6, 'months'],
  [12, 'months'],
];

function readCount(text: string): number {
  const digits = tidyNumber(text);
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** The form's field for each unit. That of the months is null while the warranty is in days. */
interface Props<Values extends FieldValues, Output> extends Record<Unit, FieldPath<Values>> {
  control: Control<Values, unknown, Output>;
}

export function WarrantyField<Values extends FieldValues, Output>({
  control,
  ...names
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const days = useController({ control, name: names.days });
  const months = useController({ control, name: names.months });
  const unit: Unit = typeof months.field.value === 'number' ? 'months' : 'days';
  const otherUnit = unit === 'days' ? 'months' : 'days';
  const { field, fieldState } = unit === 'days' ? days : months;
  const count = typeof field.value === 'number' ? field.value : 0;
  const set = (length: number, inUnit: Unit) => {
    months.field.onChange(inUnit === 'months' ? length : null);
    days.field.onChange(inUnit === 'months' ? nearestDays(length) : length);
  };

  return (
    <View className="gap-1">
      <NumberField
        label={t(`work.warranty.label.${unit}`)}
        aside={t('work.warranty.starts')}
        icon="shield-checkmark-outline"
        inputMode="numeric"
        problem={fieldState.error?.message}
        value={count}
        read={readCount}
        write={String}
        onChange={(length) => set(length, unit)}
        trailing={
          <View className="max-w-[55%] pr-3.5">
            <TextLink
              label={t(`work.warranty.use.${otherUnit}`)}
              onPress={() => set(count, otherUnit)}
            />
          </View>
        }
      />
      <ChipWrap>
        {USUAL.map(([length, inUnit]) => (
          <Chip
            key={length}
            label={t(`work.warranty.${inUnit}`, { count: length })}
            selected={(inUnit === unit || length === 0) && length === count}
            onPress={() => set(length, inUnit)}
          />
        ))}
      </ChipWrap>
    </View>
  );
}
