import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@mendlane/domain';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { clientNetwork } from '../../src/http/client-network';
import { createClient, type Client } from '../support/client';
import { isEmbedded } from '../support/database';
import { useServer } from '../support/server';

const server = useServer();
const { clock, visitor } = server;
const newAddress = () => `${randomUUID()}@example.com`;
const times = <Result>(length: number, call: () => Promise<Result>) =>
  Promise.all(Array.from({ length }, call));
const count = (answers: { status: number }[], wanted: number) =>
  answers.filter(({ status }) => status === wanted).length;

beforeEach(() => {
  clock.advance(2 * DAY_MS);
});

/** Asks for a code. A refused attempt has none, and its guesses are all wrong. */
async function attempt(email: string, client = visitor()) {
  const asked = { email, attemptId: randomUUID() };
  const answer = await client.post('/auth/code', asked);
  const code = answer.status === 202 ? await server.mail.nextCode(email) : '999999';
  return {
    ...answer,
    enter: (from: Client = client) => from.post('/auth/verify', { ...asked, code }),
    miss: (from: Client = client) =>
      from.post('/auth/verify', { ...asked, code: code === '000000' ? '111111' : '000000' }),
  };
}

test.each([
  ['2001:db8:1:2::1', '2001:0DB8:1:2:ffff::9', true],
  ['2001:db8:1:2::1', '[2001:db8:1:2::7]:443', true],
  ['2001:db8:1:2::1', '2001:db8:1:3::1', false],
  ['192.0.2.1', '::ffff:192.0.2.1', true],
  ['192.0.2.1', '192.0.2.1:50123', true],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', false],
])('%s and %s are one client: %s', (one, other, same) => {
  expect(clientNetwork({ ip: one }) === clientNetwork({ ip: other })).toBe(same);
});

test('a client gets 120 codes an hour, and holds up no other', async () => {
  const shop = visitor();
  const ask = (client = shop) => client.post('/auth/code', { email: newAddress() });
  expect(count(await times(125, () => attempt(newAddress(), shop)), 202)).toBe(120);
  expect(await ask()).toMatchObject({ status: 429, headers: { 'retry-after': '3600' } });
  expect((await ask(visitor())).status).toBe(202);
  clock.advance(HOUR_MS);
  expect((await ask()).status).toBe(202);
});

async function askVia(client: Client, ...forwarded: string[]) {
  const call = { method: 'POST', url: '/auth/code', body: { email: newAddress() } } as const;
  const statuses = [];
  for (const chain of forwarded) {
    statuses.push((await client.send({ ...call, headers: { 'x-forwarded-for': chain } })).status);
  }
  return statuses;
}

test('a client cannot name itself', async () => {
  expect(await askVia(visitor(), '192.0.2.1', '192.0.2.2')).toEqual([202, 429]);
});

test.skipIf(isEmbedded)('behind a proxy, the client is the one that the proxy saw', async () => {
  const behind = await server.startAnother({ TRUST_PROXY: '198.51.100.0/24' });
  onTestFinished(behind.close);
  const from = (ip: string) => createClient(() => behind.app, undefined, ip);
  expect(
    await askVia(from('198.51.100.7'), '192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1'),
  ).toEqual([202, 202, 429]);
  expect(await askVia(from('203.0.113.7'), '192.0.2.1', '192.0.2.2')).toEqual([202, 429]);
});

test('a stranger on the same network cannot void the code that the owner is typing', async () => {
  const [email, cafe] = [newAddress(), visitor()];
  const owner = await attempt(email, cafe);
  clock.advance(MINUTE_MS);
  const stranger = await attempt(email, cafe);
  await times(20, () => stranger.miss());
  await times(20, () => cafe.post('/auth/verify', { email, code: '000000' }));
  expect((await owner.enter()).status).toBe(200);
});

test('a code follows its phone from one network to another', async () => {
  expect((await (await attempt(newAddress())).enter(visitor())).status).toBe(200);
});

test('strangers who keep guessing leave room for the owner', async () => {
  const email = newAddress();
  const strangers = Array.from({ length: 4 }, visitor);
  const outcomes = [];
  for (let quarter = 0; quarter < 5; quarter++) {
    for (let round = 0; round < 6; round++) {
      for (const stranger of strangers) {
        const { status, miss } = await attempt(email, stranger);
        if (status === 202) await times(5, () => miss());
      }
      clock.advance(MINUTE_MS);
    }
    outcomes.push((await (await attempt(email)).enter()).status);
    clock.advance(15 * MINUTE_MS);
  }
  expect(outcomes.slice(2)).toEqual([200, 200, 200]);
});

test('however many networks take part, an address’s codes and guesses are bounded', async () => {
  const email = newAddress();
  const attempts = await times(30, () => attempt(email));
  expect(count(attempts, 202)).toBe(10);
  await Promise.all(attempts.map(({ miss }) => times(5, () => miss(visitor()))));
  const codes = await server.db
    .selectFrom('signInCodes')
    .select('tries')
    .where('email', '=', email)
    .execute();
  expect(codes.reduce((sum, { tries }) => sum + tries, 0)).toBe(20);
});

test('an address with an account gets the same answers as one without', async () => {
  async function answersFor(email: string) {
    const client = visitor();
    const answers = [];
    for (let round = 0; round < 12; round++) {
      const asked = await attempt(email, client);
      answers.push(asked, await asked.miss(), await asked.miss(), await asked.miss());
      clock.advance(20_000);
    }
    expect(count(answers, 429)).toBeGreaterThan(0);
    return answers.map(({ status, body, headers }) => [status, body, headers['retry-after']]);
  }
  const { user } = await server.signUp('customer');
  expect(await answersFor(user.email)).toEqual(await answersFor(newAddress()));
});

test('counts hold no address, and go once they are stale', async () => {
  await attempt(newAddress());
  clock.advance(DAY_MS);
  await attempt(newAddress());
  await server.runUpkeep();
  const counts = await server.db.selectFrom('rateCounts').selectAll().execute();
  expect(counts.map(({ key, uses, endsAt }) => [key.length, uses, endsAt > clock.now()])).toEqual(
    Array(5).fill([32, 1, true]),
  );
});
