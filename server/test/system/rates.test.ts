import { once } from 'node:events';
import { connect } from 'node:http2';
import { HOUR_MS, LIMITS, NETWORK_RATE_FACTOR, RATES } from '@mendlane/domain';
import { Piscina } from 'piscina';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import * as records from '../../src/features/records/queries';
import { createClient, refusal } from '../support/client';
import { move, openShop, say } from '../support/repairs';
import { newNetwork, useServer } from '../support/server';

const server = useServer();
/** With the default limits. Its clock stands still, so nothing refills until a test says so. */
let strict: Awaited<ReturnType<typeof server.startAnother>>;
beforeAll(async () => {
  strict = await server.startAnother({ RATE_LIMIT_FACTOR: '' });
});
afterAll(() => strict.close());

const as = (token?: string, network?: string) => createClient(() => strict.app, token, network);
const TOO_FAST = { ...refusal(429, 'rate_limited'), headers: { 'retry-after': '1' } };

async function tally(length: number, call: (index: number) => Promise<{ status: number }>) {
  const counts: Record<number, number> = {};
  for (const { status } of await Promise.all(Array.from({ length }, (_, index) => call(index)))) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

/** Calls on a real connection, and the statuses that have come so far. */
function openCalls(count: number, path: string, token: string) {
  const session = connect(`https://localhost:${strict.port}`);
  onTestFinished(() => session.destroy());
  const statuses: unknown[] = [];
  for (let sent = 0; sent < count; sent++) {
    session
      .request({ ':path': path, authorization: `Bearer ${token}` })
      .on('response', (headers) => statuses.push(headers[':status']))
      .on('error', () => undefined)
      .resume();
  }
  return { session, statuses };
}

test('an account’s writes run out and refill, and stop no colleague, read or closing', async () => {
  const shop = await openShop(server);
  const [repair, other] = [await shop.repairIn('ready'), await shop.repairIn('submitted')];
  const [staff, colleague] = [as(shop.staff.token), as((await shop.hire('Lee')).token)];
  const { burst, perSecond } = RATES.writes;

  expect(await tally(burst, () => say(staff, other, ''))).toEqual({ 422: burst });
  expect(await say(staff, other, 'Hello')).toMatchObject(TOO_FAST);
  expect((await say(colleague, other, 'Hello')).status).toBe(201);
  expect((await staff.get('/repairs')).status).toBe(200);
  expect((await move(staff, repair, 'collected')).status).toBe(200);

  server.clock.advance(1000);
  expect(await tally(perSecond + 1, () => say(staff, other, ''))).toEqual({
    422: perSecond,
    429: 1,
  });
});

test('a clock that is set back takes no calls away', async () => {
  const customer = as((await server.signUp('customer')).token);
  await customer.get('/me');
  server.clock.advance(-HOUR_MS);
  expect((await customer.get('/me')).status).toBe(200);
  server.clock.advance(HOUR_MS);
});

test('a network that has run out stops nobody who is signed in there, nor the health check', async () => {
  const { token } = await server.signUp('customer');
  const network = newNetwork();
  const visitor = as(undefined, network);
  const burst = RATES.reads.burst * NETWORK_RATE_FACTOR;

  expect(await tally(burst, () => visitor.get('/about'))).toEqual({ 200: burst });
  const madeUp = as('made-up', network);
  const refused = [
    visitor.get('/about'),
    visitor.get('/nowhere'),
    madeUp.get('/about'),
    madeUp.get('/me'),
  ];
  for (const answer of refused) expect(await answer).toMatchObject(TOO_FAST);

  const signedIn = as(token, network);
  const served = [
    signedIn.get('/about'),
    signedIn.get('/me'),
    visitor.get('/health'),
    as(undefined, newNetwork()).get('/about'),
  ];
  for (const answer of served) expect((await answer).status).toBe(200);
});

test('a tile is cut once, and a client can wait for only so many new ones', async () => {
  const cuts = vi.spyOn(Piscina.prototype, 'run');
  const visitor = as(undefined, newNetwork());
  const most = LIMITS.newTilesAtOnce;
  expect(await tally(most + 5, () => visitor.get('/map/11/0/1000'))).toEqual({ 200: most, 429: 5 });
  expect(await tally(most + 5, () => visitor.get('/map/11/0/1000'))).toEqual({ 200: most + 5 });
  expect(cuts).toHaveBeenCalledTimes(1);
});

test('a connection has so many streams, and a session so many held calls until they end', async () => {
  const { customer, book } = await openShop(server);
  const otherDevice = await server.signIn(customer.user.email);
  const path = `/repairs?wait=25&since=${(await customer.get('/repairs')).body.since}`;
  const { session, statuses } = openCalls(LIMITS.heldCallsPerSession + 2, path, customer.token);

  const [settings] = await once(session, 'remoteSettings');
  expect(settings.maxConcurrentStreams).toBe(LIMITS.streamsPerConnection);
  await expect.poll(() => statuses).toEqual([429, 429]);
  expect((await as(customer.token).get(path)).body.error.message).toContain('at most 20 calls');
  expect((await as(customer.token).get('/repairs')).status).toBe(200);
  const held = as(otherDevice.token).get(path);

  session.destroy();
  await expect
    .poll(() => as(customer.token).get('/repairs?wait=25'), { timeout: 15_000 })
    .toMatchObject({ status: 200 });
  await book();
  expect((await held).body.items).toHaveLength(1);
});

test('a person has two downloads under way at most', async () => {
  const { staff, customer } = await openShop(server);
  let proceed: (rows: []) => void;
  const stalled = new Promise<[]>((resolve) => (proceed = resolve));
  vi.spyOn(records, 'findRecordFacts').mockReturnValue(stalled);

  const { statuses } = openCalls(LIMITS.downloadsAtOnce + 1, '/records.csv', staff.token);
  const others = openCalls(1, '/records.csv', customer.token);
  await expect.poll(() => statuses).toEqual([429]);
  expect(await as(staff.token).get('/me/data.zip')).toMatchObject(refusal(429, 'rate_limited'));

  proceed([]);
  await expect.poll(() => [statuses, others.statuses]).toEqual([[429, 200, 200], [200]]);
  const again = { url: '/records.csv', headers: { authorization: `Bearer ${staff.token}` } };
  await expect.poll(async () => (await server.app.inject(again)).statusCode).toBe(200);
});
