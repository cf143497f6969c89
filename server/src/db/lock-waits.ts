import { setTimeout as sleep } from 'node:timers/promises';
import { Turns } from '../turns';
import { RowBusy, type Row } from './lock';
import { isLockBusy } from './outage';

/** With a last wait inside Postgres on top, a write has its answer within five seconds. */
const PATIENCE_MS = 3500;
const PAUSE_MS = { first: 10, longest: 200 };
const POOL_SHARE = 1 / 3;

/** One try at a transaction. Given rows, it first waits for those inside Postgres. */
type Attempt<Result> = (awaited?: Row[]) => Promise<Result>;
type Outcome<Result> = { result: Result } | Error;

function outcomeOf<Result>(attempt: Promise<Result>): Promise<Outcome<Result>> {
  return attempt.then(
    (result) => ({ result }),
    (error: unknown) => {
      if (isLockBusy(error)) return error;
      throw error;
    },
  );
}

/** Postgres does not say which lock timed out, so all of those share a line. */
const lineFor = (obstacle: Error) =>
  obstacle instanceof RowBusy ? obstacle.row.join() : 'unknown';

/**
 * Keeps writes that meet a locked row from filling the pool. They line up behind that row with no
 * connection and no lock, and only the first of a few lines may wait inside Postgres.
 */
export class LockWaits {
  private readonly lines = new Turns({ atOnce: 1 });
  private readonly spareConnections: Turns;

  constructor(poolSize: number) {
    this.spareConnections = new Turns({ atOnce: Math.floor(poolSize * POOL_SHARE) });
  }

  async retry<Result>(attempt: Attempt<Result>): Promise<Result> {
    const deadline = performance.now() + PATIENCE_MS;
    let patience: AbortSignal | undefined;
    const met = new Map<string, Row>();
    let outcome = await outcomeOf(attempt());
    while (outcome instanceof Error) {
      const obstacle = outcome;
      const left = Math.ceil(deadline - performance.now());
      if (left <= 0) throw obstacle;
      const signal = (patience ??= AbortSignal.timeout(left));

      const line = lineFor(obstacle);
      const isBack = met.has(line);
      if (obstacle instanceof RowBusy) met.set(line, obstacle.row);
      else met.clear();
      // Rows that are busy by turns may never be free together. None of them has proved stuck, so
      // the write may hold one while it waits for the next.
      const next = isBack
        ? this.lines.run('several', () => outcomeOf(attempt([...met.values()])), signal)
        : this.lines.run(line, () => this.getPast(obstacle, attempt, signal), signal);
      outcome = await next.catch((error: unknown) => {
        throw error === signal.reason ? obstacle : error;
      });
    }
    return outcome.result;
  }

  /** Tries until it is past this obstacle. Another may still stop it. */
  private async getPast<Result>(obstacle: Error, attempt: Attempt<Result>, patience: AbortSignal) {
    for (let pause = PAUSE_MS.first; ; pause = Math.min(2 * pause, PAUSE_MS.longest)) {
      const outcome = await outcomeOf(
        obstacle instanceof RowBusy
          ? this.waitIfSpare(obstacle.row, attempt, pause)
          : sleep(pause).then(() => attempt()),
      );
      if (!(outcome instanceof Error) || lineFor(outcome) !== lineFor(obstacle)) return outcome;
      patience.throwIfAborted();
    }
  }

  /** Lines take turns at the spare connections. With none after the pause, it tries its luck. */
  private waitIfSpare<Result>(row: Row, attempt: Attempt<Result>, pauseMs: number) {
    const pause = AbortSignal.timeout(pauseMs);
    return this.spareConnections
      .run('any', () => attempt([row]), pause)
      .catch((error: unknown) => {
        if (error === pause.reason) return attempt();
        throw error;
      });
  }
}
