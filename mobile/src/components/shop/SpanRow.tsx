import type { Span } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { IconLine } from '@/components/ui/IconLine';
import { Select } from '@/components/ui/Select';
import { formatClock } from '@/lib/dates';
import { TIMES_OF_DAY } from '@/lib/shop/hoursEditing';

function TimeSelect(choice: { title: string; value: string; onChange: (time: string) => void }) {
  const value = choice.value === '24:00' ? '00:00' : choice.value;
  const times = [...new Set([...TIMES_OF_DAY, value])].sort();
  return (
    <View className="flex-1">
      <Select
        {...choice}
        value={value}
        options={times.map((time) => ({ value: time, label: formatClock(time) }))}
      />
    </View>
  );
}

interface Props {
  day: string;
  span: Span;
  onChange: (span: Span) => void;
  onRemove?: () => void;
}

export function SpanRow({ day, span: [open, close], onChange, onRemove }: Props) {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center gap-2">
        <TimeSelect
          title={t('shopForm.hours.opens', { day })}
          value={open}
          onChange={(time) => onChange([time, close])}
        />
        <TimeSelect
          title={t('shopForm.hours.closes', { day })}
          value={close}
          onChange={(time) => onChange([open, time])}
        />
        {onRemove && (
          <IconButton icon="trash-outline" label={t('shopForm.hours.remove')} onPress={onRemove} />
        )}
      </View>
      {close <= open && close !== '00:00' && (
        <IconLine icon="moon-outline" text={t('shopForm.hours.overnight')} />
      )}
    </View>
  );
}
