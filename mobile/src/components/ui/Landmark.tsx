import { View } from 'react-native';
import type { LandmarkProps } from './landmarkProps';

/** Fills its parent. Only a browser's screen reader names landmarks. */
export function Landmark({ role, children }: LandmarkProps) {
  return (
    <View role={role} className="flex-1">
      {children}
    </View>
  );
}
