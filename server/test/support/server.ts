import { randomUUID } from 'node:crypto';
import type { Role, User } from '@mendlane/domain';
import { afterAll, beforeAll, beforeEach, expect, inject, vi } from 'vitest';
import { startMailCatcher, type MailCatcher } from '../../../dev/mail-catcher';
import { AMPLE_RATES } from '../../../dev/server-environment';
import { SERVER_FOLDERS } from '../../../scripts/paths';
import { createSmtpMailer } from '../../src/mail/smtp';
import type { ServerOptions } from '../../src/open-server';
import { readSettings } from '../../src/settings';
import { startServer } from '../../src/start-server';
import { createClient, type Client } from './client';
import { cloneTemplate } from './database';

/** A Monday, 07:00 in New York. */
const START = new Date('2027-03-01T12:00:00Z');

export type Person = Client & { user: User; token: string };

let networks = 0;
/** For injected calls: an address from the documentation range, in a /64 not used before. */
export const newNetwork = () => `2001:db8:ffff:${(++networks).toString(16)}::1`;

function createClock() {
  let now = START;
  return {
    now: () => now,
    set: (time: Date | string) => (now = new Date(time)),
    advance: (milliseconds: number) => (now = new Date(now.getTime() + milliseconds)),
  };
}

interface TestOptions extends Partial<ServerOptions> {
  /** Without this, the database may know only the towns and postcodes of the United States. */
  allPlaces?: boolean;
  /** For tests of mail's delivery. Others send it the same way, but spare the thread's start. */
  mailThread?: boolean;
}

/** Gives a test file the real server, with a database, a mail server and a clock of its own. */
export function useServer({ allPlaces = false, mailThread, ...options }: TestOptions = {}) {
  const clock = createClock();
  const logs: string[] = [];
  let database: Awaited<ReturnType<typeof cloneTemplate>>;
  let mail: MailCatcher;
  let running: Awaited<ReturnType<typeof startServer>>;

  const environment = () => ({
    ...inject('tlsFiles'),
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: String(database.poolSize),
    SMTP_URL: mail.url,
    MAIL_FROM: 'Mendlane <hello@mendlane.example>',
    PUBLIC_URL: 'https://mendlane.example',
    AUTH_SECRET: 'a secret of thirty-two characters or more',
    HOST: '127.0.0.1',
    PORT: '0',
    RATE_LIMIT_FACTOR: String(AMPLE_RATES.rateLimitFactor),
  });

  function start(changes: Record<string, string> = {}, more: Partial<ServerOptions> = {}) {
    const settings = readSettings({ ...environment(), ...changes });
    return startServer(settings, {
      ...SERVER_FOLDERS,
      clock: clock.now,
      logStream: { write: (line) => logs.push(line) },
      mailer: mailThread ? undefined : createSmtpMailer(settings),
      ...options,
      ...more,
    });
  }

  beforeAll(async () => {
    database = await cloneTemplate(inject('template'), allPlaces);
    mail = await startMailCatcher({ credentials: inject('credentials') });
    running = await start();
    await runUpkeep();
  });
  beforeEach(({ onTestFailed }) => {
    logs.length = 0;
    onTestFailed(() => {
      for (const line of logs) if (line.includes('"err"')) console.error(line);
    });
  });
  afterAll(async () => {
    await running.close();
    await mail.stop();
    await database.drop();
  });

  const withToken = (token?: string) => createClient(() => running.app, token);
  const anonymous = withToken();
  const visitor = () => createClient(() => running.app, undefined, newNetwork());

  async function signIn(email = `${randomUUID()}@example.com`): Promise<Person> {
    // Each person has a network of their own, as the clock may never leave one hour's limit.
    const client = visitor();
    await client.post('/auth/code', { email });
    const { body } = await client.post('/auth/verify', { email, code: await mail.nextCode(email) });
    return { ...withToken(body.token), ...body };
  }

  async function signUp(
    role: Role,
    name = role === 'staff' ? 'Sam Okafor' : 'Ada Byron',
  ): Promise<Person> {
    const person = await signIn();
    return { ...person, user: (await person.patch('/me', { role, name })).body };
  }

  const wake = (queue: string) => running.workers.get(queue).wake();

  async function dueJobsDone(queue: string) {
    wake(queue);
    const jobs = running.db.selectFrom('jobs').select('data').where('queue', '=', queue);
    const due = () => jobs.where('dueAt', '<=', clock.now()).execute();
    await vi.waitFor(async () => {
      expect(await due()).toEqual([]);
    }, 30_000);
  }

  /** In between it is held, or a timetable renewed meanwhile would not cover a clock set back. */
  async function runUpkeep() {
    const upkeep = running.db.updateTable('jobs').where('queue', '=', 'upkeep');
    await upkeep.set({ heldUntil: null }).where('heldUntil', '=', 'infinity').execute();
    await dueJobsDone('upkeep');
    await upkeep.set({ heldUntil: 'infinity' }).execute();
  }

  return {
    clock,
    wake,
    /** Waits until each of a queue's jobs that is due by the clock has been done or put off. */
    dueJobsDone,
    dueMailSent: () => dueJobsDone('update-mail'),
    /** Runs the sweeps and renewals that are due by the clock. */
    runUpkeep,
    logs,
    anonymous,
    /** Nobody, on a network of their own. */
    visitor,
    withToken,
    signIn,
    signUp,
    environment,
    /** Another server on the same database, which the test must close. */
    startAnother: start,
    /** The same on an empty database. It is given few places, as all take many seconds to load. */
    startOnEmpty: (DATABASE_URL: string) =>
      start({ DATABASE_URL }, { dataDir: inject('fewPlaces') }),
    get app() {
      return running.app;
    },
    get db() {
      return running.db;
    },
    get port() {
      return running.port;
    },
    get mail() {
      return mail;
    },
  };
}

export type TestServer = ReturnType<typeof useServer>;
