import { join } from 'node:path';
import { MINUTE_MS } from '@mendlane/domain';
import { Piscina } from 'piscina';
import { Refusal } from './http/refusal';
import type { App } from './http/types';
import type { Services } from './services';
import { Turns } from './turns';

const IDLE_MS = 5 * MINUTE_MS;
const HEAP_MEGABYTES = 512;

interface PoolOptions {
  threadsDir: string;
  /** A file there, whose default export does the task. */
  name: string;
  threads: number;
  /** Past this many, a task is refused. */
  waiting: number;
}

/** They start on demand, and end once they have long been idle. */
export function createThreads<Input, Output>(
  { threadsDir, log }: Pick<Services, 'threadsDir' | 'log'>,
  name: string,
  options: ConstructorParameters<typeof Piscina>[0],
): Piscina<Input, Output> {
  const pool = new Piscina<Input, Output>({
    filename: join(threadsDir, `${name}.js`),
    minThreads: 0,
    idleTimeout: IDLE_MS,
    recordTiming: false,
    ...options,
  });
  pool.on('error', (error: unknown) => {
    log.error({ err: error, pool: name }, 'thread failed');
  });
  return pool;
}

const refuse = () => new Refusal('unavailable', { problem: 'server_busy', retryAfterSeconds: 5 });

/**
 * Runs work that would stall other requests in threads. A task's input is
 * made only in its turn, so one that waits holds no memory. An abort drops a task that has
 * not begun. One that has keeps its turn, since native code runs on in a thread that is told to end.
 */
export function openThreadPool<Input, Output>(app: App, options: PoolOptions) {
  const { threadsDir, name, threads, waiting } = options;
  const pool = createThreads<Input, Output>({ threadsDir, log: app.log }, name, {
    maxThreads: threads,
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MEGABYTES },
  });
  app.addHook('onClose', () => pool.destroy());

  // Piscina's own bound on its queue leaves out tasks that can be aborted.
  const turns = new Turns({ atOnce: threads, overflow: { after: waiting, refuse } });
  return (makeInput: () => Input | Promise<Input>, signal?: AbortSignal): Promise<Output> =>
    turns.run(name, async () => pool.run(await makeInput()), signal);
}
