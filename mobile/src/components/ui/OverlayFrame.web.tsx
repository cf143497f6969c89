import { OverlayModal } from './OverlayModal';
import type { OverlayFrameProps } from './overlayProps';

/** A browser stacks any number of dialogs. */
export function OverlayFrame(props: OverlayFrameProps) {
  return <OverlayModal animationType="fade" {...props} />;
}
