import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { startMailCatcher, type MailCatcher } from '../../../dev/mail-catcher';
import { serverEnvironment } from '../../../dev/server-environment';
import { SERVER_FOLDERS } from '../../../scripts/paths';
import { readSettings } from '../../../server/src/settings';
import { startServer } from '../../../server/src/start-server';
import { createClient } from '../../../server/test/support/client';
import { startTestPostgres, type TestPostgres } from '../../support/postgres';
import type { Release } from './releases';

/** Today's server on a release's database, started at the moment when that release stopped. */
export function useUpgradedServer({ facts, restoreInto }: Release) {
  const logs: string[] = [];
  let now = new Date(facts.stoppedAt);
  let database: TestPostgres;
  let mail: MailCatcher;
  let running: Awaited<ReturnType<typeof startServer>>;

  async function start() {
    const environment = serverEnvironment({
      host: '127.0.0.1',
      port: 0,
      publicUrl: 'https://localhost',
      databaseUrl: database.url,
      poolSize: database.poolSize,
      smtpUrl: mail.url,
      authSecret: facts.authSecret,
      tls: inject('tls'),
    });
    running = await startServer(readSettings(environment), {
      ...SERVER_FOLDERS,
      clock: () => now,
      logStream: { write: (line) => logs.push(line) },
    });
  }

  beforeAll(async () => {
    database = await startTestPostgres();
    mail = await startMailCatcher({ credentials: inject('tls').server });
    await restoreInto(database.url);
    await start();
  });
  beforeEach(({ onTestFailed }) => {
    onTestFailed(() => {
      for (const line of logs) if (line.includes('"err"')) console.error(line);
    });
  });
  afterAll(async () => {
    await running?.close();
    await Promise.all([mail.stop(), database.destroy()]);
  });

  const withToken = (token?: string) => createClient(() => running.app, token);
  return {
    withToken,
    /** With the session that the release gave that person. */
    as: (person: string) => withToken(facts.tokens[person]),
    download: (person: string, url: string) =>
      running.app.inject({ url, headers: { authorization: `Bearer ${facts.tokens[person]}` } }),
    setClock: (time: string | Date) => void (now = new Date(time)),
    restart: () => running.close().then(start),
    get mail() {
      return mail;
    },
  };
}
