import { LIMITS, type Span, type Weekday } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { FieldProblem } from '@/components/ui/FieldFrame';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { formatSpans } from '@/lib/discovery/shopFacts';
import { spanAfter, USUAL_SPAN } from '@/lib/shop/hoursEditing';
import { SpanRow } from './SpanRow';

interface Props {
  weekday: Weekday;
  spans: Span[];
  problem?: string;
  onChange: (spans: Span[]) => void;
  onCopy: () => void;
}

export function DayCard({ weekday, spans, problem, onChange, onCopy }: Props) {
  const { t } = useTranslation();
  const day = t(`time.weekdays.${weekday}`);
  const last = spans.at(-1);
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <IconTile icon={last ? 'sunny-outline' : 'moon-outline'} tone={last ? 'blue' : 'grey'} />
        <View className="flex-1">
          <Text variant="rowTitle">{day}</Text>
          <Text variant="meta">{formatSpans(spans)}</Text>
        </View>
        <Toggle
          label={t('shopForm.hours.openOn', { day })}
          value={last !== undefined}
          onChange={(open) => onChange(open ? [USUAL_SPAN] : [])}
        />
      </View>
      {spans.map((span, index) => (
        <SpanRow
          key={index}
          day={day}
          span={span}
          onChange={(changed) =>
            onChange(spans.map((other, at) => (at === index ? changed : other)))
          }
          onRemove={
            spans.length > 1 ? () => onChange(spans.filter((_, at) => at !== index)) : undefined
          }
        />
      ))}
      <FieldProblem problem={problem} />
      {last && (
        <ChipWrap className="-my-1">
          {spans.length < LIMITS.spansPerDay && (
            <Chip
              icon="add"
              label={t('shopForm.hours.add')}
              onPress={() => onChange([...spans, spanAfter(last)])}
            />
          )}
          <Chip icon="copy-outline" label={t('shopForm.hours.copy')} onPress={onCopy} />
        </ChipWrap>
      )}
    </Card>
  );
}
