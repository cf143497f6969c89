import assert from 'node:assert';
import {
  CompiledQuery,
  DummyDriver,
  sql,
  type ColumnDataType,
  type Compilable,
  type RawBuilder,
} from 'kysely';
import type pg from 'pg';
import { ask, kyselyWith, withClient, type Db, type Trx } from './database';
import { camelCase } from './plugins';

/** Stands for the values that a statement is given each time it runs. */
export type Placeholders<Params> = { [Key in keyof Params]: RawBuilder<Params[Key]> };

class Placeholder {
  constructor(readonly key: PropertyKey) {}
}

const compiler = kyselyWith(new DummyDriver());

type Build<Params, Row> = (
  db: Db,
  params: Placeholders<Params>,
) => Compilable<Row> | RawBuilder<Row>;

let statementCount = 0;

function compile<Params extends object>(build: Build<Params, unknown>) {
  const placeholders = new Proxy({} as Placeholders<Params>, {
    get: (_, key) => sql.val(new Placeholder(key)),
  });
  const { sql: text, parameters } = build(compiler, placeholders).compile(compiler);
  const named = { name: `s${statementCount++}`, text, rowMode: 'array' };
  return {
    // The driver copies a statement's own properties for each call, and slowly. These are inherited.
    statement: Object.create(named) as typeof named,
    valuesOf: (params: Params) =>
      parameters.map((value) =>
        value instanceof Placeholder ? params[value.key as keyof Params] : value,
      ),
  };
}

function rowsOf({ fields, rows }: pg.QueryResult): unknown[] {
  const keys = fields.map(({ name }) => camelCase(name));
  return rows.map((values: unknown[]) => {
    const row: Record<string, unknown> = {};
    keys.forEach((key, at) => (row[key] = values[at]));
    return row;
  });
}

/** A hot query: built once here, and parsed once a connection by Postgres as a named statement. */
export function prepare<Params extends object, Row>(build: Build<Params, Row>) {
  const { statement, valuesOf } = compile(build);
  return async (db: Db | Trx, params: Params): Promise<Row[]> => {
    const values = valuesOf(params);
    if ('pipeline' in db) return rowsOf(await db.pipeline.send(statement, values)) as Row[];
    if (db.isTransaction) {
      return (await db.executeQuery<Row>(CompiledQuery.raw(statement.text, values))).rows;
    }
    return rowsOf(await withClient(db, (client) => ask(client, statement, values))) as Row[];
  };
}

/** What a statement that was sent ahead has found. It can be read once the transaction has committed. */
export type LaterRows<Row> = () => Row[];

/**
 * Like `prepare`, for a statement on whose result the rest of the transaction does not depend. It is
 * not waited for, so it shares the next round trip, and a failure shows there.
 */
export function prepareAhead<Params extends object, Row>(build: Build<Params, Row>) {
  const { statement, valuesOf } = compile(build);
  return ({ pipeline }: Trx, params: Params): Promise<LaterRows<Row>> => {
    let answer: pg.QueryResult | undefined;
    pipeline.sendAhead(statement, valuesOf(params), (result) => (answer = result));
    return Promise.resolve(() => {
      assert(answer, 'The statement has not been answered yet');
      return rowsOf(answer) as Row[];
    });
  };
}

/** A list whose length Postgres could see would make it plan each call anew. */
export const opaqueList = (
  values: RawBuilder<unknown>,
  type: ColumnDataType,
): RawBuilder<unknown> => sql`(select ${values}::${sql.raw(type)}[])::${sql.raw(type)}[]`;
