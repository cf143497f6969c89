import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { inRoot } from '../scripts/paths';
import { NODE_FLAGS } from '../scripts/release/launcher';
import { Problem } from '../scripts/terminal';
import { createApiClient } from './api-client';
import { clockArguments, clockShiftMs } from './clock-shift';
import { serverEnvironment, type ServerSetup } from './server-environment';

interface Memory {
  /** Heap and buffers after a garbage collection. */
  liveBytes: number;
  /** The most that was ever resident. */
  peakBytes: number;
}

export interface ServerProcess {
  memory: () => Promise<Memory>;
  /** Settles when the process ends, for any reason. */
  exited: Promise<unknown>;
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

const KEPT_LINES = 30;
const PRELOADS = ['exit-with-parent.js', 'report-memory.js'];

/** Runs `mendlane serve` from the release build, and returns once it answers. */
export async function startServerProcess(
  setup: ServerSetup,
  onLogLine: (line: string) => void,
): Promise<ServerProcess> {
  const child = fork(`${setup.release ?? inRoot('dist')}/server/cli.js`, ['serve'], {
    env: { ...serverEnvironment(setup), MENDLANE_CLOCK_SHIFT_MS: String(clockShiftMs()) },
    execPath: setup.node,
    execArgv: [
      ...NODE_FLAGS,
      '--expose-gc',
      ...clockArguments(),
      ...PRELOADS.map((file) => `--import=${new URL(file, import.meta.url).href}`),
    ],
    silent: true,
    // Out of Ctrl+C's reach, so that it is stopped once, and before its database.
    detached: true,
  });
  const exited = once(child, 'close');
  let lastLines: string[] = [];
  for (const input of [child.stdout, child.stderr].filter((stream) => stream !== null)) {
    createInterface({ input }).on('line', (line) => {
      lastLines = [...lastLines, line].slice(-KEPT_LINES);
      onLogLine(line);
    });
  }

  const api = createApiClient({ origin: `https://127.0.0.1:${setup.port}`, ca: setup.tls.ca });
  while (!(await api.get('/health').then(Boolean, () => false))) {
    if (await Promise.race([exited, sleep(50)])) {
      throw new Problem(`The server did not start:\n${lastLines.join('\n')}`);
    }
  }

  return {
    async memory() {
      child.send('memory');
      return (await once(child, 'message'))[0] as Memory;
    },
    exited,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}
