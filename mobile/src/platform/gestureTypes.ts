import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

export interface Point {
  x: number;
  y: number;
}

export interface TapAreaProps extends ViewProps {
  /** Given the tap's place in the window. Without this, the area only swallows taps. */
  onTap?: (at: Point) => void;
}

export interface DragAreaProps extends ViewProps {
  /** Given how far down the finger has come. */
  onDrag: (down: number) => void;
  onDragEnd: (down: number) => void;
}

export interface BackSwipeProps {
  /** Without this, there is no swipe. */
  onBack?: () => void;
  children: ReactNode;
}

/** Places are from the area's top left corner. */
export interface ZoomGestures {
  onPinch: (scaleChange: number, focus: Point) => void;
  onPinchEnd: () => void;
  onDrag: (change: Point) => void;
  /** Given how far one finger has come to the right. */
  onDragEnd: (across: number) => void;
  onDoubleTap: (at: Point) => void;
}

export type ZoomAreaProps = ViewProps & { gestures: ZoomGestures };

/** How far a finger may stray in a double tap. */
export const TAP_SLOP = 30;
