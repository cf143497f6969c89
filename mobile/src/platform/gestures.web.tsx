import { useRef, type PointerEvent } from 'react';
import { View } from 'react-native';
import {
  TAP_SLOP,
  type DragAreaProps,
  type Point,
  type TapAreaProps,
  type ZoomAreaProps,
} from './gestureTypes';

const DOUBLE_TAP_MS = 500;
const HOLDS_TOUCHES = 'web:touch-none web:select-none';

type Pointer = PointerEvent<HTMLElement>;

const placeOf = ({ clientX: x, clientY: y }: Pointer): Point => ({ x, y });
const minus = (a: Point, b: Point): Point => ({ x: a.x - b.x, y: a.y - b.y });
const between = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);

export const GestureRoot = View;

export function TapArea({ onTap, ...view }: TapAreaProps) {
  const handlers: object = { onClick: (event: Pointer) => onTap?.(placeOf(event)) };
  return <View {...view} {...handlers} />;
}

interface Finger {
  start: Point;
  at: Point;
}

interface FingerHandlers {
  onMove: (finger: Finger, from: Point, other: Finger | undefined, corner: Point) => void;
  /** `alone` is whether it was the only finger from first to last. */
  onLift: (finger: Finger, alone: boolean, corner: Point) => void;
}

/** Follows each finger, or the mouse, from when it comes down on a view until it lifts anywhere. */
function useFingers({ onMove, onLift }: FingerHandlers): object {
  const fingers = useRef(new Map<number, Finger>());
  const alone = useRef(true);

  function lift({ pointerId, currentTarget }: Pointer) {
    const finger = fingers.current.get(pointerId);
    fingers.current.delete(pointerId);
    if (finger) onLift(finger, alone.current, currentTarget.getBoundingClientRect());
  }

  return {
    onPointerDown(event: Pointer) {
      if (event.button !== 0) return;
      event.currentTarget.setPointerCapture(event.pointerId);
      alone.current = fingers.current.size === 0;
      fingers.current.set(event.pointerId, { start: placeOf(event), at: placeOf(event) });
    },
    onPointerMove(event: Pointer) {
      const before = fingers.current.get(event.pointerId);
      if (!before) return;
      const other = [...fingers.current.values()].find((finger) => finger !== before);
      const finger = { ...before, at: placeOf(event) };
      fingers.current.set(event.pointerId, finger);
      onMove(finger, before.at, other, event.currentTarget.getBoundingClientRect());
    },
    onPointerUp: lift,
    onPointerCancel: lift,
  };
}

export function DragArea({ onDrag, onDragEnd, className = '', ...view }: DragAreaProps) {
  const handlers = useFingers({
    onMove: ({ start, at }) => onDrag(at.y - start.y),
    onLift: ({ start, at }) => onDragEnd(at.y - start.y),
  });
  return <View {...view} {...handlers} className={`${className} ${HOLDS_TOUCHES}`} />;
}

export function ZoomArea({ gestures, className = '', ...view }: ZoomAreaProps) {
  const lastTap = useRef<{ at: Point; time: number }>(null);

  function tap(at: Point, corner: Point) {
    const last = lastTap.current;
    const time = performance.now();
    const isSecond = last && time - last.time < DOUBLE_TAP_MS && between(at, last.at) < TAP_SLOP;
    lastTap.current = isSecond ? null : { at, time };
    if (isSecond) gestures.onDoubleTap(minus(at, corner));
  }

  const handlers = useFingers({
    onMove({ at }, from, other, corner) {
      if (other) {
        const middle = { x: (at.x + other.at.x) / 2, y: (at.y + other.at.y) / 2 };
        const spread = (point: Point) => Math.max(1, between(point, other.at));
        gestures.onPinch(spread(at) / spread(from), minus(middle, corner));
      } else {
        gestures.onDrag(minus(at, from));
      }
    },
    onLift({ start, at }, alone, corner) {
      if (!alone) gestures.onPinchEnd();
      else if (between(at, start) < TAP_SLOP) tap(at, corner);
      else gestures.onDragEnd(at.x - start.x);
    },
  });
  return <View {...view} {...handlers} className={`${className} ${HOLDS_TOUCHES}`} />;
}
