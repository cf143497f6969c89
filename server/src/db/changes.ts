import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { listen } from './listen';
import type { DatabaseSettings } from './pool';
import type { Connections } from './shared-pool';
import { Watch } from './watch';

export const CHANNEL = 'mendlane_changes';
// Postgres takes 8,000 bytes, and a key is a UUID.
const KEYS_A_NOTIFICATION = 200;
const BETWEEN_NOTIFICATIONS_MS = 10;

/** Wakes held calls, in this process and the others. It is only a hint: the woken read again. */
export class Changes {
  private readonly processId = randomUUID();
  private readonly watches = new Map<string, Set<Watch>>();
  private stopListening: (() => Promise<void>) | undefined;
  private released = false;
  private untold: string[] = [];
  private telling = Promise.resolve();

  constructor(
    private readonly pool: Connections,
    private readonly onLost: (error: unknown) => void,
  ) {}

  async start({ DATABASE_URL, DATABASE_POOL_SIZE }: DatabaseSettings): Promise<void> {
    // A pool of one means a database with no connection to spare.
    if (DATABASE_POOL_SIZE === 1) return;
    this.stopListening = await listen(DATABASE_URL, CHANNEL, {
      onLost: this.onLost,
      onListening: () => {
        this.wake(this.watches.keys());
      },
      onMessage: (payload) => {
        const [sender, ...keys] = payload.split(' ');
        if (sender !== this.processId) this.wake(keys);
      },
    });
  }

  watch(key: string, milliseconds: number): Watch {
    const watches = this.watches.get(key) ?? new Set();
    const watch = new Watch(this.released ? 0 : milliseconds, () => {
      watches.delete(watch);
      if (watches.size === 0) this.watches.delete(key);
    });
    this.watches.set(key, watches.add(watch));
    return watch;
  }

  /** Call after the commit: a NOTIFY inside a transaction makes all commits queue for the disk. */
  announce(keys: string[]): void {
    this.wake(keys);
    if (!this.stopListening) return;
    const isTelling = this.untold.length > 0;
    this.untold = this.untold.concat(keys);
    if (!isTelling) this.telling = this.tellOthers();
  }

  /** Ends every watch, now and from now on, so that held calls do not hold up a shutdown. */
  release(): void {
    this.released = true;
    for (const watches of this.watches.values()) for (const watch of watches) watch.end();
  }

  async stop(): Promise<void> {
    await this.telling;
    await this.stopListening?.();
  }

  /** One notification at a time, so that a rush of changes shares them. */
  private async tellOthers(): Promise<void> {
    while (this.untold.length > 0) {
      const keys = this.untold.slice(0, KEYS_A_NOTIFICATION);
      const payload = [this.processId, ...keys].join(' ');
      await this.notify(payload).catch(this.onLost);
      await sleep(BETWEEN_NOTIFICATIONS_MS);
      this.untold.splice(0, keys.length);
    }
  }

  private async notify(payload: string): Promise<void> {
    const client = await this.pool.connect();
    try {
      await client.query('select pg_notify($1, $2)', [CHANNEL, payload]);
    } finally {
      client.release();
    }
  }

  private wake(keys: Iterable<string>): void {
    for (const key of keys) for (const watch of this.watches.get(key) ?? []) watch.wake();
  }
}
