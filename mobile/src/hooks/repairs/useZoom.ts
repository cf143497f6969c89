import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { FITTED, keptOnStage, zoomedTo, type Zoom } from '@/lib/repairs/zoom';
import type { Size } from '@/lib/size';

const DOUBLE_TAP_SCALE = 2.5;
const SWIPE = 60;
const GLIDE = { duration: 180 };
const UNMEASURED: Size = { width: 1, height: 1 };

/** Pinch, drag and double tap. A sideways drag on a photo that is not zoomed is a swipe. */
export function useZoom(onSwipe: (step: 1 | -1) => void) {
  const [stage, setStage] = useState(UNMEASURED);
  const [photo, setPhoto] = useState(UNMEASURED);
  const [restingScale, setRestingScale] = useState(1);
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  const current = (): Zoom => ({ scale: scale.get(), x: x.get(), y: y.get() });
  const focusAt = (left: number, top: number) => ({
    x: left - stage.width / 2,
    y: top - stage.height / 2,
  });

  function move(wanted: Zoom, ease = (value: number) => value) {
    const next = keptOnStage(wanted, photo, stage);
    scale.set(ease(next.scale));
    x.set(ease(next.x));
    y.set(ease(next.y));
  }

  function glide(wanted: Zoom) {
    move(wanted, (value) => withTiming(value, GLIDE));
    setRestingScale(wanted.scale);
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      move(zoomedTo(scale.get() * scaleChange, current(), focusAt(focalX, focalY))),
    )
    .onEnd(() => setRestingScale(scale.get()));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onChange(({ changeX, changeY }) =>
      move({ scale: scale.get(), x: x.get() + changeX, y: y.get() + changeY }),
    )
    .onEnd(({ translationX }, finished) => {
      if (finished && scale.get() === 1 && Math.abs(translationX) > SWIPE) {
        onSwipe(translationX < 0 ? 1 : -1);
      }
    });
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(SWIPE / 2)
    .onEnd((tap) =>
      glide(restingScale > 1 ? FITTED : zoomedTo(DOUBLE_TAP_SCALE, FITTED, focusAt(tap.x, tap.y))),
    );

  return {
    gesture: Gesture.Simultaneous(pinch, drag, doubleTap),
    style,
    scale: restingScale,
    step: (by: 1 | -1) => glide(zoomedTo(restingScale + by, current())),
    reset: () => {
      move(FITTED);
      setRestingScale(1);
    },
    setStage,
    setPhoto,
  };
}
