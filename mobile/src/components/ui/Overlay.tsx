import { createContext, use, useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createStore, useStore } from 'zustand';
import { TapShield, useTapShield } from './TapShield';

const openCount = createStore(() => 0);

export const useIsCovered = (): boolean => useStore(openCount, (count) => count > 0);

interface Dialog {
  label: string;
  onRequestClose: () => void;
}

function Frame({ label, onRequestClose, children }: Partial<Dialog> & { children: ReactNode }) {
  useEffect(() => {
    openCount.setState((count) => count + 1);
    return () => openCount.setState((count) => count - 1);
  }, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        {children}
        <TapShield />
      </GestureHandlerRootView>
    </Modal>
  );
}

const SeriesContext = createContext<((dialog: Dialog) => void) | null>(null);

/**
 * One Modal for sheets that take each other's place, since iOS presents no Modal while another is
 * being dismissed. It must always hold exactly one sheet.
 */
export function SheetSeries({ children }: { children: ReactNode }) {
  const [shown, show] = useState<Dialog>();
  if (use(SeriesContext)) return children;
  return (
    <Frame {...shown}>
      <SeriesContext value={show}>{children}</SeriesContext>
    </Frame>
  );
}

interface Props extends Dialog {
  /** Changes when other controls take the place of those that it had. */
  step?: string;
  children: ReactNode;
}

/** Lies over the whole app while it is mounted. */
export function Overlay({ label, step, onRequestClose, children }: Props) {
  useTapShield(step);
  const showInSeries = use(SeriesContext);
  useLayoutEffect(
    () => showInSeries?.({ label, onRequestClose }),
    [showInSeries, label, onRequestClose],
  );
  return showInSeries ? (
    <SeriesContext value={null}>{children}</SeriesContext>
  ) : (
    <Frame label={label} onRequestClose={onRequestClose}>
      {children}
    </Frame>
  );
}
