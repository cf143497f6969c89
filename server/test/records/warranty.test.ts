import { DAY_MS } from '@mendlane/domain';
import { beforeEach, expect, test } from 'vitest';
import { refusal } from '../support/client';
import { move, newDevice, openShop, reread } from '../support/repairs';
import { useServer } from '../support/server';
import { claim as claimWalkIn, openCounter } from '../support/walk-ins';

const server = useServer();
const START = server.clock.now();
beforeEach(() => void server.clock.set(START));

async function repaired(warrantyDays = 20) {
  const shop = await openShop(server, { phone: '+12125550142' });
  const record = await shop.repairIn('repairing');
  await move(shop.staff, record, 'ready', { outcome: 'repaired', warrantyDays });
  await move(shop.staff, record, 'collected');
  const claim = (rest = {}) =>
    shop.book({ follows: { repairId: record.id, reason: 'warranty' }, ...rest });
  const contact = async () => (await shop.customer.get(`/repairs/${record.id}/shop-contact`)).body;
  const change = (details: object) => shop.staff.patch(`/shops/${shop.shopId}`, details);
  const reminders = () =>
    server.mail.mails.filter(
      ({ to, subject }) => to === shop.customer.user.email && subject.startsWith('Your warranty'),
    );
  return { ...shop, record, claim, contact, change, reminders };
}

async function comeTo(time: string | Date) {
  server.clock.set(time);
  await server.db
    .updateTable('jobs')
    .set({ dueAt: server.clock.now() })
    .where('data', '=', { kind: 'warranties' })
    .execute();
  await server.runUpkeep();
  await server.dueJobsDone('warranty-mail');
}

test('a record stays as it was, and today’s details are beside it whatever becomes of the shop', async () => {
  const { staff, customer, record, change, contact, approve } = await repaired();
  const closed = await reread(customer, record);
  await change({ name: 'Canal Fix', phone: '+12125550199' });
  const today = { name: 'Canal Fix', phone: '+12125550199' };
  expect(await contact()).toMatchObject({ ...today, standing: 'listed' });
  expect(await reread(customer, record)).toEqual(closed);

  await approve(false);
  expect(await contact()).toMatchObject({ ...today, standing: 'unlisted' });
  const write = () =>
    customer.post(`/repairs/${record.id}/addenda`, {
      id: crypto.randomUUID(),
      body: 'It flickers again.',
    });
  await write();
  await server.mail.next(staff.user.email, ({ text }) => text.includes('It flickers again.'));

  await staff.post('/me/deletion');
  expect(await contact()).toEqual({ ...closed.shop, standing: 'closed' });
  expect((await write()).status).toBe(201);
});

test('a shop that has dropped a kind of device, or is shut for weeks, still gets claims on its work', async () => {
  const { record, book, claim, change } = await repaired();
  await change({
    deviceKinds: ['smartphone'],
    closures: [{ from: '2027-03-01', to: '2027-04-30' }],
  });
  const dropped = refusal(422, 'kind_not_repaired');
  expect(await book()).toMatchObject(dropped);
  expect(await book({ follows: { repairId: record.id, reason: 'again' } })).toMatchObject(dropped);
  expect(await claim({ device: newDevice({ kind: 'console' }) })).toMatchObject(dropped);
  expect((await claim({ device: record.device })).status).toBe(201);
  server.clock.advance(21 * DAY_MS);
  expect(await claim()).toMatchObject(refusal(422, 'not_in_warranty'));
});

test('one reminder comes on the morning a week before the last day, with today’s number', async () => {
  const { change, reminders } = await repaired();
  await change({ phone: '+12125550199' });
  await comeTo('2027-03-14T08:59-04:00');
  expect(reminders()).toEqual([]);
  await comeTo('2027-03-14T09:00-04:00');
  expect(reminders()).toMatchObject([
    { text: expect.stringMatching(/Sun, Mar 21, 2027.*555.0199/s) },
  ]);
  for (const day of [15, 21, 22, 23]) await comeTo(`2027-03-${day}T23:00-04:00`);
  expect(reminders()).toHaveLength(1);
});

test('a warranty found in its last week is recalled, unless that would be of no use', async () => {
  const [late, short, off, deleted, claimed, closed] = await Promise.all(
    [20, 7, 20, 20, 20, 20].map(repaired),
  );
  await off.customer.patch('/me', { notifyEnabled: false });
  await deleted.customer.post('/me/deletion');
  await claimed.claim();
  await closed.staff.post('/me/deletion');
  const over = await repaired(15);

  await comeTo('2027-03-02T15:00Z');
  await comeTo('2027-03-17T15:00Z');
  expect(late.reminders()).toHaveLength(1);
  expect(
    [short, off, deleted, claimed, closed, over].flatMap(({ reminders }) => reminders()),
  ).toEqual([]);
});

test('a walk-in that joins an account in its warranty’s last week is recalled then', async () => {
  const { customer, enter, finish } = await openCounter(server);
  const repair = await finish(await enter(), { warrantyDays: 20 });
  await comeTo('2027-03-16T15:00Z');
  await claimWalkIn(customer, repair);
  await comeTo('2027-03-16T16:00Z');
  const reminders = server.mail.mails.filter(
    ({ subject }) => subject.startsWith('Your warranty') && subject.endsWith(repair.reference),
  );
  expect(reminders).toMatchObject([{ to: customer.user.email }]);
});
