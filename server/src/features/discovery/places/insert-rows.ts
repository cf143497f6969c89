import { sql, type RawBuilder } from 'kysely';
import type { PlainTrx } from '../../../db/database';

export const BATCH_ROWS = 20_000;

export type ColumnTypes<Row> = Record<keyof Row, 'text' | 'int' | 'float8' | 'bool'>;

/** Many times quicker than the driver's. JSON escapes as Postgres does, but for control characters. */
const arrayLiteral = (values: unknown[]) => `{${JSON.stringify(values).slice(1, -1)}}`;

/**
 * Sends each column as an array, because the embedded database cannot COPY over its socket. No text
 * may hold a control character.
 */
export async function insertRows<Row>(
  trx: PlainTrx,
  table: string,
  types: ColumnTypes<Row>,
  rows: unknown[][],
  onConflict: RawBuilder<unknown> = sql``,
): Promise<void> {
  const columns = sql.join(Object.keys(types).map((column) => sql.ref(column)));
  for (let from = 0; from < rows.length; from += BATCH_ROWS) {
    const batch = rows.slice(from, from + BATCH_ROWS);
    const arrays = Object.values<string>(types).map(
      (type, at) => sql`unnest(${arrayLiteral(batch.map((row) => row[at]))}::${sql.raw(type)}[])`,
    );
    await sql`
      insert into ${sql.table(table)} (${columns})
      select ${sql.join(arrays)} ${onConflict}`.execute(trx);
  }
}
