import { Modal, type ModalProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { OverlayFrameProps } from './overlayProps';
import { TapShield } from './TapShield';

type Props = OverlayFrameProps & Pick<ModalProps, 'visible' | 'animationType'>;

export function OverlayModal({ label, children, ...modal }: Props) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      {...modal}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        {children}
        <TapShield />
      </GestureHandlerRootView>
    </Modal>
  );
}
