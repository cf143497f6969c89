import { Kysely, PostgresDialect, type Transaction } from 'kysely';
import { plugins } from './plugins';
import { namingStatements } from './prepare';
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
export type Trx = PlainTrx & { afterCommit: (hook: AfterCommit) => void };

export const createDatabase = (pool: Connections): Db =>
  new Kysely({ dialect: new PostgresDialect({ pool: namingStatements(pool) }), plugins });
