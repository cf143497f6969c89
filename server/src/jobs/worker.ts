import { setTimeout as sleep } from 'node:timers/promises';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { sql } from 'kysely';
import { isDatabaseOutage } from '../db/outage';
import { prepare, type Placeholders } from '../db/prepare';
import type { Job } from '../db/tables/jobs';
import type { Services } from '../services';
import type { Queue } from './queue';

const POLL_MS = 2000;

// The hold outlasts any one try, and lapses by itself if the process dies.
const take = prepare(
  (_, { name, now }: Placeholders<{ name: string; now: Date }>) => sql<Job>`
    update jobs set held_until = now() + interval '5 minutes', tries = tries + 1
    where id = (
      select id from jobs
      where queue = ${name} and due_at <= ${now} and (held_until is null or held_until < now())
      order by due_at limit 1 for update skip locked)
    returning *`,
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

  /** Waits out an outage. With its result unsaved, a mail that has gone would be sent again. */
  async function saveResult(job: Job, dueAt: Date | null, tries: number) {
    for (;;) {
      try {
        if (!dueAt) return await remove(db, job);
        const later = { dueAt, tries, heldUntil: null };
        return await db.updateTable('jobs').set(later).where('id', '=', job.id).execute();
      } catch (error) {
        if (closing.aborted || !(error instanceof Error && isDatabaseOutage(error))) throw error;
        await sleep(POLL_MS);
      }
    }
  }

  const runOne = (job: Job) =>
    queue.run(services, job).then(
      (againAt) => saveResult(job, againAt, 0),
      (error: unknown) => {
        // The error is logged and not stored with the job, since it may quote an address.
        log.warn({ err: error, queue: name, job: job.id }, 'job failed');
        const wait = queue.onFailure(services, job);
        return saveResult(job, wait === null ? null : addMilliseconds(clock(), wait), job.tries);
      },
    );

  async function runUntilEmpty() {
    while (!closing.aborted) {
      const wakingsBefore = wakings;
      lanesLooking += 1;
      const [job] = await take(db, { name, now: clock() }).finally(() => (lanesLooking -= 1));
      if (job) {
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
