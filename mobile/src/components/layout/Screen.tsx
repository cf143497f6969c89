import { useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Column } from './Column';
import { ScreenFrame } from './ScreenFrame';

const FIELD_CLEARANCE = 40;

export type ScreenScroller = KeyboardAwareScrollViewRef;

interface Props {
  title: string;
  titleAction?: ReactNode;
  /** Pinned above the safe area and the keyboard. */
  footer?: ReactNode;
  /** Why the footer's action failed. */
  error?: Error | null;
  scrollerRef?: Ref<ScreenScroller>;
  children: ReactNode;
}

export function Screen({ title, titleAction, footer, error, scrollerRef, children }: Props) {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ScreenFrame title={title} action={titleAction}>
      <KeyboardAwareScrollView
        ref={scrollerRef}
        tabIndex={0}
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
        contentContainerStyle={{ paddingBottom: footer ? 0 : bottom }}
      >
        <Column className="gap-3.5 pb-6 pt-3.5">{children}</Column>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View className="border-t border-hairline bg-card" style={{ paddingBottom: bottom }}>
            <Column
              className="gap-2.5 py-3"
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            >
              <FailureNotice error={error} />
              {footer}
            </Column>
          </View>
        </KeyboardStickyView>
      ) : null}
    </ScreenFrame>
  );
}
