import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import {
  TAP_SLOP,
  type DragAreaProps,
  type TapAreaProps,
  type ZoomAreaProps,
} from './gestureTypes';

export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';

/** On Android, gestures pass through a transparent view that has none of its own. */
export function TapArea({ onTap, ...view }: TapAreaProps) {
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ absoluteX, absoluteY }) => onTap?.({ x: absoluteX, y: absoluteY }));
  return (
    <GestureDetector gesture={tap}>
      <View collapsable={false} {...view} />
    </GestureDetector>
  );
}

export function DragArea({ onDrag, onDragEnd, ...view }: DragAreaProps) {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => onDrag(translationY))
    .onEnd(({ translationY }) => onDragEnd(translationY));
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} {...view} />
    </GestureDetector>
  );
}

export function ZoomArea({ gestures, ...view }: ZoomAreaProps) {
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX: x, focalY: y }) => gestures.onPinch(scaleChange, { x, y }))
    .onEnd(() => gestures.onPinchEnd());
  const drag = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onChange(({ changeX: x, changeY: y }) => gestures.onDrag({ x, y }))
    .onEnd(({ translationX }, finished) => {
      if (finished) gestures.onDragEnd(translationX);
    });
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(TAP_SLOP)
    .onEnd(({ x, y }) => gestures.onDoubleTap({ x, y }));
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View collapsable={false} {...view} />
    </GestureDetector>
  );
}
