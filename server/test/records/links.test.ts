import { expect, test } from 'vitest';
import { refusal } from '../support/client';
import { move, openShop, reread } from '../support/repairs';
import { useServer } from '../support/server';

const server = useServer();
const start = server.clock.now();

const following = ({ id }: { id: string }, reason: string) => ({
  follows: { repairId: id, reason },
});

async function repairedWithWarranty() {
  server.clock.set(start);
  const shop = await openShop(server);
  const record = await shop.repairIn('repairing');
  await move(shop.staff, record, 'ready', { outcome: 'repaired', warrantyDays: 7 });
  await move(shop.staff, record, 'collected');
  return { ...shop, record };
}

test('a warranty can be claimed through its last day in shop time, and the shop sees the link', async () => {
  const { staff, book, record } = await repairedWithWarranty();
  const claim = following(record, 'warranty');

  server.clock.set('2027-03-08T23:59:00-05:00');
  const { body } = await book(claim);
  expect((await reread(staff, body)).follows).toEqual({
    ...claim.follows,
    reference: record.reference,
  });
  server.clock.set('2027-03-09T00:00:00-05:00');
  expect(await book(claim)).toMatchObject(refusal(422, 'not_in_warranty', 'follows.reason'));
  expect((await book(following(record, 'again'))).status).toBe(201);
});

test('another shop owes no warranty, and learns nothing of the record', async () => {
  const { customer, record } = await repairedWithWarranty();
  const other = await openShop(server);
  const bookThere = (reason: string) =>
    customer.post('/repairs', other.booking(following(record, reason)));

  expect(await bookThere('warranty')).toMatchObject(refusal(422, 'not_in_warranty'));
  expect((await bookThere('again')).body.follows).toMatchObject({ repairId: record.id });
  const { body: feed } = await other.staff.get('/repairs');
  expect(feed.items).toMatchObject([{ follows: null }]);
  expect(JSON.stringify(feed)).not.toMatch(new RegExp(`${record.id}|${record.reference}`));
});

test('a booking follows only from one’s own closed repair', async () => {
  const { book, booking, record, repairIn } = await repairedWithWarranty();
  const stranger = await server.signUp('customer');
  const refused = refusal(422, 'invalid', 'follows.repairId');

  expect(await stranger.post('/repairs', booking(following(record, 'again')))).toMatchObject(
    refused,
  );
  expect(await book(following(await repairIn('ready'), 'again'))).toMatchObject(refused);
});
