import { useDeferredValue, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/**
 * Part of a long screen, drawn just after its top has been shown. Until then it keeps what follows
 * it out of view, where a message does not count as read.
 */
export function BelowFold({ children }: { children: ReactNode }) {
  const { height } = useWindowDimensions();
  const isDue = useDeferredValue(true, false);
  return isDue ? children : <View testID="below-fold" style={{ height }} />;
}
