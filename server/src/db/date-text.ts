import { sql } from 'kysely';

/** A date column, read as text like 2027-12-25 so that no time zone can shift it. */
export const dateText = (column: string) =>
  sql<string | null>`to_char(${sql.ref(column)}, 'YYYY-MM-DD')`;
