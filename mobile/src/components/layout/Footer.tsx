import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from './Column';

/** A screen's actions, pinned above the safe area and the keyboard. */
export function Footer(props: Pick<ViewProps, 'children' | 'onLayout'>) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View className="border-t border-hairline bg-card" style={{ paddingBottom: bottom }}>
        <Column className="gap-2.5 py-3" {...props} />
      </View>
    </KeyboardStickyView>
  );
}
