import { useSyncExternalStore } from 'react';

const TICK_MS = 20_000;

let now = new Date();

function readNow(): Date {
  if (Math.abs(Date.now() - now.getTime()) >= TICK_MS / 2) now = new Date();
  return now;
}

function subscribe(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_MS);
  return () => clearInterval(timer);
}

/** The time, fresh enough for "5 min ago" and for slots that pass while a screen is open. */
export const useNow = (): Date => useSyncExternalStore(subscribe, readNow);
