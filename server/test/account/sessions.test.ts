import { createHash } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS, SIGN_IN } from '@mendlane/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Watch } from '../../src/db/watch';
import { refusal } from '../support/client';
import { openShop } from '../support/repairs';
import { useServer } from '../support/server';

const server = useServer();
const { clock } = server;
const signedOut = refusal(401, 'signed_out');
const FIREFOX = 'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:128.0) Gecko/20100101 Firefox/128.0';

async function signInOn(email: string, userAgent: string, deviceName?: string, borrowed?: boolean) {
  await server.anonymous.post('/auth/code', { email });
  const { body } = await server.anonymous.send({
    method: 'POST',
    url: '/auth/verify',
    headers: { 'user-agent': userAgent },
    body: { email, deviceName, borrowed, code: await server.mail.nextCode(email) },
  });
  return server.withToken(body.token);
}

test('devices are listed by name, this one first and then by last use, until they lapse', async () => {
  const signedInAt = clock.now().toISOString();
  const laptop = await signInOn('ada@example.com', FIREFOX);
  const phone = await signInOn('ada@example.com', 'okhttp/4.12.0', ' Google  Pixel 8 ');
  await signInOn('ada@example.com', 'curl/8.5.0');
  const lastUsedAt = clock.advance(HOUR_MS).toISOString();
  await phone.get('/me');

  expect((await laptop.get('/me/sessions')).body.items).toMatchObject([
    { kind: 'browser', deviceName: 'Firefox on Windows', current: true },
    { kind: 'app', deviceName: 'Google Pixel 8', current: false, signedInAt, lastUsedAt },
    { deviceName: null, current: false, lastUsedAt: signedInAt },
  ]);
  clock.advance(30 * DAY_MS - HOUR_MS);
  expect((await laptop.get('/me/sessions')).body.items).toHaveLength(2);
});

test('one device can be signed out, or all the others', async () => {
  const laptop = await server.signIn();
  const phone = await server.signIn(laptop.user.email);
  const tablet = await server.signIn(laptop.user.email);
  const path = `/me/sessions/${(await phone.get('/me/sessions')).body.items[0].id}`;

  expect((await laptop.delete(path)).status).toBe(204);
  expect((await laptop.delete(path)).status).toBe(404);
  expect(await phone.get('/me')).toMatchObject(signedOut);
  expect((await tablet.get('/me')).status).toBe(200);

  expect((await laptop.delete('/me/sessions')).status).toBe(204);
  expect(await tablet.get('/me')).toMatchObject(signedOut);
  expect((await laptop.get('/me/sessions')).body.items).toMatchObject([{ current: true }]);
});

test.each(['customer', 'staff'] as const)(
  'signing out a %s’s device ends its held call',
  async (role) => {
    const phone = (await openShop(server))[role];
    const laptop = await server.signIn(phone.user.email);
    const { since } = (await phone.get('/repairs')).body;
    const waits = vi.spyOn(Watch.prototype, 'next');
    onTestFinished(() => {
      waits.mockRestore();
    });

    let answer: unknown;
    void phone.get(`/repairs?since=${since}&wait=25`).then((held) => (answer = held));
    await expect.poll(() => waits.mock.calls).toHaveLength(1);
    await laptop.delete('/me/sessions');
    await expect.poll(() => answer).toMatchObject(signedOut);
  },
);

test('at the limit, a new session ends the longest unused', async () => {
  const first = await server.signIn();
  let last = first;
  for (let count = 0; count < SIGN_IN.sessions; count++) {
    clock.advance(1000);
    last = await server.signIn(first.user.email);
  }
  expect(await first.get('/me')).toMatchObject(signedOut);
  expect((await last.get('/me/sessions')).body.items).toHaveLength(SIGN_IN.sessions);
});

test('a token’s hash ends its session, as often as it is sent, and opens nothing', async () => {
  const phone = await server.signIn();
  const laptop = await server.signIn(phone.user.email);
  const tokenHash = createHash('sha256').update(phone.token).digest('hex');
  expect(await server.withToken(tokenHash).get('/me')).toMatchObject(signedOut);

  const revoke = () => server.anonymous.post('/auth/revoke', { tokenHash });
  expect([await revoke(), await revoke()]).toMatchObject([{ status: 204 }, { status: 204 }]);
  expect(await phone.get('/me')).toMatchObject(signedOut);
  expect((await laptop.get('/me')).status).toBe(200);
});

test('a borrowed computer’s session is marked, short, and cannot change the address', async () => {
  const own = await server.signIn();
  const borrow = () => signInOn(own.user.email, FIREFOX, undefined, true);
  const [idle, busy] = [await borrow(), await borrow()];
  const listed = async () =>
    (await own.get('/me/sessions')).body.items.map(({ borrowed }) => borrowed);
  const over = { status: 401, body: { error: { problem: { code: 'session_borrowed_over' } } } };
  expect(await listed()).toEqual([false, true, true]);
  expect(
    (await busy.post('/me/email/code', { email: 'new@example.com' })).body.error.problem.code,
  ).toBe('address_from_borrowed');

  for (let minutes = 20; minutes < SIGN_IN.borrowedHours * 60; minutes += 20) {
    clock.advance(20 * MINUTE_MS);
    expect((await busy.get('/me')).status).toBe(200);
    expect(await listed()).toHaveLength(minutes < SIGN_IN.borrowedIdleMinutes ? 3 : 2);
  }
  expect(await idle.get('/me')).toMatchObject(over);
  clock.advance(20 * MINUTE_MS);
  expect(await busy.get('/me')).toMatchObject(over);
  await server.signIn(own.user.email);
  expect(await busy.get('/me')).toMatchObject(over);
});
