import { sql, type Expression, type RawBuilder } from 'kysely';

declare const parsed: unique symbol;

/** A `Value` on its way from Postgres to `sendJson` unparsed. Only this file joins such texts. */
export type JsonText<Value> = string & { [parsed]: Value };

export const jsonText = <Value>(json: Expression<Value>) => sql<JsonText<Value>>`(${json})::text`;

/** An aggregate: a run of a list's items, to be given to `objectJson` as if it were one. */
export const jsonItems = <Value>(item: Expression<JsonText<Value>>, orderColumn: string) =>
  sql<JsonText<Value> | null>`string_agg(${item}, ',' order by ${sql.ref(orderColumn)})`;

type Lists<Items> = { [Key in keyof Items]: Items[Key][] };

/** A whole answer, ready to send. */
export type JsonBytes<Value> = Buffer & { [parsed]: Value };

export const plainJson = <Value>(value: Value) => JSON.stringify(value) as JsonText<Value>;

/** Joining a page's texts first, and then encoding that, takes several times as long. */
function encodeAll(texts: string[]): Buffer {
  const bytes = Buffer.allocUnsafe(texts.reduce((sum, text) => sum + Buffer.byteLength(text), 0));
  let written = 0;
  for (const text of texts) written += bytes.write(text, written);
  return bytes;
}

/** An object of plain `fields`, and of at least one list whose items are JSON text already. */
export function objectJson<Fields extends object, Items extends object>(
  fields: Fields,
  lists: { [Key in keyof Items]: JsonText<Items[Key]>[] },
): JsonBytes<Fields & NoInfer<Lists<Items>>> {
  const texts: string[] = [];
  for (const [key, items] of Object.entries<string[]>(lists)) {
    texts.push(`${texts.length > 0 ? '],' : '{'}"${key}":[`);
    for (const [at, item] of items.entries()) {
      if (at > 0) texts.push(',');
      texts.push(item);
    }
  }
  const rest = JSON.stringify(fields).slice(1);
  texts.push(rest === '}' ? ']}' : `],${rest}`);
  return encodeAll(texts) as JsonBytes<Fields & Lists<Items>>;
}

/** An object of plain `fields`, which may not be empty, and one member that is JSON text already. */
export const withMember = <Fields extends object, Key extends string, Value>(
  fields: Fields,
  key: Key,
  member: JsonText<Value>,
) =>
  `${JSON.stringify(fields).slice(0, -1)},"${key}":${member}}` as JsonText<
    Fields & Record<Key, Value>
  >;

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
export const mergedJsonText = <First, Second>(
  first: Expression<First | null>,
  second: Expression<Second>,
): RawBuilder<JsonText<Partial<First> & Second>> =>
  sql`coalesce(left(${jsonText(first)}, -1) || ',', '{') || right(${jsonText(second)}, -1)`;

/** A timestamp column as `Date.toISOString` writes it. */
export const isoInstant = (column: string): RawBuilder<string> =>
  sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
