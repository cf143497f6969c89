import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@mendlane/domain';
import { expect, test } from 'vitest';
import { refusal } from '../support/client';
import { useServer } from '../support/server';

const server = useServer();
const { anonymous, clock } = server;
const wrongCode = refusal(422, 'wrong_code', 'code');

const newAddress = () => `${randomUUID()}@example.com`;
const verify = (email: string, code: string) => anonymous.post('/auth/verify', { email, code });

async function askForCode(email: string) {
  expect((await anonymous.post('/auth/code', { email })).status).toBe(202);
  return server.mail.nextCode(email);
}

async function mistype(email: string, code: string, times: number) {
  for (let count = 0; count < times; count++) {
    expect(await verify(email, code === '000000' ? '111111' : '000000')).toMatchObject(wrongCode);
  }
}

test('an address and a code sign in however they are typed, to one account', async () => {
  await anonymous.post('/auth/code', { email: 'User@Example.com ' });
  const { body } = await verify(
    'user@example.com',
    ` ${await server.mail.nextCode('user@example.com')} `,
  );

  expect(body.user).toMatchObject({ email: 'user@example.com', role: null });
  expect(body.token).toMatch(new RegExp(`^${body.user.id}\\.[\\w-]{43}$`));
  expect((await server.signIn('user@example.com')).user).toEqual(body.user);
});

test('the code is in the e-mail’s subject, text and HTML', async () => {
  const email = newAddress();
  await anonymous.post('/auth/code', { email });
  const { code, subject, text, parsed } = await server.mail.next(email);
  expect(subject).toMatch(/^\d{6} is your Mendlane sign-in code$/);
  expect(text).toContain(code);
  expect(parsed.html).toContain(`>${String(code)}<`);
});

test('a code is good once', async () => {
  const email = newAddress();
  const code = await askForCode(email);
  expect(await verify(newAddress(), code)).toMatchObject(wrongCode);
  expect((await verify(email, code)).status).toBe(200);
  expect(await verify(email, code)).toMatchObject(wrongCode);
});

test.each([
  [10 * MINUTE_MS - 1, 200],
  [10 * MINUTE_MS, 422],
])('a code that is %i ms old gets %i', async (age, status) => {
  const email = newAddress();
  const code = await askForCode(email);
  clock.advance(age);
  expect((await verify(email, code)).status).toBe(status);
});

test.each([
  [4, 200],
  [5, 422],
])('after %i wrong tries the right code gets %i', async (tries, status) => {
  const email = newAddress();
  const code = await askForCode(email);
  await mistype(email, code, tries);
  expect((await verify(email, code)).status).toBe(status);
});

test('new codes do not reset an address’s failures, which lapse in 15 minutes', async () => {
  const email = newAddress();
  for (let round = 0; round < 2; round++) {
    await mistype(email, await askForCode(email), 5);
    clock.advance(MINUTE_MS);
  }
  const paused = await verify(email, await askForCode(email));
  expect(paused).toMatchObject({ status: 429, headers: { 'retry-after': '780' } });
  expect(paused.body.error.message).toBe('Too many wrong codes. Try again in 13 minutes.');

  clock.advance(13 * MINUTE_MS);
  expect((await verify(email, await askForCode(email))).status).toBe(200);
});

test('a second code must wait 30 seconds, and the first stays good', async () => {
  const email = newAddress();
  const code = await askForCode(email);
  clock.advance(10_000);
  const again = await anonymous.post('/auth/code', { email });
  expect(again).toMatchObject({ status: 429, headers: { 'retry-after': '20' } });
  expect((await verify(email, code)).status).toBe(200);
});

test('an address that never signs in is forgotten', async () => {
  const email = newAddress();
  await askForCode(email);
  clock.advance(2 * HOUR_MS);
  await server.runUpkeep();
  expect(await server.db.selectFrom('signInCodes').select('email').execute()).not.toContainEqual({
    email,
  });
});

test('signing out ends that session and no other', async () => {
  const phone = await server.signIn();
  const laptop = await server.signIn(phone.user.email);
  expect((await phone.post('/auth/sign-out')).status).toBe(204);
  expect(await phone.get('/me')).toMatchObject(refusal(401, 'signed_out'));
  expect((await laptop.get('/me')).status).toBe(200);
});

test('a session lasts while it is used, and ends after 30 idle days', async () => {
  const person = await server.signIn();
  for (const [idleDays, status] of [
    [29, 200],
    [29, 200],
    [30, 401],
  ] as const) {
    clock.advance(idleDays * DAY_MS);
    expect((await person.get('/me')).status).toBe(status);
  }
});
