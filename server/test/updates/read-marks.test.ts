import { randomUUID } from 'node:crypto';
import { LIMITS, type Repair } from '@mendlane/domain';
import { expect, test } from 'vitest';
import type { Client } from '../support/client';
import { move, openShop, reread, say } from '../support/repairs';
import { useServer } from '../support/server';

const server = useServer();

const markOf = ({ id, events, messageCount, addenda }: Repair) => ({
  repairId: id,
  events: events.length,
  messages: messageCount,
  addenda: addenda.length,
});
const markAll = (who: Client, repairs: Repair[]) =>
  who.post('/repairs/read', { marks: repairs.map(markOf) });

test('marking many covers what the reader had, and nothing that came later', async () => {
  const { staff, customer, repairIn } = await openShop(server);
  const [quiet, busy] = [await repairIn('accepted'), await repairIn('checked_in')];
  const record = await repairIn('declined');
  await say(staff, busy, 'It is on the bench.');
  await staff.post(`/repairs/${record.id}/addenda`, { id: randomUUID(), body: 'Parts are in.' });
  const { items: held, since } = (await customer.get('/repairs')).body;
  await say(staff, busy, 'One more thing.');
  await move(staff, busy, 'diagnosing');
  const unseen = await repairIn('accepted');

  expect((await markAll(customer, [...held, ...held])).status).toBe(204);
  const { items } = (await customer.get(`/repairs?since=${since}`)).body;
  expect(Object.fromEntries(items.map(({ id, unread }: Repair) => [id, unread]))).toEqual({
    [quiet.id]: 0,
    [busy.id]: 2,
    [record.id]: 0,
    [unseen.id]: 1,
  });
  expect((await staff.get(`/repairs/${busy.id}/messages`)).body.items).toMatchObject([
    { readAt: server.clock.now().toISOString() },
    { readAt: null },
  ]);
});

test('the other side’s held call hears of the marks, and a repeat changes nothing', async () => {
  const { staff, customer, repairIn } = await openShop(server);
  const repairs = [await repairIn('accepted'), await repairIn('accepted')];
  const held = staff.get(`/repairs?wait=20&since=${(await staff.get('/repairs')).body.since}`);
  await markAll(customer, repairs);
  const { items, since } = (await held).body;
  expect(items).toHaveLength(2);

  await markAll(customer, repairs);
  expect((await staff.get(`/repairs?since=${since}`)).body.items).toEqual([]);
});

test.each(['accepted', 'declined'] as const)(
  'a request that is %s has been read, but not its messages',
  async (to) => {
    const { staff, customer, repairIn } = await openShop(server);
    const repair = await repairIn('submitted');
    await say(customer, repair, 'Can I come early?');
    expect((await move(staff, repair, to)).body).toMatchObject({
      unread: 1,
      seen: { events: 1, messages: 0 },
    });
  },
);

test('marks on someone else’s repair are passed over, and too many are refused', async () => {
  const { staff, customer, repairIn } = await openShop(server);
  const repair = await repairIn('accepted');
  const copies = () => Promise.all([reread(staff, repair), reread(customer, repair)]);
  const before = await copies();
  const others = await openShop(server);
  for (const stranger of [others.staff, others.customer]) {
    expect((await markAll(stranger, [repair])).status).toBe(204);
  }
  const tooMany = Array.from({ length: LIMITS.readMarks + 1 }, () => repair);
  expect((await markAll(customer, tooMany)).status).toBe(422);
  expect(await copies()).toEqual(before);
});
