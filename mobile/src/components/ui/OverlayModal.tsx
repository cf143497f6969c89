import { Modal, type ModalProps } from 'react-native';
import { GestureRoot } from '@/platform/gestures';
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
      <GestureRoot style={{ flex: 1 }}>
        {children}
        <TapShield />
      </GestureRoot>
    </Modal>
  );
}
