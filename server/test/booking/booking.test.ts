import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { refusal } from '../support/client';
import { move, newDevice, openShop, reread, SLOT } from '../support/repairs';
import { useServer } from '../support/server';

const server = useServer();

test('a booking is submitted with its device, its shop and its first event', async () => {
  const { customer, book } = await openShop(server);
  const device = newDevice({ serial: 'PF-3XK92' });
  const { status, body } = await book({ device, preferredSlot: SLOT });

  expect(status).toBe(201);
  expect(body).toMatchObject({
    status: 'submitted',
    reference: expect.stringMatching(/^ML-\w{4}-\w{2}$/),
    device,
    preferredSlot: SLOT,
    customer: { name: 'Ada Byron' },
    shop: { name: 'Canal Street Repairs', timezone: 'America/New_York' },
    events: [{ from: null, to: 'submitted', at: server.clock.now().toISOString() }],
  });
  expect(await reread(customer, body)).toEqual(body);
});

test('acceptance check 12: active repair limit', async () => {
  const { customer, book, repairIn } = await openShop(server);
  const first = await repairIn('submitted');
  for (let count = 1; count < 10; count++) await repairIn('submitted');

  const eleventh = await book();
  expect(eleventh).toMatchObject(refusal(422, 'repair_limit'));
  expect(eleventh.body.error.message).toContain('limit of 10 active repairs');
  expect((await customer.get('/repairs')).body.items).toHaveLength(10);

  await move(customer, first, 'cancelled');
  expect((await book()).status).toBe(201);
});

test('a repeat of the tenth booking gets that booking, whatever has happened since', async () => {
  const { customer, book, booking, approve } = await openShop(server);
  for (let count = 0; count < 9; count++) await book();
  const tenth = booking();
  const { body } = await customer.post('/repairs', tenth);
  await approve(false);
  expect(await customer.post('/repairs', tenth)).toMatchObject({ status: 200, body });
});

test('a shop without approval takes no bookings, and its open repairs go on', async () => {
  const { staff, book, approve, repairIn } = await openShop(server);
  const repair = await repairIn('submitted');
  await approve(false);

  expect(await book()).toMatchObject(refusal(422, 'shop_unavailable'));
  expect(await book({ shopId: randomUUID() })).toMatchObject(refusal(422, 'shop_unavailable'));
  expect((await move(staff, repair, 'accepted')).status).toBe(200);
});

test.each([
  [{ device: newDevice({ kind: 'console' }) }, 'kind_not_repaired', 'device.kind'],
  [{ device: newDevice({ brand: ' ' }) }, 'invalid', 'device.brand'],
  [{ issue: '   Broken    ' }, 'invalid', 'issue'],
  [{ issue: 'x'.repeat(1001) }, 'invalid', 'issue'],
  [{ preferredSlot: 'tomorrow' }, 'invalid', 'preferredSlot'],
])('refused booking %# names its field and saves nothing', async (details, code, field) => {
  const { customer, book } = await openShop(server);
  expect(await book(details)).toMatchObject(refusal(422, code, field));
  expect((await customer.get('/repairs')).body.items).toEqual([]);
  expect((await customer.get('/devices')).body.items).toEqual([]);
});

test('only a customer books', async () => {
  const { staff, booking } = await openShop(server);
  for (const person of [staff, await server.signIn()]) {
    expect(await person.post('/repairs', booking())).toMatchObject(refusal(403, 'not_allowed'));
  }
});

test('bookings save their devices, which are paged last booked first', async () => {
  const { customer, book } = await openShop(server);
  const [laptop, spare] = [newDevice({ serial: 'A1' }), newDevice({ serial: null })];
  for (const device of [laptop, spare, { ...laptop, serial: 'B2' }]) {
    server.clock.advance(1);
    await book({ device });
  }

  const first = (await customer.get('/devices?limit=1')).body;
  expect(first.items).toEqual([{ ...laptop, serial: 'B2' }]);
  const second = (await customer.get(`/devices?limit=1&cursor=${first.next}`)).body;
  expect(second).toEqual({ items: [spare], next: null });
});

test('later edits to the device, the shop and the people change no record', async () => {
  const { shopId, staff, customer, book, repairIn } = await openShop(server);
  const record = await repairIn('collected');

  const edits = [
    await book({ device: { ...record.device, model: 'Yoga 9i' } }),
    await staff.patch(`/shops/${shopId}`, { name: 'Bowery Repairs', currency: 'EUR' }),
    await staff.patch('/me', { name: 'Samuel' }),
    await customer.patch('/me', { name: 'Ada King' }),
  ];

  expect(edits.map(({ status }) => status)).toEqual([201, 200, 200, 200]);
  expect(await reread(staff, record)).toEqual(record);
});
