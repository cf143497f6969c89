import { setTimeout as sleep } from 'node:timers/promises';
import { Turns } from '../turns';
import { RowBusy, type Row } from './lock';
import { isLockBusy } from './outage';

/** With a last wait inside Postgres on top, a write has its answer within five seconds. */
const PATIENCE_MS = 3500;
const PAUSE_MS = { first: 2, longest: 200 };
const POOL_SHARE = 1 / 3;

/** One try at a transaction. Given a row, it first waits for that inside Postgres. */
type Attempt<Result> = (awaited?: Row) => Promise<Result>;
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
  private spareConnections: number;

  constructor(poolSize: number) {
    this.spareConnections = Math.floor(poolSize * POOL_SHARE);
  }

  async retry<Result>(attempt: Attempt<Result>): Promise<Result> {
    const deadline = performance.now() + PATIENCE_MS;
    let patience: AbortSignal | undefined;
    let outcome = await outcomeOf(attempt());
    while (outcome instanceof Error) {
      const obstacle = outcome;
      const left = Math.ceil(deadline - performance.now());
      if (left <= 0) throw obstacle;
      const signal = (patience ??= AbortSignal.timeout(left));
      outcome = await this.retryInLine(obstacle, attempt, signal).catch((error: unknown) => {
        throw error === signal.reason ? obstacle : error;
      });
    }
    return outcome.result;
  }

  /** Tries until it is past this obstacle. Another may still stop it. */
  private retryInLine<Result>(obstacle: Error, attempt: Attempt<Result>, patience: AbortSignal) {
    const line = lineFor(obstacle);
    const persist = async () => {
      for (let pause = PAUSE_MS.first; ; pause = Math.min(2 * pause, PAUSE_MS.longest)) {
        const outcome = await outcomeOf(this.waitIfSpare(obstacle, attempt));
        if (!(outcome instanceof Error) || lineFor(outcome) !== line) return outcome;
        await sleep(pause);
        patience.throwIfAborted();
      }
    };
    return this.lines.run(line, persist, patience);
  }

  private waitIfSpare<Result>(obstacle: Error, attempt: Attempt<Result>): Promise<Result> {
    if (this.spareConnections === 0 || !(obstacle instanceof RowBusy)) return attempt();
    this.spareConnections -= 1;
    return attempt(obstacle.row).finally(() => (this.spareConnections += 1));
  }
}
