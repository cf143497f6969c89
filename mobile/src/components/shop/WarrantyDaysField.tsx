import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';

const USUAL_DAYS = [0, 30, 90, 180, 365];

function readDays(text: string): number {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

interface Props {
  /** NaN while what is typed is no whole number. */
  days: number;
  problem?: string;
  onChange: (days: number) => void;
}

export function WarrantyDaysField({ days, problem, onChange }: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState(Number.isNaN(days) ? '' : String(days));
  const change = (typed: string) => {
    setText(typed);
    onChange(readDays(typed));
  };
  return (
    <View className="gap-1">
      <Field
        label={t('work.warranty.label')}
        aside={t('work.warranty.starts')}
        icon="shield-checkmark-outline"
        inputMode="numeric"
        problem={problem}
        value={text}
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
