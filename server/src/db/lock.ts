import { sql } from 'kysely';
import type { Trx } from './database';
import { LOCK_NOT_AVAILABLE } from './outage';
import { opaqueList, prepare, type Placeholders } from './prepare';

// The likeliest to be busy comes first.
const TABLES = ['shops', 'users', 'repairs'] as const;

type Table = (typeof TABLES)[number];
type Rows = Record<Table, string[]>;
export type Row = [table: Table, id: string];

export class RowBusy extends Error {
  readonly code = LOCK_NOT_AVAILABLE;

  constructor(readonly row: Row) {
    super(`Another transaction holds a row of ${row[0]}`);
  }
}

const tryLocks = prepare((_, ids: Placeholders<Rows>) => {
  const firstBusy = TABLES.map(
    (table) => sql`(
      select array[${sql.lit(table)}, id::text] from ${sql.table(table)} as wanted
      where id = any(${opaqueList(ids[table], 'uuid')}) and not exists (
        select from ${sql.table(table)} where id = wanted.id for no key update skip locked
      ) limit 1)`,
  );
  return sql<{ busy: Row | null }>`select coalesce(${sql.join(firstBusy)}) as busy`;
});

/**
 * Takes all of a transaction's row locks. It never waits, so it cannot deadlock: if a row is busy,
 * `transact` lets go of the others and starts again with that one.
 */
export async function lockRows(trx: Trx, rows: Partial<Rows>): Promise<void> {
  const { users = [], shops = [], repairs = [] } = rows;
  const [result] = await tryLocks(trx, { users, shops, repairs });
  if (result?.busy) throw new RowBusy(result.busy);
}

/** Only for a transaction that holds no lock yet. All take rows in one order, so none deadlock. */
export async function waitForRows(trx: Trx, rows: Row[]): Promise<void> {
  for (const table of TABLES) {
    const ids = rows.filter(([of]) => of === table).map(([, id]) => id);
    if (ids.length === 0) continue;
    await sql`
      select from ${sql.table(table)} where id = any(${ids}) order by id for no key update
    `.execute(trx);
  }
}
