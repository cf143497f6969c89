import { LIMITS, MINUTE_MS, type Repair } from '@mendlane/domain';
import { expect, onTestFinished, test } from 'vitest';
import type { Client } from '../support/client';
import { openShop, say } from '../support/repairs';
import { useServer } from '../support/server';

const server = useServer();

/** More repairs than are published at once, each with a message from its customer. */
async function openBusyShop() {
  const { shopId, staff, customer, booking } = await openShop(server);
  const { customer: another } = await openShop(server);
  const repairs: Repair[] = [];
  for (const who of [...Array<Client>(LIMITS.activeRepairs).fill(customer), another]) {
    repairs.push((await who.post('/repairs', booking())).body);
    await say(who, repairs.at(-1), 'Is Tuesday all right?');
  }
  const rename = (name: string) => staff.patch(`/shops/${shopId}`, { name });
  return { staff, customer, another, repairs, rename };
}

async function follow(who: Client) {
  let { since } = (await who.get('/repairs')).body;
  return async function changes(query = '') {
    const { body } = await who.get(`/repairs?threads=true&since=${since}${query}`);
    ({ since } = body);
    return body;
  };
}

test('a new name on many repairs is in each feed as soon as it is saved, once, with a higher version', async () => {
  const { staff, customer, another, repairs, rename } = await openBusyShop();
  const [ofStaff, ofCustomer, ofAnother] = await Promise.all(
    [staff, customer, another].map(follow),
  );
  const [before] = (await another.get('/repairs')).body.items;
  const held = ofAnother('&wait=20');
  await rename('Bench Fix');
  expect((await held).items).toMatchObject([
    { shop: { name: 'Bench Fix' }, version: before.version + 1 },
  ]);

  await rename('Bench Fixers');
  const [first, second] = [await ofStaff('&limit=7'), await ofStaff()];
  const seen = [...first.items, ...second.items];
  expect(seen.map(({ id }) => id).sort()).toEqual(repairs.map(({ id }) => id).sort());
  expect(new Set(seen.map(({ shop }) => shop.name))).toEqual(new Set(['Bench Fixers']));
  expect(second.reset).toBe(false);

  const onTwoDevices = await Promise.all([ofCustomer(), ofCustomer()]);
  for (const { items } of onTwoDevices) expect(items).toHaveLength(LIMITS.activeRepairs);
  expect((await ofCustomer()).items).toEqual([]);
});

test('customers see when each message was read, after a shop marks many at once', async () => {
  const { staff, another, repairs } = await openBusyShop();
  const marks = repairs.map(({ id }) => ({ repairId: id, events: 1, messages: 3 }));
  const changes = await follow(another);
  const firstRead = server.clock.now().toISOString();
  await staff.post('/repairs/read', { marks });
  expect((await changes()).messages).toMatchObject([{ readAt: firstRead }]);

  await say(staff, repairs.at(-1), 'It is.');
  await say(another, repairs.at(-1), 'Thank you.');
  server.clock.advance(MINUTE_MS);
  await staff.post('/repairs/read', { marks });
  for (const side of [staff, another]) {
    const { items } = (await side.get(`/repairs/${repairs.at(-1).id}/messages`)).body;
    const times = [firstRead, null, server.clock.now().toISOString()];
    expect(items.map(({ readAt }) => readAt)).toEqual(times);
  }
});

test('upkeep publishes to the feeds that nobody has read', async () => {
  const { another, rename } = await openBusyShop();
  const changes = await follow(another);
  await rename('Bench Fix');
  const listed = () => server.db.selectFrom('unpublishedSides').select('partyId').execute();
  expect(await listed()).not.toEqual([]);

  onTestFinished((await server.startAnother()).close);
  await expect.poll(listed).toEqual([]);
  expect((await changes()).items).toMatchObject([{ shop: { name: 'Bench Fix' } }]);
});
