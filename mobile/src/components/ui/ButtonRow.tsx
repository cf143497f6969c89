import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

/** Buttons of equal width side by side. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {Children.map(children, (button) =>
        button ? <View className="grow basis-28">{button}</View> : null,
      )}
    </View>
  );
}
