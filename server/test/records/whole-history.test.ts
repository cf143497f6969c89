import { describe, expect, test } from 'vitest';
import { openLink, serial, serviced, share, withRecord } from '../support/history';
import { fetchPdf } from '../support/pdf';
import { newDevice, openShop } from '../support/repairs';
import { useServer } from '../support/server';

const server = useServer();

describe('the owner cannot leave a record out', () => {
  const listed = async (customer, id: string) =>
    (await openLink(server, await share(customer, id))).references.sort();

  test('by changing the serial, removing the device and adding it again', async () => {
    const shop = await openShop(server);
    const { customer } = shop;
    const [first, double] = [newDevice(), newDevice({ model: 'X1' })];
    const records = [await serviced(shop, first), await serviced(shop, double, { read: serial })];
    const all = records.map(({ reference }) => reference).sort();
    await customer.patch(`/devices/${first.id}`, { serial });
    expect(await listed(customer, first.id)).toEqual(all);
    expect(await listed(customer, double.id)).toEqual(all);

    await customer.delete(`/devices/${double.id}`);
    for (const other of [null, 'ZZ99-0001']) {
      await customer.patch(`/devices/${first.id}`, { serial: other });
      expect(await listed(customer, first.id)).toEqual(all);
    }
    await customer.delete(`/devices/${first.id}`);
    const again = newDevice({ model: 'As new', serial: 'pf3k 9xq7' });
    await customer.put(`/devices/${again.id}`, again);
    expect(await listed(customer, again.id)).toEqual(all);
  });

  test('by removing a double whose record has no serial of its own', async () => {
    const { shop, customer, device, record } = await withRecord(server);
    const bad = await serviced(shop, newDevice({ model: 'X1' }));
    await customer.patch(`/devices/${bad.deviceId}`, { serial });
    await customer.delete(`/devices/${bad.deviceId}`);
    expect((await customer.get(`/repairs/${bad.id}`)).body.deviceId).toBe(device.id);
    expect(await listed(customer, device.id)).toEqual([record.reference, bad.reference].sort());
  });

  test('by adding a device with no serial again, and renaming it', async () => {
    const shop = await openShop(server);
    const { customer } = shop;
    const [record, again] = [await serviced(shop, newDevice()), newDevice()];
    await customer.put(`/devices/${again.id}`, again);
    expect(await listed(customer, again.id)).toEqual([]);

    await customer.delete(`/devices/${record.deviceId}`);
    const link = await share(customer, again.id);
    expect((await openLink(server, link)).text).toMatch(
      /No serial on record.*Matched by model alone/,
    );
    await customer.patch(`/devices/${again.id}`, { model: 'Yoga' });
    expect((await openLink(server, link)).references).toEqual([record.reference]);
  });

  test('or, where only a name tells a removed device apart, the buyer is told so', async () => {
    const shop = await openShop(server);
    const { customer } = shop;
    const [record, renamed] = [await serviced(shop, newDevice()), newDevice({ model: 'As new' })];
    await customer.put(`/devices/${renamed.id}`, renamed);
    const link = await share(customer, renamed.id);
    expect((await openLink(server, link)).text).toContain('can’t change or hide one');

    await customer.delete(`/devices/${record.deviceId}`);
    const pdf = await fetchPdf(server, customer, `/devices/${renamed.id}/history.pdf`);
    for (const { text } of [await openLink(server, link), pdf]) {
      expect(text).toContain('records of a removed device of this kind');
      expect(text).not.toMatch(new RegExp(`hide one|${record.reference}`));
    }
  });

  test.each([null, 'ZZ99-0001'])(
    'but a removed device’s serial, typed in place of %s, can be taken back',
    async (own) => {
      const { shop, customer, path, record } = await withRecord(
        server,
        newDevice({ model: 'X1', serial }),
      );
      await customer.delete(path);
      const { deviceId, reference } = await serviced(shop, newDevice({ serial: own }));
      await customer.patch(`/devices/${deviceId}`, { serial });
      expect(await listed(customer, deviceId)).toHaveLength(2);
      await customer.patch(`/devices/${deviceId}`, { serial: own });
      expect(await listed(customer, deviceId)).toEqual([reference]);

      const again = newDevice({ serial });
      const borneOut = await serviced(shop, again);
      await customer.patch(`/devices/${again.id}`, { serial: 'ZZ99-0002' });
      const both = [record.reference, borneOut.reference].sort();
      expect(await listed(customer, again.id)).toEqual(both);
      expect((await customer.get(`/repairs/${record.id}`)).body.deviceId).toBe(again.id);
    },
  );

  test('but another device’s serial, typed by mistake, can be taken back', async () => {
    const { shop, customer } = await withRecord(server);
    const { deviceId, reference } = await serviced(shop, newDevice({ serial: 'ZZ99-0001' }));
    await customer.patch(`/devices/${deviceId}`, { serial });
    await customer.patch(`/devices/${deviceId}`, { serial: 'ZZ99-0001' });
    expect(await listed(customer, deviceId)).toEqual([reference]);
  });
});
