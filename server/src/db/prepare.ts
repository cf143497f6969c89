import {
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  sql,
  type ColumnDataType,
  type Compilable,
  type PostgresPool,
  type PostgresPoolClient,
  type RawBuilder,
} from 'kysely';
import { plugins } from './plugins';
import type { Connections } from './shared-pool';
import type { Tables } from './tables';

/** Stands for the values that a statement is given each time it runs. */
export type Placeholders<Params> = { [Key in keyof Params]: RawBuilder<Params[Key]> };

class Placeholder {
  constructor(readonly key: PropertyKey) {}
}

const compiler = new Kysely<Tables>({
  plugins,
  dialect: {
    createAdapter: () => new PostgresAdapter(),
    createDriver: () => new DummyDriver(),
    createIntrospector: (db) => new PostgresIntrospector(db),
    createQueryCompiler: () => new PostgresQueryCompiler(),
  },
});

const statementNames = new Map<string, string>();

/** A hot query: built once here, and parsed once a connection by Postgres as a named statement. */
export function prepare<Params extends object, Row>(
  build: (db: Kysely<Tables>, params: Placeholders<Params>) => Compilable<Row> | RawBuilder<Row>,
): (db: Kysely<Tables>, params: Params) => Promise<Row[]> {
  const placeholders = new Proxy({} as Placeholders<Params>, {
    get: (_, key) => sql.val(new Placeholder(key)),
  });
  const query = build(compiler, placeholders).compile(compiler);
  if (!statementNames.has(query.sql)) statementNames.set(query.sql, `s${statementNames.size}`);

  return async (db, params) => {
    const parameters = query.parameters.map((value) =>
      value instanceof Placeholder ? params[value.key as keyof Params] : value,
    );
    const { rows } = await db.executeQuery<Row>({ ...query, parameters });
    return rows;
  };
}

/** A list whose length Postgres could see would make it plan each call anew. */
export const opaqueList = (
  values: RawBuilder<unknown>,
  type: ColumnDataType,
): RawBuilder<unknown> => sql`(select ${values}::${sql.raw(type)}[])::${sql.raw(type)}[]`;

/** Kysely has no named statements, so the pool that it is given adds the names. */
export const namingStatements = (pool: Connections): PostgresPool => ({
  end: () => pool.end(),
  async connect() {
    const client = await pool.connect();
    const query = (text: string, values: unknown[]): unknown =>
      client.query({ name: statementNames.get(text), text, values });
    return {
      query: query as PostgresPoolClient['query'],
      release: () => {
        client.release();
      },
    };
  },
});
