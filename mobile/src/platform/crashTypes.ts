/** Where a failure was met. It stands in a report in place of the error's message. */
export type FailureArea = 'sync' | 'outbox' | 'storage' | 'render' | 'promise' | 'uncaught';

/** No call throws, waits or shows anything. */
export interface CrashReports {
  /** From here on, uncaught errors are reported and unhandled rejections are passed on. */
  start: (onRejection: (reason: unknown) => void) => void;
  identify: (userId: string | null) => void;
  record: (area: FailureArea, error: unknown) => void;
}

export const NO_REPORTS: CrashReports = {
  start: () => undefined,
  identify: () => undefined,
  record: () => undefined,
};
