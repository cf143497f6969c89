import { setTimeout as sleep } from 'node:timers/promises';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { sql } from 'kysely';
import { isDatabaseOutage } from '../db/outage';
import { prepare, type Placeholders } from '../db/prepare';
import type { Job } from '../db/tables/jobs';
import type { Services } from '../services';
import { giveUp } from './failed';
import type { Queue } from './queue';

const POLL_MS = 2000;

interface Wanted {
  name: string;
  now: Date;
  lastShop: string | null;
  count: number;
}

/** Each `shopId` has its turn, and jobs with the same `repairId` and `userId` go one by one. */
const take = prepare(
  (_, { name, now, lastShop, count }: Placeholders<Wanted>) => sql<Job>`
    with recursive taken as (
      select job, 1 as number from take_job(${name}, ${now}, ${lastShop}) as job
      union all
      select next, number + 1
      from (select * from taken where number < ${count} offset 0) as last,
        take_job(${name}, ${now}, (last.job).shop_id) as next)
    select (job).* from taken`,
);
const remove = prepare((db, { id }: Placeholders<Job>) =>
  db.deleteFrom('jobs').where('id', '=', id),
);

export interface Worker {
  wake: () => void;
  /** Once the server is closing, waits for the jobs under way. */
  stop: () => Promise<void>;
}

export function startWorker(services: Services, queue: Queue): Worker {
  const { db, clock, log, closing } = services;
  const { name } = queue;
  const unsaved = new Set<Promise<unknown>>();
  let room = queue.jobsAtOnce;
  let looking: Promise<void> | undefined;
  let mayBeMore = false;
  let lastShop: string | null = null;

  /** Waits out an outage. With its result unsaved, a mail that has gone would be sent again. */
  async function saveResult(save: () => Promise<unknown>) {
    for (;;) {
      try {
        return await save();
      } catch (error) {
        if (closing.aborted || !(error instanceof Error && isDatabaseOutage(error))) throw error;
        await sleep(POLL_MS);
      }
    }
  }

  const putOff = ({ id }: Job, change: Partial<Job>) =>
    saveResult(() =>
      db
        .updateTable('jobs')
        .set({ ...change, heldUntil: null })
        .where('id', '=', id)
        .execute(),
    );

  const saveSuccess = (job: Job, dueAt: Date | null) =>
    dueAt ? putOff(job, { dueAt, firstDueAt: dueAt, tries: 0 }) : saveResult(() => remove(db, job));

  function saveFailure(job: Job, error: unknown) {
    // The error is logged and not stored with the job, since it may quote an address.
    log.warn({ err: error, queue: name, job: job.id }, 'job failed');
    const wait = queue.onFailure(services, job, error);
    if (wait === null) return saveResult(() => giveUp(db, job.id, clock()));
    return putOff(job, { dueAt: addMilliseconds(clock(), wait) });
  }

  function start(job: Job) {
    room -= 1;
    const saved = queue
      .run(services, job)
      .finally(() => {
        room += 1;
        if (mayBeMore) wake();
      })
      .then(
        (dueAt) => saveSuccess(job, dueAt),
        (error: unknown) => saveFailure(job, error),
      )
      .catch((error: unknown) => {
        log.warn({ err: error, queue: name }, 'job result not saved');
      })
      .finally(() => {
        unsaved.delete(saved);
        // The next of its series can go now.
        wake();
      });
    unsaved.add(saved);
  }

  /** Fills all the room at once, so the busier the worker, the more jobs share each statement. */
  async function look(count: number) {
    mayBeMore = false;
    const jobs = await take(db, { name, now: clock(), lastShop, count });
    if (jobs.length === count) mayBeMore = true;
    for (const job of jobs) {
      lastShop = job.shopId;
      if (job.heldUntil) start(job);
    }
  }

  function wake() {
    mayBeMore = true;
    if (looking || room === 0 || closing.aborted) return;
    looking = look(room)
      .catch((error: unknown) => {
        log.warn({ err: error, queue: name }, 'jobs not read');
      })
      .finally(() => {
        looking = undefined;
        if (mayBeMore) wake();
      });
  }

  const poll = setInterval(wake, POLL_MS);
  wake();
  return {
    wake,
    async stop() {
      clearInterval(poll);
      await looking;
      await Promise.all(unsaved);
    },
  };
}
