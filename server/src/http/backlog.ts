import { setImmediate as nextTurn } from 'node:timers/promises';
import { LIMITS } from '@mendlane/domain';

/** A burst that is worked off sooner is no overload. */
const LASTING_MS = 1000;
/** However long the process stood still, that alone does not show that it cannot keep up. */
const MOST_MS_A_LOOK = 400;
/** A mail takes some 40 turns of the event loop, ten at a time. This leaves room for one a call. */
const TURNS_A_CALL = 4;

/**
 * Tells lasting overload from a burst or a stall. The backlog is counted in calls and not in time,
 * so a slow machine with little to do refuses nothing.
 */
export class Backlog {
  /** Rises while the backlog is full, and falls while it is not. */
  private strainMs = 0;
  private wasFull = false;
  /** These came while the last turn of the event loop ran, and so are the loop's own queue. */
  private begunThisTurn = 0;
  private readonly line: (() => void)[] = [];

  constructor(private readonly pool: { readonly waiting: number }) {}

  /** Begins a call, now or in its turn. False if there is no room for it. */
  admit(begin: () => void): boolean {
    const isFull = this.isFull();
    this.wasFull ||= isFull;
    if (this.strainMs < LASTING_MS) {
      if (++this.begunThisTurn === 1) setImmediate(() => (this.begunThisTurn = 0));
      begin();
      return true;
    }
    if (!isFull && this.line.push(begin) === 1) void this.beginOneByOne();
    return !isFull;
  }

  look(sinceLastMs: number): void {
    const step = Math.min(sinceLastMs, MOST_MS_A_LOOK) * (this.wasFull || this.isFull() ? 1 : -1);
    // It rises past the mark, so that a short lull does not let another second's backlog in.
    this.strainMs = Math.max(0, Math.min(this.strainMs + step, 3 * LASTING_MS));
    this.wasFull = false;
  }

  private async beginOneByOne(): Promise<void> {
    while (this.line.length > 0) {
      for (let turn = 0; turn < TURNS_A_CALL; turn++) await nextTurn();
      this.line.shift()?.();
    }
  }

  private isFull(): boolean {
    return this.pool.waiting + this.begunThisTurn + this.line.length >= LIMITS.backlogCalls;
  }
}
