import { tidyNumber } from '@mendlane/domain';
import { useState } from 'react';
import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';

const USUAL_DAYS = [0, 30, 90, 180, 365];

function readDays(text: string): number {
  const digits = tidyNumber(text);
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export function WarrantyDaysField<Values extends FieldValues, Output>(
  props: UseControllerProps<Values, FieldPath<Values>, Output>,
) {
  const { t } = useTranslation();
  const { field, fieldState } = useController(props);
  // NaN while what is typed is no whole number.
  const days = typeof field.value === 'number' ? field.value : 0;
  const [text, setText] = useState(Number.isNaN(days) ? '' : String(days));
  // The form can be set from outside, as by a draft.
  const shown = Number.isNaN(days) || readDays(text) === days ? text : String(days);
  const change = (typed: string) => {
    setText(typed);
    field.onChange(readDays(typed));
  };
  return (
    <View className="gap-1">
      <Field
        label={t('work.warranty.label')}
        aside={t('work.warranty.starts')}
        icon="shield-checkmark-outline"
        inputMode="numeric"
        problem={fieldState.error?.message}
        value={shown}
        onChangeText={change}
      />
      <ChipRow>
        {USUAL_DAYS.map((count) => (
          <Chip
            key={count}
            label={t('work.warranty.days', { count })}
            selected={count === days}
            onPress={() => change(String(count))}
          />
        ))}
      </ChipRow>
    </View>
  );
}
