import { expect, test } from 'vitest';
import { refusal } from '../support/client';
import { openShop, reread } from '../support/repairs';
import { useServer } from '../support/server';

const server = useServer();

test('a change is tidied, and leaves the other fields alone', async () => {
  const ada = await server.signUp('customer');
  await ada.patch('/me', { name: '  Zoe\u0308  Ng ', phone: '(212) 555-0142', country: 'us' });
  await ada.patch('/me', { notifyEnabled: false });
  await ada.patch('/me', {});

  expect((await ada.get('/me')).body).toEqual({
    ...ada.user,
    name: 'Zoë Ng',
    phone: '+12125550142',
    notifyEnabled: false,
    notifyLevel: 'all',
  });
  expect((await ada.patch('/me', { phone: ' ' })).body.phone).toBeNull();
});

test.each([
  ['name', ' '],
  ['name', 'A\u0000da'],
  ['phone', '555'],
  ['role', 'admin'],
])('a %s of %j is refused beside its field', async (field, value) => {
  const ada = await server.signIn();
  expect(await ada.patch('/me', { [field]: value })).toMatchObject(refusal(422, 'invalid', field));
});

test('a role can change until there is a repair or a shop', async () => {
  const { staff, customer, book } = await openShop(server);
  expect((await customer.patch('/me', { role: 'staff' })).body.role).toBe('staff');
  await customer.patch('/me', { role: 'customer' });
  await book();

  expect(await customer.patch('/me', { role: 'staff' })).toMatchObject(refusal(422, 'role_fixed'));
  expect(await staff.patch('/me', { role: 'customer' })).toMatchObject(refusal(422, 'role_fixed'));
  expect((await staff.patch('/me', { role: 'staff' })).body.shopRole).toBe('owner');
});

test('a new number reaches the shop on open repairs, and changes no closed one', async () => {
  const { staff, customer, repairIn } = await openShop(server);
  const open = await repairIn('repairing');
  const closed = await repairIn('collected');
  const { since } = (await staff.get('/repairs')).body;

  await customer.patch('/me', { phone: '+44 20 7946 0958' });

  const { items } = (await staff.get(`/repairs?since=${since}`)).body;
  expect(items).toMatchObject([{ id: open.id, customer: { phone: '+442079460958' } }]);
  expect(await reread(staff, closed)).toEqual(closed);
});
