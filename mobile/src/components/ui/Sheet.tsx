import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Point } from '@/platform/gestureTypes';
import { DragArea, TapArea } from '@/platform/gestures';
import { KeyboardAvoidingView } from '@/platform/keyboard';
import { MovingView, useMotion } from '@/platform/motion';
import { useDialogFocus } from '@/platform/useDialogFocus';
import { useWideScreen } from '@/theme/useWideScreen';
import { DiscardQuestion } from './DiscardQuestion';
import { FormBody, FormFoot } from './FormParts';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { noteTap } from './TapShield';
import { Text } from './Text';
import { createViewport } from './viewport';

const RISE = 80;
const CLOSING_DRAG = 90;

const lowered = (y: number) => ({ x: 0, y, scale: 1 });

export interface SheetProps {
  title: string;
  /** Heads what scrolls, since at a large size it would leave that no room. */
  subtitle?: string;
  onClose: () => void;
  children?: ReactNode;
  /** As a function, it is given what the Close button does. */
  actions?: ReactNode | ((dismiss: () => void) => ReactNode);
  /** False when the content scrolls by itself. */
  scrolls?: boolean;
  /** A sheet that holds typed text ignores a tap outside, and asks before any other way out. */
  holdsInput?: boolean;
}

/** Open while it is mounted. */
export function Sheet(props: SheetProps) {
  const { title, subtitle, onClose, children, actions, scrolls = true, holdsInput = false } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const wide = useWideScreen();
  const panel = useMotion(lowered(RISE));
  const settle = () => panel.glide(lowered(0));
  const rise = useEffectEvent(settle);
  useEffect(() => rise(), []);

  const [asking, setAsking] = useState(false);
  if (asking && !holdsInput) setAsking(false);
  const stay = () => setAsking(false);
  const dismiss = () => (holdsInput ? setAsking(true) : onClose());
  const ownActions = typeof actions === 'function' ? actions(dismiss) : actions;
  const foot = asking ? <DiscardQuestion onKeep={stay} onDiscard={onClose} /> : ownActions;
  const step = asking ? 'asking' : title;
  useDialogFocus(step);
  const [viewport] = useState(createViewport);
  const body = <FormBody viewport={viewport}>{children}</FormBody>;

  function endDrag(down: number) {
    if (down > CLOSING_DRAG) dismiss();
    if (down <= CLOSING_DRAG || holdsInput) settle();
  }

  function tapOutside({ x, y }: Point) {
    if (holdsInput) return;
    noteTap(x, y);
    onClose();
  }

  return (
    <Overlay step={step} label={title} onRequestClose={asking ? stay : dismiss}>
      <TapArea onTap={tapOutside} className="bg-scrim" style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, wide && styles.centred, { paddingTop: insets.top + 24 }]}
      >
        <MovingView {...panel.viewProps} style={styles.panel}>
          <View
            className={`shrink bg-card ${wide ? 'mb-6 rounded-sheet px-2' : 'rounded-t-sheet'}`}
            style={{ paddingBottom: insets.bottom + (wide ? 24 : 16) }}
          >
            <DragArea
              onDrag={(down) => panel.set(lowered(Math.max(0, down)))}
              onDragEnd={endDrag}
              className="px-4 pb-2.5 pt-2.5"
            >
              <View
                className={`mb-3 h-1 w-10 self-center rounded-full ${wide ? '' : 'bg-outline'}`}
              />
              <Text variant="heading" headingLevel={2} className="pr-[48px]">
                {title}
              </Text>
            </DragArea>
            <View className={`absolute top-[18px] ${wide ? 'right-5' : 'right-3.5'}`}>
              <IconButton icon="close" label={t('common.close')} onPress={dismiss} />
            </View>
            {scrolls ? (
              <ScrollView
                {...viewport.scrollerProps}
                keyboardShouldPersistTaps="handled"
                className="shrink grow-0"
                contentContainerClassName="gap-4 px-4 py-2"
              >
                {subtitle ? (
                  <Text color="muted" className="-mt-2">
                    {subtitle}
                  </Text>
                ) : null}
                {body}
              </ScrollView>
            ) : (
              body
            )}
            {foot ? (
              <View className="gap-2.5 px-4 pt-3">
                <FormFoot viewport={viewport}>{foot}</FormFoot>
              </View>
            ) : null}
          </View>
        </MovingView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centred: { justifyContent: 'center' },
  panel: { width: '100%', maxWidth: 560, flexShrink: 1 },
});
