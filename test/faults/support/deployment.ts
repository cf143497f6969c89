import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import type { Person } from '../../../dev/accounts';
import { createApiClient, type Endpoint } from '../../../dev/api-client';
import { startStack, type Stack } from '../../support/stack';

export const PATIENTLY = { timeout: 90_000, interval: 200 };

const RETRY_MS = 50;

export interface Deployment {
  stack: Stack;
  /** The stack's own process, and a second on the same database. */
  servers: Endpoint[];
}

export function useDeployment(): Deployment {
  const deployment = {} as Deployment;
  beforeAll(async () => {
    const stack = (deployment.stack = await startStack());
    deployment.servers = [stack, await stack.addServer()];
  });
  beforeEach(({ onTestFailed }) => {
    const { serverLog } = deployment.stack;
    serverLog.length = 0;
    onTestFailed(() => {
      const faults = serverLog.filter((line) => !line.includes('"level":30'));
      console.error([...new Set(faults.map((line) => line.replace(/^.*?"err":/, '')))].join('\n'));
    });
  });
  afterAll(() => deployment.stack.destroy());
  return deployment;
}

/** Calls the servers in turn and, like the app's outbox, repeats a call until it is answered. */
export function persistentClient(servers: Endpoint[], { token }: Person, signal: AbortSignal) {
  const clients = servers.map((server) => createApiClient(server, token));
  let turn = 0;
  return async <Body>(method: string, path: string, body?: object) => {
    for (let repeated = false; ; repeated = true) {
      signal.throwIfAborted();
      const { send } = clients[turn++ % clients.length];
      const answer = await send(method, path, body).catch(() => null);
      if (answer && answer.status !== 503)
        return { ...answer, body: answer.body as Body, repeated };
      await sleep(RETRY_MS);
    }
  };
}

export type PersistentClient = ReturnType<typeof persistentClient>;
