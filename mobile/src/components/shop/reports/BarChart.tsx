import { useState } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

export interface Bar {
  /** Null for one that is still to come. */
  value: number | null;
  /** Above it and beneath it, where there is room. */
  top: string;
  foot: string;
  spoken: string;
}

const [HEIGHT, TOP_ROOM, LEAST_HEIGHT, CHAR_WIDTH] = [104, 20, 2, 7.5];

function colorOf(value: number, highest: number) {
  if (value <= 0) return value < 0 ? 'bg-rose-dot' : 'bg-outline';
  return value === highest ? 'bg-brand' : 'border border-blue-dot bg-blue-line';
}

/** A value below zero hangs under the others. Its words do not grow, so offer them as text too. */
export function BarChart({ bars }: { bars: Bar[] }) {
  const [width, setWidth] = useState(0);
  const values = bars.map(({ value }) => value ?? 0);
  const [highest, lowest] = [Math.max(0, ...values), Math.min(0, ...values)];
  const scale = HEIGHT / (highest - lowest || 1);
  const columnsFor = (words: 'top' | 'foot') =>
    Math.ceil(
      (CHAR_WIDTH * Math.max(...bars.map((bar) => bar[words].length)) * bars.length) / width,
    );
  const [hasTops, footEvery] = [columnsFor('top') === 1, columnsFor('foot')];

  return (
    <View className="gap-1.5" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View className="flex-row" style={{ height: HEIGHT + TOP_ROOM }}>
        {bars.map(({ value, top, spoken }, place) => {
          const amount = value ?? 0;
          return (
            <View
              key={place}
              {...(value !== null && { accessible: true, role: 'img', 'aria-label': spoken })}
              className="flex-1 items-center justify-end"
              style={{ paddingBottom: (Math.min(amount, 0) - lowest) * scale }}
            >
              {hasTops && value !== null && (
                <Text
                  variant="caption"
                  weight="bold"
                  color="ink"
                  growth="none"
                  className="pb-[2px]"
                >
                  {top}
                </Text>
              )}
              <View
                className={`w-3/4 max-w-[56px] rounded-[6px] ${colorOf(amount, highest)}`}
                style={{ height: Math.max(LEAST_HEIGHT, Math.abs(amount) * scale) }}
              />
            </View>
          );
        })}
      </View>
      <View aria-hidden className="h-[16px] flex-row">
        {bars
          .filter((_, place) => place % footEvery === 0 && place + footEvery <= bars.length)
          .map(({ foot }, place) => (
            <Text
              key={place}
              variant="caption"
              growth="none"
              className={footEvery === 1 ? 'text-center' : 'pl-[2px]'}
              style={{ width: `${(100 * footEvery) / bars.length}%` }}
            >
              {foot}
            </Text>
          ))}
      </View>
    </View>
  );
}
