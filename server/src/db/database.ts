import { Kysely, PostgresDialect, type Transaction } from 'kysely';
import type pg from 'pg';
import { plugins } from './plugins';
import { namingStatements } from './prepare';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

/** A step that takes one of these runs inside its caller's transaction, and must use only it. */
export type Trx = Transaction<Tables>;

export const createDatabase = (pool: pg.Pool): Db =>
  new Kysely({ dialect: new PostgresDialect({ pool: namingStatements(pool) }), plugins });
