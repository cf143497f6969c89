import { randomUUID } from 'node:crypto';
import type { Role } from '@mendlane/domain';
import { subDays } from 'date-fns/subDays';
import pg from 'pg';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { signIn as signInTo } from '../../../dev/accounts';
import { createApiClient } from '../../../dev/api-client';
import { createDatabase, type Db } from '../../../server/src/db/database';
import { SLOT } from '../../../server/test/support/repairs';
import type { TestServer } from '../../../server/test/support/server';
import { setClock } from '../../support/clock';
import { startStack, type Stack } from '../../support/stack';
import { openWire, type Wire } from './wire';

const HEAP_MEGABYTES = 256;

// The API tests' scenes book fixed dates.
const SCENE_TIME = subDays(SLOT, 1);

/** As much of the API tests' server as their scenes need. */
function asTestServer(stack: Stack, db: Db) {
  function client(token?: string) {
    const { send } = createApiClient(stack, token);
    const call = (method: string) => (url: string, body?: object) => send(method, url, body);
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
    setClock(SCENE_TIME);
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
