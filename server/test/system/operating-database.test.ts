import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { devNull, tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { findPostgresPrograms } from '../../../test/support/installed-postgres';
import { startTestPostgres } from '../../../test/support/postgres';
import { readStatus } from '../../src/check/status';
import { runImport } from '../../src/features/discovery/places/import-command';
import { createClient } from '../support/client';
import { DATA_DIR, isEmbedded } from '../support/database';
import { printed } from '../support/manual';
import { openShop, reread } from '../support/repairs';
import { useServer } from '../support/server';

const server = useServer();
const PATH = [findPostgresPrograms(), process.env.PATH].join(delimiter);

const psql = (url: string, input: string) =>
  execFileSync('psql', ['--no-psqlrc', '--tuples-only', '--set=ON_ERROR_STOP=1', url], {
    input,
    env: { PATH },
    encoding: 'utf8',
  }).trim();

/** A new Postgres, set up as the page says. `DATABASE_URL` is for its role, which is no superuser. */
async function setUpDatabase() {
  const { url, destroy } = await startTestPostgres();
  onTestFinished(destroy);
  psql(url, printed('Create the database'));
  const host = psql(url, 'show unix_socket_directories');
  return { superuserUrl: url, DATABASE_URL: `postgres://mendlane@/mendlane?host=${host}` };
}

test.skipIf(isEmbedded)(
  'the page’s role can migrate, and another release’s database is refused',
  async () => {
    const { DATABASE_URL } = await setUpDatabase();
    const status = async () =>
      (await readStatus({ ...server.environment(), DATABASE_URL }))[0].detail;
    expect(await status()).toContain('The database is empty');

    const running = await server.startOnEmpty(DATABASE_URL);
    expect(server.logs.join()).toContain('preparing the database');
    expect(psql(DATABASE_URL, 'show is_superuser')).toBe('off');
    expect(psql(DATABASE_URL, 'select count(*) from shops_awaiting_approval')).toBe('0');

    psql(DATABASE_URL, `delete from kysely_migration where name > '0014'`);
    await expect(server.startAnother({ DATABASE_URL })).rejects.toThrow('Stop it on every machine');
    await running.close();
    expect(await status()).toContain('an older release’s');
    await expect(
      runImport(devNull, { DATABASE_URL, DATABASE_POOL_SIZE: 1 }, DATA_DIR),
    ).rejects.toThrow('an older release’s');

    psql(DATABASE_URL, `insert into kysely_migration values ('9999-later', '2999-01-01')`);
    await expect(server.startAnother({ DATABASE_URL })).rejects.toThrow('A newer release');
  },
);

test.skipIf(isEmbedded)('that role can restore a backup, serve it and back it up', async () => {
  const cwd = await mkdtemp(join(tmpdir(), 'mendlane-backup-'));
  onTestFinished(() => rm(cwd, { recursive: true }));
  const shell = (title: string, DATABASE_URL: string) =>
    execFileSync('sh', ['-ec', printed(title)], { cwd, env: { PATH, DATABASE_URL } });
  const { customer, repairIn } = await openShop(server);
  const record = await reread(customer, await repairIn('collected'));

  shell('Back up', server.environment().DATABASE_URL);
  const { superuserUrl, DATABASE_URL } = await setUpDatabase();
  psql(DATABASE_URL, 'create table repairs ()');
  psql(superuserUrl, printed('Set the database aside'));
  shell('Restore', DATABASE_URL);
  shell('Back up', DATABASE_URL);

  const restored = await server.startAnother({ DATABASE_URL });
  onTestFinished(restored.close);
  const returning = createClient(() => restored.app, customer.token);
  expect(await reread(returning, record)).toEqual(record);
});
