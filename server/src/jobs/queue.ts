import type { FastifyBaseLogger } from 'fastify';
import { CompiledQuery, sql } from 'kysely';
import type pg from 'pg';
import PgBoss from 'pg-boss';
import type { Trx } from '../db/database';
import { startWorker, type JobSource, type Worker } from './worker';

/** Jobs carry ids, never personal data. */
type Ids = Record<string, string>;

export interface JobKind<Data extends Ids, Context> {
  queue: PgBoss.Queue;
  /** Throws to be retried, so it must be safe to run twice. */
  run: (context: Context, data: Data) => Promise<void>;
}

export class JobQueue {
  private readonly boss: PgBoss;
  private readonly workers = new Map<string, Worker>();

  constructor(
    pool: pg.Pool,
    private readonly log: FastifyBaseLogger,
  ) {
    this.boss = new PgBoss({
      db: { executeSql: (text, values: unknown[]) => pool.query(text, values) },
      schedule: false,
    });
    this.boss.on('error', (error) => {
      log.warn({ err: error }, 'job queue upkeep failed');
    });
  }

  async start(): Promise<void> {
    await this.boss.start();
  }

  async work<Data extends Ids, Context>(
    { queue, run }: JobKind<Data, Context>,
    context: Context,
  ): Promise<void> {
    const { name } = queue;
    await this.boss.createQueue(name, queue);
    this.workFrom<PgBoss.Job<Data>>({
      name,
      jobsAtOnce: 10,
      take: async () => (await this.boss.fetch<Data>(name))[0],
      run: ({ data }) => run(context, data),
      complete: ({ id }) => this.boss.complete(name, id),
      fail: ({ id }) => this.boss.fail(name, id),
    });
  }

  /** For jobs that a feature stores itself. */
  workFrom<Job extends { id: string }>(source: JobSource<Job>): void {
    this.workers.set(source.name, startWorker(source, this.log));
  }

  /** The job exists only if the transaction commits. */
  async add<Data extends Ids>(
    trx: Trx,
    { queue }: JobKind<Data, never>,
    data: Data,
  ): Promise<void> {
    const executeSql = (text: string, values: unknown[]) =>
      trx.executeQuery(CompiledQuery.raw(text, values));
    await this.boss.send(queue.name, data, { db: { executeSql } });
    trx.afterCommit(({ jobs }) => {
      jobs.wake(queue.name);
    });
  }

  /** Deletes the jobs that name any of these ids, whether waiting, finished or archived. */
  async forget(trx: Trx, ids: string[]): Promise<void> {
    for (const table of ['pgboss.job', 'pgboss.archive']) {
      await sql`
        delete from ${sql.table(table)}
        where jsonb_path_query_array(data, '$.*') ?| ${ids}`.execute(trx);
    }
  }

  /** Call after the commit, to run a job now and not at the next poll. */
  wake(queue: string): void {
    this.workers.get(queue)?.wake();
  }

  /** Lets running jobs finish. */
  async stop(): Promise<void> {
    await Promise.all([...this.workers.values()].map((worker) => worker.stop()));
    await this.boss.stop();
  }
}
