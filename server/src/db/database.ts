import assert from 'node:assert';
import {
  Kysely,
  PostgresAdapter,
  PostgresDriver,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type Driver,
  type PostgresPoolClient,
  type Transaction,
} from 'kysely';
import type pg from 'pg';
import type { Pipeline } from './pipeline';
import { plugins } from './plugins';
import type { Connections } from './shared-pool';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

/** Those who wait for writes: held calls, and each queue's worker. */
export interface Waiters {
  changes: { announce: (partyIds: string[]) => void };
  workers: ReadonlyMap<string, { wake: () => void }>;
}
export type AfterCommit = (waiters: Waiters) => void;

/** For work that nobody waits on, which may run without a server. */
export type PlainTrx = Transaction<Tables>;

/** A step that takes one of these runs inside its caller's transaction, and must use only it. */
export type Trx = PlainTrx & { pipeline: Pipeline; afterCommit: (hook: AfterCommit) => void };

export const kyselyWith = (driver: Driver): Db =>
  new Kysely({
    plugins,
    dialect: {
      createAdapter: () => new PostgresAdapter(),
      createDriver: () => driver,
      createIntrospector: (db) => new PostgresIntrospector(db),
      createQueryCompiler: () => new PostgresQueryCompiler(),
    },
  });

/**
 * With the driver's own promise, V8 keeps every result until its next full collection, because the
 * closure that the driver stores is made in the old generation.
 */
export const ask = (client: pg.ClientBase, statement: pg.QueryConfig | string, values: unknown[]) =>
  new Promise<pg.QueryResult>((resolve, reject) => {
    client.query(statement as string, values, (error: Error | null, result) => {
      if (error) reject(error);
      else resolve(result);
    });
  });

async function connectForKysely(pool: Connections): Promise<PostgresPoolClient> {
  const client = await pool.connect();
  const query = (text: string, values: unknown[]): unknown => ask(client, text, values);
  return {
    query: query as PostgresPoolClient['query'],
    release: () => {
      client.release();
    },
  };
}

const pools = new WeakMap<Db, Connections>();

export function createDatabase(pool: Connections): Db {
  const forKysely = { connect: () => connectForKysely(pool), end: () => pool.end() };
  const db = kyselyWith(new PostgresDriver({ pool: forKysely }));
  pools.set(db, pool);
  return db;
}

/** Lends one of the driver's own connections, for what Kysely lacks: named statements and pipelines. */
export async function withClient<Result>(
  db: Db,
  work: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const pool = pools.get(db);
  assert(pool, 'Only a whole database has connections to lend');
  const client = await pool.connect();
  try {
    return await work(client);
  } finally {
    client.release();
  }
}
