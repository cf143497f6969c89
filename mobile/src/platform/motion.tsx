import { useEffect, useMemo } from 'react';
import type { ViewProps, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { GLIDE_MS, type Motion, type Pose } from './motionTypes';

export { useReducedMotion } from 'react-native-reanimated';

const eased = (value: number) => withTiming(value, { duration: GLIDE_MS });

export function useMotion(start: Pose): Motion {
  const x = useSharedValue(start.x);
  const y = useSharedValue(start.y);
  const scale = useSharedValue(start.scale);
  const moved = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));
  const controls = useMemo(() => {
    function move(pose: Pose, ease = (value: number) => value) {
      x.set(ease(pose.x));
      y.set(ease(pose.y));
      scale.set(ease(pose.scale));
    }
    return {
      get: () => ({ x: x.get(), y: y.get(), scale: scale.get() }),
      set: (pose: Pose) => move(pose),
      glide: (pose: Pose) => move(pose, eased),
    };
  }, [x, y, scale]);
  return { ...controls, viewProps: { moved } };
}

type MovingViewProps = ViewProps & { moved?: AnimatedStyle<ViewStyle> };

export function MovingView({ moved, style, ...props }: MovingViewProps) {
  return <Animated.View {...props} style={[style, moved]} />;
}

export function PulsingView(props: Omit<ViewProps, 'style'>) {
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  return <Animated.View {...props} style={pulse} />;
}
