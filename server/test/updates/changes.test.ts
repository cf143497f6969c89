import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { Changes } from '../../src/db/changes';
import { LockWaits } from '../../src/db/lock-waits';
import { createPool } from '../../src/db/pool';
import { announce, transact } from '../../src/db/transact';
import { teamMailQueue } from '../../src/features/team/send-mail';
import { addJob } from '../../src/jobs/queue';
import { readSettings } from '../../src/settings';
import { isEmbedded } from '../support/database';
import { useServer } from '../support/server';

const server = useServer();

// Longer than a test may take, so that only a wake-up can end the wait.
const HOUR_MS = 3_600_000;

async function startChanges() {
  const settings = readSettings(server.environment());
  const ignore = () => undefined;
  const pool = createPool(settings, ignore);
  const changes = new Changes(pool, ignore);
  await changes.start(settings);
  onTestFinished(async () => {
    changes.release();
    await changes.stop();
    await pool.end();
  });
  return changes;
}

test('a change announced between two waits is kept, and a release ends the watch', async () => {
  const changes = await startChanges();
  const watch = changes.watch('shop', HOUR_MS);
  changes.announce(['shop']);
  await watch.next();
  expect(watch.over).toBe(false);

  changes.release();
  await watch.next();
  expect(watch.over).toBe(true);
});

test('a write announces and wakes after its commit, and a failed one leaves no trace', async () => {
  const heard: string[] = [];
  const workers = new Map([['team-mail', { wake: () => heard.push('worker') }]]);
  const changes = { announce: (ids: string[]) => heard.push(...ids) };
  const write = (inviteId: string, last: string) =>
    transact({ db: server.db, lockWaits: new LockWaits(1), workers, changes }, async (trx) => {
      announce(trx, ['shop', 'shop']);
      await addJob(trx, teamMailQueue, { kind: 'invite', inviteId }, new Date('2100-01-01'));
      await sql.raw(last).execute(trx);
      expect(heard).toEqual([]);
    });

  await expect(write('lost', 'select 1 / 0')).rejects.toThrow('division by zero');
  await write('kept', 'select');
  await expect.poll(() => heard).toEqual(['shop', 'worker']);
  const jobs = server.db.selectFrom('jobs').select('data').where('queue', '=', 'team-mail');
  expect(await jobs.execute()).toEqual([{ data: { kind: 'invite', inviteId: 'kept' } }]);
});

describe.skipIf(isEmbedded)('between servers', () => {
  test('changes are heard, also after the database has dropped every connection', async () => {
    const [here, there] = [await startChanges(), await startChanges()];
    const watch = there.watch('shop', HOUR_MS);
    here.announce(['customer', 'shop']);
    await watch.next();

    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`.execute(server.db);
    await watch.next();

    here.announce(['shop']);
    await watch.next();
    expect(watch.over).toBe(false);
    expect((await server.signIn()).user.role).toBeNull();
  });
});
