import { PostgresDriver, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { kyselyWith, withClient, type Db, type PlainTrx } from './database';
import { Pipeline } from './pipeline';

interface Current {
  pipeline: Pipeline;
}

class PipelineDriver extends PostgresDriver {
  constructor(private readonly current: Current) {
    const query = (text: string, values: unknown[]): unknown => current.pipeline.send(text, values);
    const client = { query: query as PostgresPoolClient['query'], release: () => undefined };
    super({ pool: { connect: () => Promise.resolve(client), end: () => Promise.resolve() } });
  }

  override beginTransaction() {
    this.current.pipeline.sendAhead('begin');
    return Promise.resolve();
  }

  override commitTransaction() {
    return this.current.pipeline.commit();
  }

  override rollbackTransaction() {
    return this.current.pipeline.rollBack();
  }
}

function kyselyOn(client: pg.PoolClient) {
  const current = { pipeline: new Pipeline(client) };
  return { current, db: kyselyWith(new PipelineDriver(current)) };
}

// Making a Kysely takes as long as a statement, so each connection keeps one.
const byClient = new WeakMap<pg.PoolClient, ReturnType<typeof kyselyOn>>();

/** Kysely's transaction, with all of its statements sent through one pipeline. */
export const pipelinedTransaction = <Result>(
  db: Db,
  work: (trx: PlainTrx, pipeline: Pipeline) => Promise<Result>,
): Promise<Result> =>
  withClient(db, (client) => {
    const own = byClient.get(client) ?? kyselyOn(client);
    byClient.set(client, own);
    const pipeline = (own.current.pipeline = new Pipeline(client));
    return own.db.transaction().execute((trx) => work(trx, pipeline));
  });
