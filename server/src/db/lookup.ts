import DataLoader from 'dataloader';
import { sql, type ColumnDataType, type Expression } from 'kysely';
import type { Db } from './database';
import { opaqueList, prepare, type Placeholders } from './prepare';

// Few, so that a rush is still spread over the pool's connections.
const KEYS_A_STATEMENT = 16;

/**
 * Like `prepare`, for a query so small that its round trip is most of its cost. Calls made in one
 * turn of the event loop share a statement, sent after the last of them, so no answer is stale.
 * They also share its failure: give only values that are known to fit `types`.
 */
export function prepareLookup<Key extends object, Row>(
  types: Record<keyof Key, ColumnDataType>,
  build: (db: Db, key: Placeholders<Key>) => Expression<Row>,
  maxBatchSize = KEYS_A_STATEMENT,
): (db: Db, key: Key) => Promise<Row[]> {
  const names = Object.keys(types) as (keyof Key & string)[];
  const byName = (valueOf: (name: keyof Key & string) => unknown) =>
    Object.fromEntries(names.map((name) => [name, valueOf(name)])) as Record<keyof Key, unknown>;

  const findAll = prepare((db, lists: Placeholders<Record<keyof Key, unknown>>) => {
    const columns = names.map((name) => opaqueList(lists[name], types[name]));
    const key = byName((name) => sql.ref(`asked.${name}`)) as Placeholders<Key>;
    return sql<Row & { askedAs: number }>`
      select asked_as::int - 1 as asked_as, found.*
      from unnest(${sql.join(columns)})
        with ordinality as asked (${sql.join(names.map((name) => sql.id(name)))}, asked_as),
      lateral (select * from (${build(db, key)}) as found offset 0) as found`;
  });

  async function findEach(db: Db, keys: readonly Key[]) {
    const answers = keys.map((): Row[] => []);
    const lists = byName((name) => keys.map((key) => key[name]));
    for (const { askedAs, ...row } of await findAll(db, lists)) answers[askedAs]?.push(row as Row);
    return answers;
  }

  const options = { cache: false, batchScheduleFn: setImmediate, maxBatchSize };
  const loaders = new WeakMap<Db, DataLoader<Key, Row[]>>();
  return (db, key) => {
    if (db.isTransaction) return findEach(db, [key]).then((answers) => answers.flat());
    const loader = loaders.get(db) ?? new DataLoader((keys) => findEach(db, keys), options);
    loaders.set(db, loader);
    return loader.load(key);
  };
}
