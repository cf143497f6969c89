import { Platform, useWindowDimensions, type DimensionValue } from 'react-native';
import { GROWTH, rem } from './type';

/** For text in a wrapping row: with less room than this, at its usual size, it takes a line of its own. */
export function useTextRoom(points: number) {
  const scale = Math.min(useWindowDimensions().fontScale, GROWTH.full);
  const flexBasis = Platform.OS === 'web' ? (rem(points) as DimensionValue) : points * scale;
  return { flexBasis, flexGrow: 1, flexShrink: 1 };
}
