import { useSyncExternalStore } from 'react';
import { ticksEvery } from '@/hooks/useNow';

const ticks = ticksEvery(250);

/** Time left as "0:24", or null once it is up. By the clock, so time in the mail app counts. */
export function useCountdown(endsAt: number): string | null {
  const seconds = useSyncExternalStore(ticks, () =>
    Math.max(0, Math.ceil((endsAt - Date.now()) / 1000)),
  );
  return seconds === 0
    ? null
    : `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
