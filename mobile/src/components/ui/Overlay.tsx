import { useEffect, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createStore, useStore } from 'zustand';
import { TapShield, useTapShield } from './TapShield';

const openCount = createStore(() => 0);

export const useIsCovered = (): boolean => useStore(openCount, (count) => count > 0);

interface Props {
  label: string;
  /** Changes when other controls take the place of those that it had. */
  step?: string;
  onRequestClose: () => void;
  children: ReactNode;
}

/** Lies over the whole app while it is mounted. */
export function Overlay({ label, step, onRequestClose, children }: Props) {
  useTapShield(step);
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
