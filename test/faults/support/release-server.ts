import { randomUUID } from 'node:crypto';
import { DAY_MS, type Role } from '@mendlane/domain';
import pg from 'pg';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { signIn as signInTo } from '../../../dev/accounts';
import { createApiClient } from '../../../dev/api-client';
import { createDatabase, type Db } from '../../../server/src/db/database';
import type { TestServer } from '../../../server/test/support/server';
import { startStack, type Stack } from '../../support/stack';
import { openWire, type Wire } from './wire';

const HEAP_MEGABYTES = 256;

/** The API tests' scenes are set on 1 March 2027, and a release server has only the real clock. */
export const movedToToday = (body: object) =>
  JSON.parse(
    JSON.stringify(body).replaceAll(/2027-03-(\d\d)/g, (_, day) =>
      new Date(Date.now() + (day - 1) * DAY_MS).toISOString().slice(0, 10),
    ),
  );

/** As much of the API tests' server as their scenes need. */
function asTestServer(stack: Stack, db: Db) {
  function client(token?: string) {
    const { send } = createApiClient(stack, token);
    const call = (method: string) => (url: string, body?: object) =>
      send(method, url, !body || body instanceof FormData ? body : movedToToday(body));
    return { get: call('GET'), post: call('POST'), patch: call('PATCH'), put: call('PUT') };
  }

  async function signIn(email = `${randomUUID()}@example.com`) {
    await db.deleteFrom('rateCounts').execute();
    const { token, user } = await signInTo(stack, email);
    return { ...client(token), token, user };
  }

  async function signUp(role: Role, name = 'Sam Okafor') {
    const person = await signIn();
    return { ...person, user: (await person.patch('/me', { role, name })).body };
  }

  const clock = { now: () => new Date(), advance: () => new Date() };
  return { db, mail: stack.mail, clock, visitor: client, signIn, signUp } as unknown as TestServer;
}

/** Gives a test file the release server, with a small heap. */
export function useReleaseServer() {
  const release = {} as { stack: Stack; server: TestServer; wire: Wire };
  beforeAll(async () => {
    release.stack = await startStack({ heapMegabytes: HEAP_MEGABYTES });
    const pool = new pg.Pool({ connectionString: release.stack.database.url, max: 1 });
    release.server = asTestServer(release.stack, createDatabase(pool));
  });
  beforeEach(({ onTestFailed }) => {
    const { serverLog } = release.stack;
    serverLog.length = 0;
    onTestFailed(() => {
      console.error(serverLog.filter((line) => !line.includes('"answered"')).join('\n'));
    });
    release.wire = openWire(release.stack);
    return release.wire.close;
  });
  afterAll(async () => {
    await release.server.db.destroy();
    await release.stack.destroy();
  });
  return release;
}
