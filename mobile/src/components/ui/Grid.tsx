import { Children, type ReactNode } from 'react';
import {
  Platform,
  useWindowDimensions,
  View,
  type DimensionValue,
  type ViewProps,
} from 'react-native';
import { GROWTH } from '@/theme/type';

const shareOf = (columns: number) => `${Math.floor(10000 / columns) / 100}%` as const;

function cellWidth(columns: number, fontScale: number): DimensionValue {
  const [usual, roomy] = [shareOf(columns), shareOf(Math.ceil(columns / 2))];
  if (Platform.OS !== 'web') return fontScale > GROWTH.slight ? roomy : usual;
  // A browser's font scale is known only to CSS. The middle term is either negative or huge.
  return `clamp(${usual}, (1rem - ${16 * GROWTH.slight}px) * 9999, ${roomy})` as DimensionValue;
}

/** Equal columns; fewer of them when the system's text is large. */
export function Grid({
  columns,
  children,
  ...rest
}: ViewProps & { columns: number; children: ReactNode }) {
  const width = cellWidth(columns, useWindowDimensions().fontScale);
  return (
    <View className="-m-1 flex-row flex-wrap" {...rest}>
      {Children.map(children, (cell) =>
        cell ? (
          <View className="min-w-16 p-1" style={{ width }}>
            {cell}
          </View>
        ) : null,
      )}
    </View>
  );
}
