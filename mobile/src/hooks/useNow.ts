import { useSyncExternalStore } from 'react';

const TICK_MS = 20_000;

export const ticksEvery = (ms: number) => (onTick: () => void) => {
  const timer = setInterval(onTick, ms);
  return () => clearInterval(timer);
};

const ticks = ticksEvery(TICK_MS);
let now = new Date();

function readNow(): Date {
  if (Math.abs(Date.now() - now.getTime()) >= TICK_MS / 2) now = new Date();
  return now;
}

/** The time, fresh enough for "5 min ago" and for slots that pass while a screen is open. */
export const useNow = (): Date => useSyncExternalStore(ticks, readNow);
