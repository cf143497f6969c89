import { createContext, use, useEffect, useId, useLayoutEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { OverlayModal } from './OverlayModal';
import type { OverlayFrameProps } from './overlayProps';
import { useModalTurn } from './useModalTurn';

// While a Modal fades out, iOS presents no other, and no picker, share sheet or print dialog.
const ANIMATION = Platform.OS === 'ios' ? 'none' : 'fade';

const createLayers = () => createStore<Record<string, OverlayFrameProps | undefined>>(() => ({}));
type Layers = ReturnType<typeof createLayers>;

const LayersContext = createContext<Layers | null>(null);

function OwnModal(own: OverlayFrameProps) {
  const [layers] = useState(createLayers);
  const lifted = Object.entries(useStore(layers)).flatMap(([id, props]) =>
    props ? { id, ...props } : [],
  );
  const { label, onRequestClose } = lifted.at(-1) ?? own;
  const visible = useModalTurn();
  return (
    <OverlayModal
      animationType={ANIMATION}
      visible={visible}
      label={label}
      onRequestClose={onRequestClose}
    >
      <LayersContext value={layers}>
        {[{ id: 'own', ...own }, ...lifted].map(({ id, children }, depth) => (
          <View
            key={id}
            collapsable={false}
            aria-hidden={depth < lifted.length}
            style={[StyleSheet.absoluteFill, depth < lifted.length && { pointerEvents: 'none' }]}
          >
            {children}
          </View>
        ))}
      </LayersContext>
    </OverlayModal>
  );
}

function Lifted({ layers, frame }: { layers: Layers; frame: OverlayFrameProps }) {
  const id = useId();
  useLayoutEffect(() => {
    layers.setState({ [id]: frame });
    return () => layers.setState({ [id]: undefined });
  }, [layers, id, frame]);

  const { label } = frame;
  useEffect(() => {
    Keyboard.dismiss();
    if (label) AccessibilityInfo.announceForAccessibility(label);
  }, [label]);
  return null;
}

/**
 * A phone has one Modal at a time, and what opens inside it is drawn over its content. Were there
 * two, iOS would answer a dismissal of both by closing the upper one, and leave the other for good.
 */
export function OverlayFrame(props: OverlayFrameProps) {
  const layers = use(LayersContext);
  return layers ? <Lifted layers={layers} frame={props} /> : <OwnModal {...props} />;
}
