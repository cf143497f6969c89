import { LIMITS } from '@mendlane/domain';

/** A burst that is worked off sooner is no overload. */
const LASTING_MS = 1000;
/** However long the process stood still, that alone does not show that it cannot keep up. */
const MOST_MS_A_LOOK = 400;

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

  constructor(private readonly pool: { readonly waiting: number }) {}

  /** False if there is no room for another call. */
  admit(): boolean {
    const isFull = this.isFull();
    this.wasFull ||= isFull;
    if (isFull && this.strainMs >= LASTING_MS) return false;
    if (++this.begunThisTurn === 1) setImmediate(() => (this.begunThisTurn = 0));
    return true;
  }

  look(sinceLastMs: number): void {
    const step = Math.min(sinceLastMs, MOST_MS_A_LOOK) * (this.wasFull || this.isFull() ? 1 : -1);
    // It rises past the mark, so that a short lull does not let another second's backlog in.
    this.strainMs = Math.max(0, Math.min(this.strainMs + step, 3 * LASTING_MS));
    this.wasFull = false;
  }

  private isFull(): boolean {
    return this.pool.waiting + this.begunThisTurn >= LIMITS.backlogCalls;
  }
}
