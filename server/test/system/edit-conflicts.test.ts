import { beforeAll, describe, expect, test } from 'vitest';
import { refusal } from '../support/client';
import { move, newDevice, openShop } from '../support/repairs';
import { useServer } from '../support/server';

const server = useServer();
const saved = newDevice();
let shop: Awaited<ReturnType<typeof openShop>>;
beforeAll(async () => {
  shop = await openShop(server);
  await move(shop.customer, (await shop.book({ device: saved })).body, 'cancelled');
});

describe.each([
  ['a profile', 'customer', () => '/me', 'name', { phone: '+12125550142' }],
  ['a shop', 'staff', () => `/shops/${shop.shopId}`, 'name', { warrantyDays: 30 }],
  ['a device', 'customer', () => `/devices/${saved.id}`, 'model', { serial: 'PF3ZK81D' }],
] as const)('%s', (_, who, url, name, other) => {
  const patch = (change: object) => shop[who].patch(url(), change);

  test('takes one of two changes from the same copy, and nothing of the other', async () => {
    await patch({ [name]: 'Start' });
    const expected = { [name]: 'Start' };
    const answers = await Promise.all(['One', 'Two'].map((to) => patch({ [name]: to, expected })));
    const [won, lost] = answers.sort((a, b) => a.status - b.status);
    expect(lost).toMatchObject(refusal(409, 'edit_conflict', name));

    expect((await patch({ [name]: 'Three', ...other, expected })).status).toBe(409);
    expect(await patch({ [name]: won.body[name], expected })).toMatchObject({ body: won.body });
  });

  test('keeps a change to another field', async () => {
    await patch({ [name]: 'Start', ...other });
    const { body } = await patch({ [name]: 'Mine', expected: { [name]: 'Start' } });
    expect(body).toMatchObject({ [name]: 'Mine', ...other });
  });
});

test('a shop’s fields can all be expected just as they were read', async () => {
  const url = `/shops/${shop.shopId}`;
  const closures = [{ from: '2027-12-24', to: '2027-12-26' }];
  await shop.staff.patch(url, { closures, phone: '212 555 0142' });
  const { body: expected } = await shop.staff.get(url);
  expect((await shop.staff.patch(url, { closures: [], expected })).status).toBe(200);
  expect(await shop.staff.patch(url, { closures, expected })).toMatchObject(
    refusal(409, 'edit_conflict', 'closures'),
  );
});

test('a booking can leave a saved device as it was changed or removed meanwhile', async () => {
  const { customer, book } = await openShop(server);
  const device = newDevice();
  const listed = async () => (await customer.get('/devices')).body.items;
  await book({ device, saveDevice: 'if_new' });
  await customer.patch(`/devices/${device.id}`, { model: 'ThinkPad T14' });

  for (const saveDevice of ['if_new', 'never']) {
    expect((await book({ device, saveDevice })).body.device).toMatchObject(device);
    expect(await listed()).toMatchObject([{ model: 'ThinkPad T14' }]);
    expect(await shop.book({ device, saveDevice })).toMatchObject(refusal(422, 'id_taken'));
  }
  await customer.delete(`/devices/${device.id}`);
  expect((await book({ device, saveDevice: 'never' })).status).toBe(201);
  expect(await listed()).toEqual([]);
});

test('a booking can ask to be refused while its device has an open repair', async () => {
  const { customer, book, booking } = await openShop(server);
  const first = booking({ device: newDevice({ serial: 'PF3-ZK81D' }), unlessBooked: true });
  const { body: open } = await customer.post('/repairs', first);
  const again = (device: object) => book({ device, unlessBooked: true });

  expect((await customer.post('/repairs', first)).status).toBe(200);
  for (const device of [
    first.device,
    newDevice(),
    newDevice({ model: 'X1', serial: 'pf3zk81d' }),
  ]) {
    const refused = await again(device);
    expect(refused).toMatchObject(refusal(409, 'already_booked'));
    expect(refused.body.repair.id).toBe(open.id);
  }
  expect((await again(newDevice({ serial: 'ANOTHER' }))).status).toBe(201);
  await move(customer, open, 'cancelled');
  expect((await again(first.device)).status).toBe(201);
});
