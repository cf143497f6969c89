import { sql, type Expression } from 'kysely';
import type { Db, Trx } from './database';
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

function lockUntilBusy(idsOf: (table: Table) => Expression<unknown>) {
  const firstBusy = TABLES.map((table) => {
    const row = sql`select from ${sql.table(table)} where id = wanted.id`;
    return sql`(
      select array[${sql.lit(table)}, id::text] from (select ${idsOf(table)} as id) as wanted
      where case when exists (${row} for no key update skip locked) then false
        else exists (${row} offset 0) end
      limit 1)`;
  });
  return sql`coalesce(${sql.join(firstBusy)}) as busy`;
}

interface Tried {
  busy: Row | null;
}

const tryLocks = prepare(
  (_, ids: Placeholders<Rows>) =>
    sql<Tried>`select ${lockUntilBusy((table) => sql`unnest(${opaqueList(ids[table], 'uuid')})`)}`,
);

/**
 * Takes all of a transaction's row locks. It never waits, so it cannot deadlock: if a row is busy,
 * `transact` lets go of the others and starts again with that one.
 */
export async function lockRows(trx: Trx, rows: Partial<Rows>): Promise<void> {
  const { users = [], shops = [], repairs = [] } = rows;
  const [result] = await tryLocks(trx, { users, shops, repairs });
  if (result?.busy) throw new RowBusy(result.busy);
}

/** Like `lockRows`, for the one row of each table that a query names. It gives those, if any. */
export function prepareLocks<Params extends object>(
  find: (db: Db, params: Placeholders<Params>) => Expression<Record<Table, string>>,
) {
  const tryFound = prepare(
    (db, params: Placeholders<Params>) => sql<Tried & Record<Table, string>>`
      select found.*, ${lockUntilBusy((table) => sql.ref(`found.${table}`))}
      from (select * from ${find(db, params)} as found offset 0) as found`,
  );
  return async (trx: Trx, params: Params) => {
    const [found] = await tryFound(trx, params);
    if (found?.busy) throw new RowBusy(found.busy);
    return found;
  };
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
