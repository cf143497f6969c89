import type { SlotDay } from '@mendlane/domain';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/lib/dates';

const DAY_PITCH = 60;
const DAYS_BEFORE_CHOICE = 2;

interface Props {
  days: SlotDay[];
  date: string | undefined;
  /** Whether a time on that day is chosen. Until then the day is only being looked at. */
  settled: boolean;
  onChange: (date: string) => void;
}

export function DayStrip({ days, date, settled, onChange }: Props) {
  const { t } = useTranslation();
  const strip = useRef<ScrollView>(null);
  const position = days.findIndex((day) => day.date === date);
  useEffect(() => {
    strip.current?.scrollTo({ x: Math.max(0, position - DAYS_BEFORE_CHOICE) * DAY_PITCH });
  }, [position]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4"
    >
      <View role="radiogroup" aria-label={t('slots.days')} className="flex-row gap-2 px-4">
        {days.map((day) => {
          const shown = day.date === date;
          const chosen = shown && settled;
          const outline = shown ? 'border-ink' : 'border-outline';
          const closed = day.slots.length === 0;
          return (
            <Tappable
              key={day.date}
              role="radio"
              aria-checked={shown}
              aria-label={formatDate(day.date, 'longDate')}
              disabled={closed}
              haptic="select"
              onPress={() => onChange(day.date)}
              className={`min-w-[52px] items-center rounded-control border p-2 ${
                chosen ? 'border-brand bg-brand' : `${outline} bg-card`
              } ${closed ? 'opacity-40' : ''}`}
            >
              <Text variant="meta" color={chosen ? 'white' : 'muted'}>
                {formatDate(day.date, 'weekday')}
              </Text>
              <Text variant="heading" weight="bold" color={chosen ? 'white' : 'ink'}>
                {formatDate(day.date, 'day')}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </ScrollView>
  );
}
