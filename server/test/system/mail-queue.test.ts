import { setTimeout as sleep } from 'node:timers/promises';
import { afterEach, expect, inject, onTestFinished, test } from 'vitest';
import { startMailCatcher } from '../../../dev/mail-catcher';
import { useServer } from '../support/server';

const server = useServer({ mailThread: true });
afterEach(() => {
  server.mail.intercept({});
});

const mailsTo = (email: string) => server.mail.mails.filter(({ to }) => to === email);

test('a burst of codes reaches each address once', async () => {
  const emails = Array.from({ length: 25 }, (_, index) => `person${index}@example.com`);
  await Promise.all(emails.map((email) => server.signIn(email)));
  expect(server.mail.mails.map(({ to }) => to).sort()).toEqual(emails.sort());
});

test('a mail server that takes 17 seconds to acknowledge is sent one code', async () => {
  const email = 'slow@example.com';
  server.mail.intercept({ acknowledgement: () => sleep(17_000) });
  await server.anonymous.post('/auth/code', { email });
  await server.dueJobsDone('sign-in-code');
  server.clock.advance(1000);
  await server.dueJobsDone('sign-in-code');

  expect(mailsTo(email)).toHaveLength(1);
  const code = await server.mail.nextCode(email);
  expect((await server.anonymous.post('/auth/verify', { email, code })).status).toBe(200);
}, 90_000);

test('a mail server that never acknowledges does not keep the service from stopping', async () => {
  const email = 'stuck@example.com';
  const never = new Promise((resolve) => onTestFinished(resolve));
  server.mail.intercept({ acknowledgement: () => never });
  const other = await server.startAnother();
  await other.app.inject({ method: 'POST', url: '/auth/code', body: { email } });
  const code = await server.mail.nextCode(email);
  await other.close();
  expect((await server.anonymous.post('/auth/verify', { email, code })).status).toBe(200);
}, 90_000);

test('a code that arrives but is never acknowledged goes again as the same mail', async () => {
  const email = 'unsure@example.com';
  server.mail.intercept({ acknowledgement: () => Promise.reject(new Error('Lost')) });
  await server.anonymous.post('/auth/code', { email });
  for (const wait of [0, 1000, 2000]) {
    server.clock.advance(wait);
    await server.dueJobsDone('sign-in-code');
  }

  const copies = mailsTo(email).map(({ code, parsed }) => ({ code, id: parsed.messageId }));
  expect(copies).toEqual([copies[0], copies[0], copies[0]]);
  const { code } = copies[0];
  expect((await server.anonymous.post('/auth/verify', { email, code })).status).toBe(200);
  server.clock.advance(4000);
  await server.dueJobsDone('sign-in-code');
  expect(mailsTo(email)).toHaveLength(3);
});

test('a code asked for during a mail outage waits as an id, goes out after it, and works', async () => {
  const email = 'ada@example.com';
  await server.mail.stop();
  expect((await server.anonymous.post('/auth/code', { email })).status).toBe(202);
  await server.dueJobsDone('sign-in-code');
  expect(server.logs.join()).toContain('job failed');
  const waiting = server.db.selectFrom('jobs').select('data').where('queue', '=', 'sign-in-code');
  expect(await waiting.execute()).toEqual([
    { data: { requestId: expect.any(String), language: 'en' } },
  ]);

  const mail = await startMailCatcher({
    credentials: inject('credentials'),
    port: server.mail.port,
  });
  onTestFinished(mail.stop);
  server.clock.advance(1000);
  const code = await mail.nextCode(email);
  expect((await server.anonymous.post('/auth/verify', { email, code })).status).toBe(200);
});
