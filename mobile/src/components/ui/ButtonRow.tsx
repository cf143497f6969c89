import { Children, createContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTextRoom } from '@/theme/useTextRoom';

export const InButtonRow = createContext(false);

/** Buttons of equal width and height side by side. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const room = useTextRoom(112);
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <InButtonRow value>
        {Children.map(children, (button) => (button ? <View style={room}>{button}</View> : null))}
      </InButtonRow>
    </View>
  );
}
