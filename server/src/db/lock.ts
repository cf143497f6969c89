import { sql } from 'kysely';
import type { Trx } from './database';
import { opaqueList, prepare, type Placeholders } from './prepare';

const LOCK_ORDER = ['users', 'shops', 'repairs'] as const;

type Rows = Record<(typeof LOCK_ORDER)[number], string[]>;

// No condition holds, so `case` runs them all, and in this order.
const takeLocks = prepare((_, ids: Placeholders<Rows>) => {
  const steps = LOCK_ORDER.map(
    (table) => sql`when 0 > (select count(*) from (
      select from ${sql.table(table)} where id = any(${opaqueList(ids[table], 'uuid')})
      order by id for no key update
    ) as locked) then null`,
  );
  return sql`select case ${sql.join(steps, sql` `)} end`;
});

/** Takes all of a transaction's row locks, in the one order that cannot deadlock. */
export async function lockRows(trx: Trx, rows: Partial<Rows>): Promise<void> {
  const { users = [], shops = [], repairs = [] } = rows;
  await takeLocks(trx, { users, shops, repairs });
}
