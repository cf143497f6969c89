const LONGEST_SECONDS = 60;

/** 2, 4, 8 … 60 seconds. */
export const backoffMs = (failures: number): number =>
  Math.min(2 ** failures, LONGEST_SECONDS) * 1000;

/** Ends early, and quietly, when aborted. */
export function sleep(ms: number, signal: AbortSignal): Promise<void> {
  if (ms <= 0 || signal.aborted) return Promise.resolve();
  return new Promise((resolve) => {
    const wake = () => {
      clearTimeout(timer);
      signal.removeEventListener('abort', wake);
      resolve();
    };
    const timer = setTimeout(wake, ms);
    signal.addEventListener('abort', wake);
  });
}
