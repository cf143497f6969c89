import { sql } from 'kysely';
import type { Trx } from '../db/database';
import { prepareAhead, type Placeholders } from '../db/prepare';
import type { Job, JobData } from '../db/tables/jobs';
import type { Services } from '../services';

/** One kind of background work. Each has its own worker, so none waits behind another. */
export interface Queue<Data extends JobData = JobData> {
  name: string;
  /** In each process. */
  jobsAtOnce: number;
  /** Must be safe to run twice. Returns when to run again, or null if the job is done. */
  run(services: Services, job: Job<Data>): Promise<Date | null>;
  /** Once `run` has thrown: the milliseconds until the next try, or null to give up. */
  onFailure(services: Services, job: Job<Data>, error: unknown): number | null;
}

/** Lets the write's own answer leave first, which takes a few turns of the event loop. */
const WAKE_AFTER_MS = 5;

export function wakeWorker(trx: Trx, { name }: Queue): void {
  trx.afterCommit(({ workers }) => setTimeout(() => workers.get(name)?.wake(), WAKE_AFTER_MS));
}

const add = prepareAhead(
  (_, { queue, data, dueAt }: Placeholders<Pick<Job, 'queue' | 'data' | 'dueAt'>>) =>
    sql`select add_job(${queue}, ${data}, ${dueAt})`,
);

/** The job exists only if the transaction commits. It replaces any with the same data. */
export async function addJob<Data extends JobData>(
  trx: Trx,
  queue: Queue<Data>,
  data: NoInfer<Data>,
  dueAt: Date,
): Promise<void> {
  await add(trx, { queue: queue.name, data, dueAt });
  wakeWorker(trx, queue);
}

/** Deletes the jobs that name any of these ids. */
export async function forgetJobs(trx: Trx, ids: string[]): Promise<void> {
  const named = sql`jsonb_path_query_array(data, '$.*') ?| ${ids}`;
  await sql`
    with failed as (delete from failed_jobs where ${named})
    delete from jobs where ${named}`.execute(trx);
}
