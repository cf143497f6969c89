import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';

const LARGE_TEXT_SCALE = 1.3;

/** Equal columns; fewer of them when the system's text is large. */
export function Grid({
  columns,
  children,
  ...rest
}: ViewProps & { columns: number; children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  const shown = fontScale > LARGE_TEXT_SCALE ? Math.ceil(columns / 2) : columns;
  return (
    <View className="-m-1 flex-row flex-wrap" {...rest}>
      {Children.map(children, (cell) =>
        cell ? (
          <View className="min-w-16 p-1" style={{ width: `${Math.floor(10000 / shown) / 100}%` }}>
            {cell}
          </View>
        ) : null,
      )}
    </View>
  );
}
