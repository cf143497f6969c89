import { Children, createContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTextRoom } from '@/theme/useTextRoom';

export const InButtonRow = createContext(false);

interface Props {
  children: ReactNode;
  /** Gives the spare width to the later buttons, for their longer labels. */
  narrowFirst?: boolean;
}

/** Buttons of equal width and height side by side. */
export function ButtonRow({ children, narrowFirst }: Props) {
  const room = useTextRoom(112);
  const laterRoom = narrowFirst ? { ...room, flexGrow: 9 } : room;
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <InButtonRow value>
        {Children.map(children, (button, index) =>
          button ? <View style={index === 0 ? room : laterRoom}>{button}</View> : null,
        )}
      </InButtonRow>
    </View>
  );
}
