import { sql, type Expression, type RawBuilder } from 'kysely';

/** JSON as Postgres wrote it, on its way to `sendJson` without being parsed. */
export const jsonText = (json: Expression<unknown>): RawBuilder<string> => sql`(${json})::text`;

/** An object with exactly the keys of `Shape`. A string value names a column. */
export function jsonObject<Shape>(
  fields: Record<keyof Shape, string | Expression<unknown>>,
): RawBuilder<Shape> {
  // Keys come from source code only. They are quoted here because `sql.id` would snake-case them.
  const columns = Object.entries<string | Expression<unknown>>(fields).map(
    ([key, value]) =>
      sql`${typeof value === 'string' ? sql.ref(value) : value} as ${sql.raw(`"${key}"`)}`,
  );
  // Faster than json_build_object, and with no padding.
  return sql`(select row_to_json(fields) from (select ${sql.join(columns)}) as fields)`;
}

/** The fields of both objects, as JSON text. The first may be null, and neither may be empty. */
export const mergedJsonText = (
  first: Expression<unknown>,
  second: Expression<unknown>,
): RawBuilder<string> =>
  sql`coalesce(left(${jsonText(first)}, -1) || ',', '{') || right(${jsonText(second)}, -1)`;

/** A timestamp column as `Date.toISOString` writes it. */
export const isoInstant = (column: string): RawBuilder<string> =>
  sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
