/** How far a test has set this process's clock ahead of the machine's. */
export const clockShiftMs = (): number => Number(process.env.MENDLANE_CLOCK_SHIFT_MS ?? 0);

/** Node's arguments for a child process that inherits the shift and is to tell the same time. */
export const clockArguments = (): string[] =>
  clockShiftMs() ? [`--import=${new URL('shift-clock.js', import.meta.url).href}`] : [];
