import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTextRoom } from '@/theme/useTextRoom';

/** Buttons of equal width side by side. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const room = useTextRoom(112);
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {Children.map(children, (button) => (button ? <View style={room}>{button}</View> : null))}
    </View>
  );
}
