import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { FormBody, FormFoot } from '@/components/ui/FormParts';
import { createViewport } from '@/components/ui/viewport';
import { KeyboardAwareScrollView, keyboardHeight, KeyboardStickyView } from '@/platform/keyboard';
import { Column } from './Column';
import { Footer } from './Footer';
import { ScreenFrame } from './ScreenFrame';

const FIELD_CLEARANCE = 40;
const FLOAT_GAP = 12;

interface Props {
  title: string;
  titleAction?: ReactNode;
  /** Pinned above the safe area and the keyboard. */
  footer?: ReactNode;
  /** Why the footer's action failed. */
  error?: Error | null;
  /** Lies over the content, just above the footer. */
  floating?: ReactNode;
  /** Fills a wide pane: `head` in place of the title bar, and `aside` as a second column. */
  spread?: { head: ReactNode; aside: ReactNode };
  children: ReactNode;
}

export function Screen({ title, titleAction, footer, error, floating, spread, children }: Props) {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewport] = useState(() => createViewport(keyboardHeight));
  return (
    <ScreenFrame title={title} action={titleAction} head={spread?.head}>
      <View className="flex-1 flex-row">
        <View className="flex-1">
          <KeyboardAwareScrollView
            {...viewport.scrollerProps}
            tabIndex={0}
            bottomOffset={footerHeight + FIELD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            style={{ flex: 1 }}
            contentContainerStyle={{ paddingBottom: footer ? 0 : bottom }}
          >
            <Column className="gap-3.5 pb-6 pt-3.5">
              <FormBody viewport={viewport}>{children}</FormBody>
            </Column>
          </KeyboardAwareScrollView>
        </View>
        {spread && (
          <View className="flex-1" style={{ paddingBottom: footer ? 0 : bottom }}>
            {spread.aside}
          </View>
        )}
      </View>
      {floating ? (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          style={{
            position: 'absolute',
            alignSelf: 'center',
            bottom: bottom + (footer ? footerHeight : 0) + FLOAT_GAP,
          }}
        >
          <FormBody viewport={viewport}>{floating}</FormBody>
        </KeyboardStickyView>
      ) : null}
      {footer ? (
        <Footer
          atEnd={spread !== undefined}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          <FailureNotice error={error} />
          <FormFoot viewport={viewport}>{footer}</FormFoot>
        </Footer>
      ) : null}
    </ScreenFrame>
  );
}
