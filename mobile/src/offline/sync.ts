import { LIMITS, type Feed } from '@mendlane/domain';
import { createStore } from 'zustand/vanilla';
import { isRefusal } from '@/api/ApiError';
import { reportFailure } from '@/api/reportFailure';
import { backoffMs, sleep } from './backoff';
import type { Replica } from './replica';

// A server that is shutting down answers held calls at once, and must not be asked in a spin.
const SHORTEST_HOLD_MS = 1000;
// With too many tabs open the server holds no more calls, and the others ask now and then instead.
const UNHELD_PAUSE_MS = 10_000;
// Most catching up is done by then, and a bar should not flash for it.
const GRACE_MS = 3000;

interface SyncStatus {
  error: Error | null;
  /** The feed's end should have been reached by now. */
  late: boolean;
  /** As the last page gave it. */
  teamVersion?: number;
}

export type FetchFeed = (
  from: { since?: string; wait: number },
  signal: AbortSignal,
) => Promise<Feed>;

/** Keeps a replica current by following the change feed, one call at a time. */
export function createSync(replica: Replica, fetchFeed: FetchFeed) {
  const store = createStore<SyncStatus>(() => ({ error: null, late: false }));
  let run: AbortController | undefined;
  let backingOff = false;
  let lateTimer: ReturnType<typeof setTimeout> | undefined;

  function expectEndIn(ms: number): void {
    clearTimeout(lateTimer);
    lateTimer = setTimeout(() => store.setState({ late: true }), ms + GRACE_MS);
  }

  function notePage({ next, teamVersion }: Feed, signal: AbortSignal): void {
    if (signal.aborted) return;
    store.setState(({ late }) => ({ error: null, late: late && next !== null, teamVersion }));
    if (next === null) expectEndIn(LIMITS.feedWaitSeconds * 1000);
  }

  /** Tells whether the feed's end was reached. */
  async function readPage(hold: boolean, signal: AbortSignal): Promise<boolean> {
    const { since } = replica.store.getState();
    const askedAt = performance.now();
    const page = await fetchFeed({ since, wait: hold ? LIMITS.feedWaitSeconds : 0 }, signal);
    if (signal.aborted) return false;

    await replica.applyPage(page, signal);
    notePage(page, signal);
    if (hold && page.items.length === 0) {
      await sleep(askedAt + SHORTEST_HOLD_MS - performance.now(), signal);
    }
    return page.next === null;
  }

  async function backOff(error: unknown, failures: number, signal: AbortSignal) {
    if (signal.aborted) return;
    reportFailure('sync', error);
    if (error instanceof Error) store.setState({ error });
    backingOff = true;
    await sleep(backoffMs(failures), signal);
    backingOff = false;
  }

  async function follow(signal: AbortSignal, onSettled: () => void) {
    await replica.restoring;
    let caughtUp = false;
    let failures = 0;
    while (!signal.aborted) {
      try {
        caughtUp = await readPage(caughtUp, signal);
        failures = 0;
        if (caughtUp) onSettled();
      } catch (error) {
        const holdRefused = caughtUp && isRefusal(error, 'rate_limited');
        caughtUp = false;
        if (holdRefused) {
          await sleep(UNHELD_PAUSE_MS, signal);
          continue;
        }
        failures += 1;
        onSettled();
        await backOff(error, failures, signal);
      }
    }
    onSettled();
  }

  function pause(): void {
    run?.abort();
    clearTimeout(lateTimer);
  }

  /** Asks now and goes on following. Resolves once caught up, failed or paused. */
  function resume(): Promise<void> {
    pause();
    run = new AbortController();
    expectEndIn(0);
    const { signal } = run;
    return new Promise((resolve) => void follow(signal, resolve));
  }

  function skipBackoff(): void {
    if (backingOff && !run?.signal.aborted) void resume();
  }

  return { store, resume, pause, skipBackoff };
}
