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

/** Each `shopId` has its turn, and jobs with the same `repairId` and `userId` go one by one. */
const take = prepare(
  (
    _,
    { name, now, lastShop }: Placeholders<{ name: string; now: Date; lastShop: string | null }>,
  ) => sql<Job>`select * from take_job(${name}, ${now}, ${lastShop})`,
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
  const lanes = new Set<Promise<void>>();
  let wakings = 0;
  let lanesLooking = 0;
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

  const runOne = (job: Job) =>
    queue.run(services, job).then(
      (dueAt) =>
        dueAt
          ? putOff(job, { dueAt, firstDueAt: dueAt, tries: 0 })
          : saveResult(() => remove(db, job)),
      (error: unknown) => {
        // The error is logged and not stored with the job, since it may quote an address.
        log.warn({ err: error, queue: name, job: job.id }, 'job failed');
        const wait = queue.onFailure(services, job, error);
        if (wait === null) return saveResult(() => giveUp(db, job.id, clock()));
        return putOff(job, { dueAt: addMilliseconds(clock(), wait) });
      },
    );

  async function runUntilEmpty() {
    while (!closing.aborted) {
      const wakingsBefore = wakings;
      lanesLooking += 1;
      const [job] = await take(db, { name, now: clock(), lastShop }).finally(
        () => (lanesLooking -= 1),
      );
      if (job) {
        lastShop = job.shopId;
        if (!job.heldUntil) continue;
        addLane();
        await runOne(job);
      } else if (wakings === wakingsBefore) return;
    }
  }

  function addLane(): boolean {
    if (lanes.size >= queue.jobsAtOnce) return false;
    const lane = runUntilEmpty()
      .catch((error: unknown) => {
        log.warn({ err: error, queue: name }, 'job result not saved');
      })
      .finally(() => lanes.delete(lane));
    lanes.add(lane);
    return true;
  }

  function wake() {
    // Lanes under way look again before they end, so a rush of wakings shares its queries.
    if (lanesLooking > 0 || !addLane()) wakings += 1;
  }

  const poll = setInterval(wake, POLL_MS);
  wake();
  return {
    wake,
    async stop() {
      clearInterval(poll);
      await Promise.all(lanes);
    },
  };
}
