import type { FastifyBaseLogger } from 'fastify';
import type PgBoss from 'pg-boss';

const JOBS_AT_ONCE = 10;
const POLL_MS = 2000;

export interface Worker {
  wake: () => void;
  stop: () => Promise<void>;
}

/**
 * In place of pg-boss's `work`, which takes one batch a poll, fails a batch as a whole, and does
 * not await its own bookkeeping, so that a database restart would end the process.
 */
export function startWorker<Data>(
  boss: PgBoss,
  queue: string,
  run: (data: PgBoss.Job<Data>['data']) => Promise<void>,
  log: FastifyBaseLogger,
): Worker {
  const lanes = new Set<Promise<void>>();
  let stopped = false;

  async function runUntilEmpty() {
    while (!stopped) {
      const [job] = await boss.fetch<Data>(queue);
      if (!job) return;
      wake();
      try {
        await run(job.data);
      } catch (error) {
        // The error is logged and not stored with the job, since it may quote an address.
        log.warn({ err: error, queue, job: job.id }, 'job failed');
        await boss.fail(queue, job.id);
        continue;
      }
      await boss.complete(queue, job.id);
    }
  }

  function wake() {
    if (lanes.size >= JOBS_AT_ONCE) return;
    const lane = runUntilEmpty()
      .catch((error: unknown) => {
        log.warn({ err: error, queue }, 'job result not saved');
      })
      .finally(() => lanes.delete(lane));
    lanes.add(lane);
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
