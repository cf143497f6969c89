import { createContext, use, useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import { useDialogFocus } from '@/platform/useDialogFocus';
import { InButtonRow } from './ButtonRow';
import { OverlayFrame } from './OverlayFrame';
import type { Dialog, OverlayFrameProps } from './overlayProps';
import { useTapShield } from './TapShield';

const openCount = createStore(() => 0);

export const useIsCovered = (): boolean => useStore(openCount, (count) => count > 0);

function Frame(props: OverlayFrameProps) {
  useEffect(() => {
    openCount.setState((count) => count + 1);
    return () => openCount.setState((count) => count - 1);
  }, []);
  return <OverlayFrame {...props} />;
}

const SeriesContext = createContext<((dialog: Dialog) => void) | null>(null);

/**
 * One frame for sheets that take each other's place, so that the screen does not show between
 * them. It must always hold exactly one sheet.
 */
export function SheetSeries({ children }: { children: ReactNode }) {
  const [shown, show] = useState<Dialog>();
  // Only the first of its sheets sees what opened it.
  useDialogFocus('series');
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
  // The button that opened it may stand in a row.
  const content = <InButtonRow value={false}>{children}</InButtonRow>;
  return showInSeries ? (
    <SeriesContext value={null}>{content}</SeriesContext>
  ) : (
    <Frame label={label} onRequestClose={onRequestClose}>
      {content}
    </Frame>
  );
}
