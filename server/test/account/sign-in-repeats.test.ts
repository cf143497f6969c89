import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS, SIGN_IN } from '@mendlane/domain';
import { expect, test } from 'vitest';
import { refusal, type Client } from '../support/client';
import { useServer } from '../support/server';

const server = useServer();
const { clock } = server;
const wrongCode = refusal(422, 'wrong_code', 'code');

async function beginAttempt() {
  const visitor = server.visitor();
  const attempt = { email: `${randomUUID()}@example.com`, attemptId: randomUUID() };
  const firstId = randomUUID();
  const ask = (id = firstId) => visitor.post('/auth/code', { ...attempt, id });
  expect(await Promise.all([ask(), ask()])).toMatchObject([{ status: 202 }, { status: 202 }]);
  const code = await server.mail.nextCode(attempt.email);
  const verify = (changes = {}) => visitor.post('/auth/verify', { ...attempt, code, ...changes });
  const mistype = () => verify({ code: code === '000000' ? '111111' : '000000' });
  return { ...attempt, ask, verify, mistype };
}

test('a repeated request leaves its code as it is, until that has expired', async () => {
  const prompt = await beginAttempt();
  const late = await beginAttempt();
  clock.advance(MINUTE_MS);
  expect((await prompt.ask()).status).toBe(202);
  expect((await prompt.verify()).status).toBe(200);

  clock.advance(SIGN_IN.codeMinutes * MINUTE_MS);
  await late.ask();
  expect((await late.verify({ code: await server.mail.nextCode(late.email) })).status).toBe(200);
});

test('the last try says that it was, and only a new request gives more', async () => {
  const { email, ask, verify, mistype } = await beginAttempt();
  const problems = [];
  for (let tries = 0; tries < SIGN_IN.codeTries; tries++)
    problems.push((await mistype()).body.error.problem.code);
  expect(problems).toEqual([...Array(4).fill('wrong_code'), 'code_used_up']);

  clock.advance(MINUTE_MS);
  await ask();
  expect((await verify()).body.error).toMatchObject({
    code: 'wrong_code',
    problem: { code: 'code_used_up' },
  });
  await ask(randomUUID());
  expect((await verify({ code: await server.mail.nextCode(email) })).status).toBe(200);
});

test('a right code that is repeated gets the one session, for its own attempt and five minutes', async () => {
  const { verify, mistype } = await beginAttempt();
  const [first, second] = await Promise.all([verify(), verify()]);
  expect(first.body.token).toMatch(/\.[\w-]{43}$/);
  expect(second.body).toEqual(first.body);
  expect(await verify({ attemptId: randomUUID() })).toMatchObject(wrongCode);
  expect(await verify({ attemptId: undefined })).toMatchObject(wrongCode);
  expect(await mistype()).toMatchObject(wrongCode);

  clock.advance(5 * MINUTE_MS - 1);
  expect((await verify()).body).toEqual(first.body);
  clock.advance(1);
  expect(await verify()).toMatchObject(wrongCode);
});

test('a repeat does not bring back a session that has ended', async () => {
  const { verify } = await beginAttempt();
  const { user } = (await verify()).body;
  await (await server.signIn(user.email)).delete('/me/sessions');
  expect(await verify()).toMatchObject(wrongCode);
});

test('an ended session says why, until that is forgotten', async () => {
  const why = async (who: Client) => (await who.get('/me')).body.error.problem.code;
  const idle = await server.signIn();
  const again = () => server.signIn(idle.user.email);
  clock.advance(SIGN_IN.idleSessionDays * DAY_MS);
  expect(await why(idle)).toBe('session_lapsed');

  const [left, own] = [await again(), await again()];
  await own.delete('/me/sessions');
  const tablet = await again();
  await own.post('/me/deletion');
  expect(await Promise.all([idle, left, tablet].map(why))).toEqual([
    'session_lapsed',
    'session_ended_elsewhere',
    'account_deleted',
  ]);

  clock.advance(SIGN_IN.endedSessionDays * DAY_MS);
  await server.runUpkeep();
  expect(await why(tablet)).toBe('signed_out');
});
