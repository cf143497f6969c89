import { HOUR_MS, MINUTE_MS } from '@mendlane/domain';
import { sql } from 'kysely';
import { afterEach, expect, test } from 'vitest';
import { createSmtpMailer } from '../../src/mail/smtp';
import { startMailServer } from '../support/hops';
import { openShop } from '../support/repairs';
import { useUpdateMail } from '../support/update-mail';

const { server, headingsTo } = useUpdateMail({ mailThread: true });
afterEach(() => {
  server.mail.intercept({});
});

async function refuseAt(step: string, responseCode: number, words: string) {
  await server.dueJobsDone('approval-mail');
  const seen = { tries: 0 };
  server.mail.intercept({
    [step]() {
      seen.tries += 1;
      throw Object.assign(new Error(words), { responseCode });
    },
  });
  return seen;
}

test.each([
  ['recipient', 550, 'No such user ada@example.com'],
  ['recipient', 550, '5.1.1 User unknown'],
  ['recipient', 550, '5.7.1 Recipient address rejected: Access denied'],
  ['acknowledgement', 554, '5.7.1 Spam message rejected'],
  ['acknowledgement', 550, 'Mailbox unavailable'],
  ['acknowledgement', 552, '5.2.2 Mailbox full'],
])('a mail refused at the %s with "%i %s" is given up at once', async (step, code, words) => {
  const { repairIn } = await openShop(server);
  const seen = await refuseAt(step, code, words);
  await repairIn('submitted');
  for (const wait of [0, MINUTE_MS, HOUR_MS]) {
    server.clock.advance(wait);
    await server.dueMailSent();
  }
  expect(seen.tries).toBe(1);
  const logged = server.logs.filter((line) => line.includes('e-mail refused and given up'));
  expect(logged).toEqual([expect.stringContaining(String(code))]);
  expect(JSON.parse(logged[0]).err.cause.code).toMatch(/^E[A-Z]+$/);
  expect(server.logs.join()).not.toContain('@example.com');
});

test.each([
  ['sender', 550, 'Sender not allowed'],
  ['recipient', 530, 'Authentication required'],
  ['recipient', 553, '5.7.1 Sender address rejected: not owned by user'],
  ['recipient', 554, '5.7.1 Relay access denied'],
  ['recipient', 550, '5.1.8 Sender address rejected: Domain not found'],
])('a refusal of us at the %s with "%i %s" loses no mail', async (step, code, words) => {
  const { staff, repairIn } = await openShop(server);
  const seen = await refuseAt(step, code, words);
  await repairIn('submitted');
  await server.dueMailSent();
  await sql`update jobs set tries = 2000 where data->>'kind' = 'event'`.execute(server.db);
  server.clock.advance(MINUTE_MS);
  await server.dueMailSent();
  expect(seen.tries).toBe(2);
  expect(server.logs.join()).toMatch(/"level":50[^\n]*refuses our login or sender/);

  server.mail.intercept({});
  server.clock.advance(HOUR_MS);
  expect(await headingsTo(staff)).toEqual(['New request']);
});

const HELLO = { subject: 'Hello', text: 'Hello', html: 'Hello' };
const mailerFor = (SMTP_URL: string) =>
  createSmtpMailer({ SMTP_URL, MAIL_FROM: 'hello@mendlane.example' });
const PEOPLE = Array.from({ length: 40 }, (_, number) => `person${number}@example.com`);

test('a wrong password is a refusal of us', async () => {
  const { url } = await startMailServer();
  await expect(
    mailerFor(url.replace('hunter', 'wrong')).send({ ...HELLO, to: 'ada@example.com' }),
  ).rejects.toMatchObject({ of: 'sender', message: expect.stringContaining('refused the login') });
});

test('a mail server that takes three connections gets each mail of a rush once, at its first try', async () => {
  const { url, heard } = await startMailServer({ maxClients: 3 });
  const mailer = mailerFor(url);
  await Promise.all(PEOPLE.map((to) => mailer.send({ ...HELLO, to })));
  expect(heard.filter((line) => line.startsWith('person')).sort()).toEqual(PEOPLE.toSorted());
});

test('one that takes none fails each mail, to be tried later', async () => {
  const { url } = await startMailServer({
    onConnect: (_session, done) => done(Object.assign(new Error('Busy'), { responseCode: 421 })),
  });
  const mailer = mailerFor(url);
  const failures = await Promise.all(
    PEOPLE.slice(0, 5).map((to) => mailer.send({ ...HELLO, to }).catch((error) => error)),
  );
  expect(failures.map(({ of, cause }) => [of, cause.responseCode])).toEqual(
    Array(5).fill([undefined, 421]),
  );
});

test('a code for an address that does not exist is tried once', async () => {
  const seen = await refuseAt('recipient', 550, '5.1.1 User unknown');
  await server.visitor().post('/auth/code', { email: 'mistyped@example.com' });
  for (const wait of [0, MINUTE_MS]) {
    server.clock.advance(wait);
    await server.dueJobsDone('sign-in-code');
  }
  expect(seen.tries).toBe(1);
});
