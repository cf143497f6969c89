import assert from 'node:assert';
import type pg from 'pg';
import { CONNECT_TIMEOUT_MS } from './connection';

export interface Connections {
  connect: () => Promise<pg.PoolClient>;
  end: () => Promise<void>;
}

interface Share {
  isBackground: boolean;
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
 *
 * Postgres plans a statement anew on each connection, six times over. So requests take the first
 * connection that is free and background work the last, and each mostly finds its own plans.
 */
export class SharedPool {
  private readonly shares: Share[] = [];
  /** For each connection. */
  private readonly holders: (Share | undefined)[];
  private readonly lent = new WeakSet<pg.PoolClient>();
  private turns = 0;

  /** Each is a pool of one, which opens its connection when needed and replaces a lost one. */
  constructor(private readonly connections: pg.Pool[]) {
    this.holders = connections.map(() => undefined);
    for (const [at, connection] of connections.entries()) {
      connection.on('release', (_error, client) => {
        if (this.lent.delete(client)) this.passOn(at);
      });
    }
  }

  /** How many wait for a connection. */
  get waiting(): number {
    return this.shares.reduce((all, { waiting }) => all + waiting.size, 0);
  }

  addShare({ isBackground = false } = {}): Connections {
    const share: Share = { isBackground, inUse: 0, servedAs: 0, waiting: new Set() };
    this.shares.push(share);
    return { connect: () => this.connect(share), end: () => this.end() };
  }

  async end(): Promise<void> {
    await Promise.all(this.connections.map((connection) => connection.end()));
  }

  private async connect(share: Share): Promise<pg.PoolClient> {
    const at = this.holders.includes(undefined) ? this.grant(share) : await this.waitIn(share);
    try {
      const client = await this.connections[at]?.connect();
      assert(client);
      this.lent.add(client);
      return client;
    } catch (error) {
      this.passOn(at);
      throw error;
    }
  }

  private waitIn(share: Share): Promise<number> {
    return new Promise((resolve, reject) => {
      const start = () => {
        clearTimeout(patience);
        share.waiting.delete(start);
        resolve(this.grant(share));
      };
      const patience = setTimeout(() => {
        share.waiting.delete(start);
        reject(timedOut());
      }, CONNECT_TIMEOUT_MS);
      share.waiting.add(start);
    });
  }

  private grant(share: Share): number {
    const { holders } = this;
    const at = share.isBackground ? holders.lastIndexOf(undefined) : holders.indexOf(undefined);
    holders[at] = share;
    share.inUse += 1;
    share.servedAs = ++this.turns;
    return at;
  }

  private passOn(at: number): void {
    const from = this.holders[at];
    if (from) from.inUse -= 1;
    this.holders[at] = undefined;
    const [neediest] = this.shares
      .filter(({ waiting }) => waiting.size > 0)
      .sort((a, b) => a.inUse - b.inUse || a.servedAs - b.servedAs);
    const [start] = neediest?.waiting ?? [];
    start?.();
  }
}
