import * as z from 'zod';

export interface Tally {
  passed: number;
  failed: number;
  skipped: number;
  /** Failed once, then passed. */
  flaky?: number;
}

// Vitest writes Jest's format.
const jestReport = z
  .object({ numPassedTests: z.int(), numFailedTests: z.int(), numPendingTests: z.int() })
  .transform((report) => ({
    passed: report.numPassedTests,
    failed: report.numFailedTests,
    skipped: report.numPendingTests,
  }));

const playwrightReport = z
  .object({
    stats: z.object({ expected: z.int(), unexpected: z.int(), skipped: z.int(), flaky: z.int() }),
  })
  .transform(({ stats }) => ({
    passed: stats.expected,
    failed: stats.unexpected,
    skipped: stats.skipped,
    flaky: stats.flaky,
  }));

/** A runner can fail with no test failing, as when a file does not load. That still counts. */
export function tallyStep(succeeded: boolean, report?: unknown): Tally {
  const tally = report
    ? z.union([jestReport, playwrightReport]).parse(report)
    : { passed: Number(succeeded), failed: 0, skipped: 0 };
  return succeeded ? tally : { ...tally, failed: Math.max(tally.failed, 1) };
}

export const addTallies = (a: Tally, b: Tally): Tally => ({
  passed: a.passed + b.passed,
  failed: a.failed + b.failed,
  skipped: a.skipped + b.skipped,
  flaky: (a.flaky ?? 0) + (b.flaky ?? 0),
});

export const formatTally = ({ passed, failed, skipped, flaky }: Tally): string =>
  `${passed} passed, ${failed} failed${skipped ? `, ${skipped} skipped` : ''}${flaky ? `, ${flaky} flaky` : ''}`;
