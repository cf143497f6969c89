import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Keeps every screen clear of the notch and the system's buttons, on a phone held sideways. */
export function SafeSides({ children }: PropsWithChildren) {
  const { left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-page web:bg-transparent"
      style={{ paddingLeft: left, paddingRight: right }}
    >
      {children}
    </View>
  );
}
