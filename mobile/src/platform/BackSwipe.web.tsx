import type { BackSwipeProps } from './gestureTypes';

/** A browser's own swipe goes back through its history. */
export const BackSwipe = ({ children }: BackSwipeProps) => children;
