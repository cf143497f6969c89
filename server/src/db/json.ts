import { sql, type Expression, type RawBuilder } from 'kysely';

declare const parsed: unique symbol;

/** A `Value` on its way from Postgres to `sendJson` unparsed. Only this file joins such texts. */
export type JsonText<Value> = string & { [parsed]: Value };

/** For the driver to parse. */
export const asValue = <Value>(json: Expression<JsonText<Value>>) => sql<Value>`(${json})::json`;

/**
 * An aggregate: a run of a list's items, to be given to `objectJson` as if it were one. They keep
 * the order of a subquery, so long as nothing is joined to that.
 */
export const jsonItems = <Value>(item: Expression<JsonText<Value>>) =>
  sql<JsonText<Value> | null>`string_agg(${item}, ',')`;

/** The same as a whole list. */
export const jsonList = <Value>(item: Expression<JsonText<Value>>) =>
  sql<JsonText<Value[]>>`concat('[', ${jsonItems(item)}, ']')`;

/** Reads a statement's one `jsonList`, which is several times as quick as a row for each item. */
export const parseList = <Value>([row]: { list: JsonText<Value[]> }[]) =>
  JSON.parse(row?.list ?? '[]') as Value[];

type Lists<Items> = { [Key in keyof Items]: Items[Key][] };

/** A whole answer, ready to send. */
export type JsonBytes<Value> = Buffer & { [parsed]: Value };

export const plainJson = <Value>(value: Value) => JSON.stringify(value) as JsonText<Value>;

/** Bytes for each UTF-16 code unit. */
const [USUAL_BYTES, MOST_BYTES] = [1.2, 3];
const LONGEST_CHARACTER_BYTES = 4;

/** Joining a page's texts first takes several times as long, and measuring their bytes twice. */
function encodeAll(texts: string[], bytesEach = USUAL_BYTES): Buffer {
  const length = texts.reduce((sum, text) => sum + text.length, 0);
  const room = Math.ceil(length * bytesEach);
  const bytes = Buffer.allocUnsafe(room + LONGEST_CHARACTER_BYTES);
  let written = 0;
  for (const text of texts) written += bytes.write(text, written);
  const mayBeCut = written > room;
  return mayBeCut ? encodeAll(texts, MOST_BYTES) : bytes.subarray(0, written);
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

/** An object with some plain `fields` added. Neither may be empty. */
export const withFields = <Fields extends object, Value>(fields: Fields, object: JsonText<Value>) =>
  `${JSON.stringify(fields).slice(0, -1)},${object.slice(1)}` as JsonText<Fields & Value>;

/** A string names a column. */
type Source = string | Expression<unknown>;

const valueOf = (source: Source) => (typeof source === 'string' ? sql.ref(source) : source);

/** A member's value as JSON text, which is never null. */
class Written {
  constructor(
    readonly text: Expression<unknown>,
    readonly quote = '',
  ) {}
}

/** For a number, a boolean or JSON, whose text is JSON as it stands. */
export const bare = (source: Source) =>
  new Written(sql`coalesce((${valueOf(source)})::text, 'null')`);

/** For an id, an instant or a word from a fixed list, if it is never null. Nothing is escaped. */
export const quoted = (source: Source) => new Written(valueOf(source), '"');

const escaped = (source: Source) => new Written(sql`coalesce(to_json(${valueOf(source)}), 'null')`);

const MOST_ARGUMENTS = 100;

function concat(parts: Expression<unknown>[]): RawBuilder<unknown> {
  if (parts.length <= MOST_ARGUMENTS) return sql`concat(${sql.join(parts)})`;
  return concat([concat(parts.slice(0, MOST_ARGUMENTS)), ...parts.slice(MOST_ARGUMENTS)]);
}

/**
 * An object with exactly the keys of `Shape`. Any value is safe as it is, and `bare` and `quoted`
 * only save time. Postgres's own builders escape each key and look up each type again for every row.
 */
export function jsonObject<Shape>(
  fields: Record<keyof Shape, Source | Written>,
): RawBuilder<JsonText<Shape>> {
  const parts: Expression<unknown>[] = [];
  let openQuote = '';
  for (const [key, field] of Object.entries<Source | Written>(fields)) {
    const { text, quote } = field instanceof Written ? field : escaped(field);
    parts.push(sql.lit(`${parts.length > 0 ? `${openQuote},` : '{'}"${key}":${quote}`), text);
    openQuote = quote;
  }
  return concat([...parts, sql.lit(`${openQuote}}`)]).$castTo();
}

/** The fields of both objects, as JSON text. The first may be null, and neither may be empty. */
export const mergedJsonText = <First, Second>(
  first: Expression<JsonText<First> | null>,
  second: Expression<JsonText<Second>>,
): RawBuilder<JsonText<Partial<First> & Second>> =>
  sql`coalesce(left(${first}, -1) || ',', '{') || right(${second}, -1)`;

/** A timestamp as `Date.toISOString` writes it. */
export const isoInstant = (source: Source): RawBuilder<string> =>
  sql`to_char(${valueOf(source)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
