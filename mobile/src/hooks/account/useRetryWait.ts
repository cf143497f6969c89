import { refusalOf } from '@/lib/problems';
import { useCountdown } from './useCountdown';

/** Counts down a refusal's Retry-After. Once the wait is over, so is the failure. */
export function useRetryWait(failure: Error | null) {
  const retryAt = refusalOf(failure)?.retryAt;
  const timeLeft = useCountdown(retryAt ?? 0);
  return { timeLeft, error: retryAt && !timeLeft ? null : failure };
}
