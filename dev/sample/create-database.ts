import { rename, rm } from 'node:fs/promises';
import { addHours } from 'date-fns/addHours';
import { SERVER_FOLDERS } from '../../scripts/paths';
import { withProgress } from '../../scripts/terminal';
import { readSettings } from '../../server/src/settings';
import { startServer } from '../../server/src/start-server';
import { startEmbeddedPostgres } from '../embedded-postgres';
import { createInbox, findCode } from '../inbox';
import { AMPLE_RATES, serverEnvironment, type ServerSetup } from '../server-environment';
import { runSql } from '../sql';
import { playSample } from './play';

type Secrets = Pick<ServerSetup, 'tls' | 'authSecret'>;

/** Runs the server in this process, where its clock can be set and its mail read at once. */
export async function fillWithSample(databaseUrl: string, secrets: Secrets, today = new Date()) {
  const clock = { now: today };
  const inbox = createInbox();
  const environment = serverEnvironment({
    ...secrets,
    ...AMPLE_RATES,
    host: '127.0.0.1',
    port: 0,
    publicUrl: 'https://localhost',
    databaseUrl,
    poolSize: 1,
    smtpUrl: 'smtp://unused.invalid',
  });
  const server = await withProgress('Loading towns and postcodes', () =>
    startServer(readSettings(environment), {
      ...SERVER_FOLDERS,
      logLevel: 'warn',
      clock: () => clock.now,
      mailer: {
        send({ to, subject }) {
          inbox.deliver({ to, code: findCode(subject) });
          return Promise.resolve();
        },
      },
    }),
  );
  await withProgress('Adding sample shops and a year of repairs', () =>
    playSample({
      origin: `https://127.0.0.1:${server.port}`,
      ca: secrets.tls.ca,
      nextCode: inbox.nextCode,
      databaseUrl,
      clock,
    }),
  ).finally(() => server.close());
  // Or the first start would open with the mail that the sample's past has run up.
  await runSql(databaseUrl, `delete from jobs where queue like '%-mail' and due_at < $1`, [
    addHours(today, 1),
  ]);
}

/** The folder appears only when it is complete, so an interrupted run leaves no half of it. */
export async function createSampleDatabase(folder: string, secrets: Secrets): Promise<void> {
  const dataDir = `${folder}.partial`;
  await rm(dataDir, { recursive: true, force: true });
  const database = await withProgress('Creating the database', () =>
    startEmbeddedPostgres({ dataDir }),
  );
  await fillWithSample(database.url, secrets).finally(database.stop);
  await rename(dataDir, folder);
}
