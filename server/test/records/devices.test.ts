import { LIMITS } from '@mendlane/domain';
import { expect, test } from 'vitest';
import { refusal, type Client } from '../support/client';
import { newDevice, openShop } from '../support/repairs';
import { useServer } from '../support/server';

const server = useServer();

const save = (who: Client, { id, ...details } = newDevice()) => who.put(`/devices/${id}`, details);
const saved = async (who: Client) => (await who.get('/devices?limit=100')).body.items;

test('a device is added, edited and removed, and a booking brings it back', async () => {
  const { customer, book } = await openShop(server);
  const device = newDevice();

  const added = await save(customer, newDevice({ ...device, serial: ' A1 ' }));
  expect(added).toMatchObject({ status: 201, body: { ...device, serial: 'A1' } });
  expect(await save(customer, { ...device, brand: ' ' })).toMatchObject(
    refusal(422, 'invalid', 'brand'),
  );
  expect((await save(customer, { ...device, model: 'Yoga' })).status).toBe(200);
  expect(await saved(customer)).toEqual([{ ...device, model: 'Yoga', serial: null }]);

  expect((await customer.delete(`/devices/${device.id}`)).status).toBe(204);
  expect((await customer.delete(`/devices/${device.id}`)).status).toBe(204);
  expect(await saved(customer)).toEqual([]);
  await book({ device });
  expect(await saved(customer)).toMatchObject([device]);
});

test('only its owner changes a device, and staff have none', async () => {
  const { customer, staff } = await openShop(server);
  const { body: device } = await save(customer);
  const stranger = await server.signUp('customer');

  expect((await save(stranger, { ...device, brand: 'Dell' })).status).toBe(404);
  await stranger.delete(`/devices/${device.id}`);
  expect(await saved(customer)).toEqual([device]);
  expect((await save(staff)).status).toBe(403);
});

test('the limit stops another saved device, but no edit and no booking', async () => {
  const { customer, book } = await openShop(server);
  await Promise.all(Array.from({ length: LIMITS.savedDevices + 3 }, () => save(customer)));
  const devices = await saved(customer);
  expect(devices).toHaveLength(LIMITS.savedDevices);

  expect(await save(customer)).toMatchObject(refusal(422, 'device_limit'));
  const device = newDevice();
  expect(await book({ device })).toMatchObject({ status: 201, body: { device } });
  expect(await saved(customer)).toEqual(devices);
  expect((await save(customer, { ...devices[0], model: 'Yoga' })).status).toBe(200);
});
