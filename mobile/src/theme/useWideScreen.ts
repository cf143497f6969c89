import { useState, useSyncExternalStore } from 'react';
import { Dimensions, Platform, useWindowDimensions } from 'react-native';

const [WIDE_FROM, THREAD_FROM, THREE_FROM] = [900, 1024, 1200];
const THREAD_FROM_HEIGHT = 560;
const TABLET_FROM = 600;

function watchScreen(onChange: () => void) {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

function canBeWide() {
  const { width, height } = Dimensions.get('screen');
  return Platform.OS === 'web' || Math.min(width, height) >= TABLET_FROM;
}

/** A tablet or a browser. A large phone on its side has the width for panes, but not the height. */
export const useCanBeWide = (): boolean => useSyncExternalStore(watchScreen, canBeWide);

export function useWideScreen(): boolean {
  const { width } = useWindowDimensions();
  return useCanBeWide() && width >= WIDE_FROM;
}

/** How a wide window is shared out. */
export function usePaneWidths() {
  const { width } = useWindowDimensions();
  return {
    list: width >= THREE_FROM ? 430 : 360,
    /** The list of shops, a shop and the map. */
    fitsThree: width >= THREE_FROM,
  };
}

/**
 * Whether a repair's thread fits beside its facts, and a head that does not scroll above both.
 * A browser's keyboard takes height. The thread stays put then, or its field would lose the focus.
 */
export function useThreadRoom() {
  const { width, height, fontScale } = useWindowDimensions();
  const fitsHead = width >= THREAD_FROM && height >= THREAD_FROM_HEIGHT * fontScale;
  const [fittedWidth, setFittedWidth] = useState(fitsHead ? width : null);
  if (fitsHead && fittedWidth !== width) setFittedWidth(width);
  return { fitsThread: fitsHead || fittedWidth === width, fitsHead };
}
