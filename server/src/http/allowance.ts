import { LRUCache } from 'lru-cache';

// Past this the quietest client is forgotten, whose allowance has most likely refilled anyway.
const CLIENTS_KEPT = 20_000;

/** A token bucket for each client: `burst` calls at once, refilled at `perSecond`. */
export class Allowance {
  private readonly buckets = new LRUCache<string, { calls: number; at: number }>({
    // With `max`, it would set aside room for all of them at once.
    maxSize: CLIENTS_KEPT,
    sizeCalculation: () => 1,
  });

  constructor(
    private readonly burst: number,
    private readonly perSecond: number,
  ) {}

  /** False if the client has no call left, which then costs it nothing. */
  take(client: string, nowMs: number): boolean {
    let bucket = this.buckets.get(client);
    if (!bucket) this.buckets.set(client, (bucket = { calls: this.burst, at: nowMs }));
    // The clock may have been set back.
    const seconds = Math.max(0, nowMs - bucket.at) / 1000;
    bucket.calls = Math.min(this.burst, bucket.calls + seconds * this.perSecond);
    bucket.at = nowMs;
    if (bucket.calls < 1) return false;
    bucket.calls -= 1;
    return true;
  }
}
