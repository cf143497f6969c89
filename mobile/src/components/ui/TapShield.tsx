import { useEffect, useLayoutEffect } from 'react';
import { View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { TapArea } from '@/platform/gestures';

// A double tap's second comes sooner and nearer than this. A tap at something just read does not.
const DOUBLE_TAP_MS = 400;
const REACH = 28;

interface Spot {
  x: number;
  y: number;
}

let lastTap: Spot | null = null;
const shield = createStore<{ spot: Spot | null }>(() => ({ spot: null }));
const lower = () => shield.setState({ spot: null });

/** A press by keyboard or screen reader has no place. */
export function noteTap(x?: number, y?: number): void {
  lastTap = x && y ? { x, y } : null;
}

/** For when a tap has put something else under the finger. */
export function raiseTapShield(): void {
  if (lastTap) shield.setState({ spot: lastTap });
  lastTap = null;
}

/** Raises the shield as a component comes, goes or moves to another `step`. */
export function useTapShield(step?: string): void {
  useLayoutEffect(() => {
    raiseTapShield();
    return raiseTapShield;
  }, [step]);
}

/** Briefly takes the taps on the spot of the last one. All around it, the app answers at once. */
export function TapShield() {
  const { spot } = useStore(shield);
  useEffect(() => {
    if (!spot) return undefined;
    const timer = setTimeout(lower, DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  if (!spot) return null;
  return (
    <View pointerEvents="box-none" className="absolute inset-0 overflow-hidden">
      <TapArea
        aria-hidden
        style={{
          position: 'absolute',
          left: spot.x - REACH,
          top: spot.y - REACH,
          padding: REACH,
        }}
      />
    </View>
  );
}
