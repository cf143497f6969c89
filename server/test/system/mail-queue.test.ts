import { expect, inject, onTestFinished, test } from 'vitest';
import { startMailCatcher } from '../../../dev/mail-catcher';
import { useServer } from '../support/server';

const server = useServer();

test('a burst of codes reaches each address once', async () => {
  const emails = Array.from({ length: 25 }, (_, index) => `person${index}@example.com`);
  await Promise.all(emails.map((email) => server.signIn(email)));
  expect(server.mail.mails.map(({ to }) => to).sort()).toEqual(emails.sort());
});

test('a code asked for during a mail outage waits as an id, goes out after it, and works', async () => {
  const email = 'ada@example.com';
  await server.mail.stop();
  expect((await server.anonymous.post('/auth/code', { email })).status).toBe(202);
  await server.dueJobsDone('sign-in-code');
  expect(server.logs.join()).toContain('job failed');
  const waiting = server.db.selectFrom('jobs').select('data').where('queue', '=', 'sign-in-code');
  expect(await waiting.execute()).toEqual([{ data: { requestId: expect.any(String) } }]);

  const mail = await startMailCatcher({
    credentials: inject('credentials'),
    port: server.mail.port,
  });
  onTestFinished(mail.stop);
  server.clock.advance(1000);
  const code = await mail.nextCode(email);
  expect((await server.anonymous.post('/auth/verify', { email, code })).status).toBe(200);
});
