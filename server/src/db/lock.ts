import { sql } from 'kysely';
import type { Trx } from './database';
import { prepare, type Placeholders } from './prepare';

const LOCK_ORDER = ['users', 'shops', 'repairs'] as const;

const locks = LOCK_ORDER.map((table) => ({
  table,
  take: prepare(
    (_, { ids }: Placeholders<{ ids: string[] }>) =>
      sql`select from ${sql.table(table)} where id = any(${ids}) order by id for no key update`,
  ),
}));

/** Takes all of a transaction's row locks, in the one order that cannot deadlock. */
export async function lockRows(
  trx: Trx,
  rows: Partial<Record<(typeof LOCK_ORDER)[number], string[]>>,
): Promise<void> {
  for (const { table, take } of locks) {
    const ids = rows[table];
    if (ids) await take(trx, { ids });
  }
}
