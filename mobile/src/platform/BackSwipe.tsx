import { useEffect, useState } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { BackSwipeProps } from './gestureTypes';
import { MovingView, useMotion } from './motion';
import { GLIDE_MS } from './motionTypes';

const EDGE = { left: 0, width: 24 };
const SLOP = 12;
/** A flick counts for as far as it would come in this time. */
const FLICK_SECONDS = 0.3;
const FILL = { flex: 1 };

const across = (x: number) => ({ x: Math.max(0, x), y: 0, scale: 1 });

/** iOS's swipe from the edge, which a native stack lacks on its first screen. Android has its own. */
export function BackSwipe({ onBack, children }: BackSwipeProps) {
  const { width } = useWindowDimensions();
  const { set, glide, viewProps } = useMotion(across(0));
  const [swipes, setSwipes] = useState(0);

  // A screen that is still here after a swipe is asking about unsaved changes.
  useEffect(() => {
    if (swipes > 0) glide(across(0));
  }, [swipes, glide]);

  function leave() {
    glide(across(width));
    setTimeout(() => {
      onBack?.();
      setSwipes((count) => count + 1);
    }, GLIDE_MS);
  }

  const swipe = Gesture.Pan()
    .enabled(Platform.OS === 'ios' && onBack !== undefined)
    .runOnJS(true)
    .hitSlop(EDGE)
    .activeOffsetX(SLOP)
    .failOffsetY([-SLOP, SLOP])
    .onUpdate(({ translationX }) => set(across(translationX)))
    .onEnd(({ translationX, velocityX }, finished) => {
      if (finished && translationX + velocityX * FLICK_SECONDS > width / 2) leave();
      else glide(across(0));
    });

  return (
    <GestureDetector gesture={swipe}>
      <MovingView {...viewProps} collapsable={false} style={FILL}>
        {children}
      </MovingView>
    </GestureDetector>
  );
}
