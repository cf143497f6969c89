import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { isDatabaseOutage } from '../db/outage';

const POLL_MS = 2000;

/** Where jobs wait. `take` gives each to one caller, across all processes. */
export interface JobSource<Job> {
  name: string;
  jobsAtOnce: number;
  take: () => Promise<Job | undefined>;
  /** Throws to be retried, so it must be safe to run twice. */
  run: (job: Job) => Promise<void>;
  complete: (job: Job) => Promise<unknown>;
  fail: (job: Job) => Promise<unknown>;
}

export interface Worker {
  wake: () => void;
  stop: () => Promise<void>;
}

/**
 * In place of pg-boss's `work`, which takes one batch a poll, fails a batch as a whole, and does
 * not await its own bookkeeping, so that a database restart would end the process.
 */
export function startWorker<Job extends { id: string }>(
  source: JobSource<Job>,
  log: FastifyBaseLogger,
): Worker {
  const queue = source.name;
  const lanes = new Set<Promise<void>>();
  let wakings = 0;
  let lanesLooking = 0;
  let stopped = false;

  /** Waits out an outage. With its result unsaved, a mail that has gone would be sent again. */
  async function saveResult(save: () => Promise<unknown>) {
    for (;;) {
      try {
        return await save();
      } catch (error) {
        if (stopped || !(error instanceof Error && isDatabaseOutage(error))) throw error;
        await sleep(POLL_MS);
      }
    }
  }

  async function runOne(job: Job) {
    try {
      await source.run(job);
    } catch (error) {
      // The error is logged and not stored with the job, since it may quote an address.
      log.warn({ err: error, queue, job: job.id }, 'job failed');
      return saveResult(() => source.fail(job));
    }
    return saveResult(() => source.complete(job));
  }

  async function runUntilEmpty() {
    while (!stopped) {
      const wakingsBefore = wakings;
      lanesLooking += 1;
      const job = await source.take().finally(() => (lanesLooking -= 1));
      if (job) {
        addLane();
        await runOne(job);
      } else if (wakings === wakingsBefore) return;
    }
  }

  function addLane(): boolean {
    if (lanes.size >= source.jobsAtOnce) return false;
    const lane = runUntilEmpty()
      .catch((error: unknown) => {
        log.warn({ err: error, queue }, 'job result not saved');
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
      stopped = true;
      clearInterval(poll);
      await Promise.all(lanes);
    },
  };
}
