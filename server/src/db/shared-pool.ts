import type pg from 'pg';
import { CONNECT_TIMEOUT_MS } from './connection';

export interface Connections {
  connect: () => Promise<pg.PoolClient>;
  end: () => Promise<void>;
}

interface Share {
  inUse: number;
  /** The number of its latest turn. */
  servedAs: number;
  waiting: Set<() => void>;
}

const timedOut = () =>
  Object.assign(new Error('No database connection came free'), { code: 'ETIMEDOUT' });

/**
 * Keeps one kind of work from queueing behind another. Any share may use the whole pool, but a
 * connection that comes free goes to the waiting share that has the fewest. All work moves on by
 * its statements, so this shares out the event loop too.
 */
export class SharedPool {
  private readonly shares: Share[] = [];
  private readonly holders = new WeakMap<pg.PoolClient, Share>();
  private free: number;
  private turns = 0;

  constructor(private readonly pool: pg.Pool) {
    this.free = pool.options.max;
    pool.on('release', (_error, client) => {
      const share = this.holders.get(client);
      this.holders.delete(client);
      if (share) this.passOn(share);
    });
  }

  /** How many wait for a connection. */
  get waiting(): number {
    return this.shares.reduce((all, { waiting }) => all + waiting.size, 0);
  }

  addShare(): Connections {
    const share: Share = { inUse: 0, servedAs: 0, waiting: new Set() };
    this.shares.push(share);
    return { connect: () => this.connect(share), end: () => this.pool.end() };
  }

  private async connect(share: Share): Promise<pg.PoolClient> {
    if (this.free > 0) this.grant(share);
    else await this.waitIn(share);
    try {
      const client = await this.pool.connect();
      this.holders.set(client, share);
      return client;
    } catch (error) {
      this.passOn(share);
      throw error;
    }
  }

  private waitIn(share: Share): Promise<void> {
    return new Promise((resolve, reject) => {
      const start = () => {
        clearTimeout(patience);
        share.waiting.delete(start);
        this.grant(share);
        resolve();
      };
      const patience = setTimeout(() => {
        share.waiting.delete(start);
        reject(timedOut());
      }, CONNECT_TIMEOUT_MS);
      share.waiting.add(start);
    });
  }

  private grant(share: Share): void {
    this.free -= 1;
    share.inUse += 1;
    share.servedAs = ++this.turns;
  }

  private passOn(from: Share): void {
    this.free += 1;
    from.inUse -= 1;
    const [neediest] = this.shares
      .filter(({ waiting }) => waiting.size > 0)
      .sort((a, b) => a.inUse - b.inUse || a.servedAs - b.servedAs);
    const [start] = neediest?.waiting ?? [];
    start?.();
  }
}
