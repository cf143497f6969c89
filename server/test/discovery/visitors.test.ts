import { NETWORK_RATE_FACTOR, RATES } from '@mendlane/domain';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { createClient, refusal } from '../support/client';
import { openShop } from '../support/repairs';
import { newNetwork, useServer } from '../support/server';

const TAX_NUMBER = '12-3456789';

const server = useServer({ allPlaces: true });
let listed: Awaited<ReturnType<typeof openShop>>;
let pending: typeof listed;
let staleToken: string;

beforeAll(async () => {
  listed = await openShop(server, { name: 'Copper Listed' });
  pending = await openShop(server, { name: 'Copper Pending' });
  await pending.approve(false);
  await listed.staff.patch(`/shops/${listed.shopId}`, { taxNumber: TAX_NUMBER });
  const leaver = await server.signIn(pending.staff.user.email);
  await leaver.post('/auth/sign-out');
  staleToken = leaver.token;
});

const publicPaths = () => [
  '/shops',
  '/shops?lat=40.72&lng=-74',
  `/shops/${listed.shopId}`,
  '/shops/map?west=-75&south=40&east=-73&north=41&zoom=8',
  '/suggestions?q=Copper',
  '/places?q=Brooklyn',
  '/towns',
];

test('a visitor, with or without a stale token, gets what a customer gets', async () => {
  for (const path of publicPaths()) {
    const { body } = await listed.customer.get(path);
    for (const client of [server.visitor(), server.withToken(staleToken)]) {
      const answer = await client.get(path);
      expect([answer.status, answer.body], path).toEqual([200, body]);
    }
    expect(JSON.stringify(body), path).not.toContain(pending.shopId);
    expect(JSON.stringify(body), path).not.toContain(listed.staff.user.email);
    expect(JSON.stringify(body), path).not.toContain(TAX_NUMBER);
  }
  expect((await server.visitor().get('/shops')).body.items).toMatchObject([{ id: listed.shopId }]);
});

test('a shop’s own staff read its tax number too', async () => {
  expect((await listed.staff.get(`/shops/${listed.shopId}`)).body.taxNumber).toBe(TAX_NUMBER);
});

test('a shop that is not approved exists only for its own staff', async () => {
  const path = `/shops/${pending.shopId}`;
  expect((await pending.staff.get(path)).body).toMatchObject({ approved: false });
  for (const other of [server.visitor(), server.withToken(staleToken), listed.staff]) {
    expect(await other.get(path)).toMatchObject(refusal(404, 'not_found'));
  }
});

test('a network’s public calls run out, which stops no account and no other network', async () => {
  const strict = await server.startAnother({ RATE_LIMIT_FACTOR: '' });
  onTestFinished(() => strict.close());
  const network = newNetwork();
  const visitor = createClient(() => strict.app, undefined, network);
  const burst = RATES.reads.burst * NETWORK_RATE_FACTOR;
  await Promise.all(Array.from({ length: burst }, () => visitor.get('/shops?limit=0')));

  const statusesFor = (client: typeof visitor) =>
    Promise.all(publicPaths().map(async (path) => (await client.get(path)).status));
  const all = (status: number) => publicPaths().map(() => status);
  expect(await statusesFor(visitor)).toEqual(all(429));
  expect(await statusesFor(createClient(() => strict.app, listed.customer.token, network))).toEqual(
    all(200),
  );
  expect(await statusesFor(createClient(() => strict.app, undefined, newNetwork()))).toEqual(
    all(200),
  );
});
