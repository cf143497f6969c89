import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardStickyView } from '@/platform/keyboard';
import { Column } from './Column';

interface Props extends Pick<ViewProps, 'children' | 'onLayout'> {
  /** Under the second of two columns. */
  atEnd?: boolean;
}

/** A screen's actions, pinned above the safe area and the keyboard. */
export function Footer({ atEnd, ...props }: Props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View className="border-t border-hairline bg-card" style={{ paddingBottom: bottom }}>
        <View className={atEnd ? 'w-1/2 min-w-[425px] self-end' : 'w-full'}>
          <Column className={`gap-2.5 py-3 ${atEnd ? 'pl-0' : ''}`} {...props} />
        </View>
      </View>
    </KeyboardStickyView>
  );
}
