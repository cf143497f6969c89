import { expect, test } from 'vitest';
import type { Client } from '../support/client';
import { madeElsewhere, openLink, serviced, share } from '../support/history';
import { move, newDevice, openShop, reread } from '../support/repairs';
import { useServer } from '../support/server';
import { claim, openCounter } from '../support/walk-ins';

const server = useServer();
const serial = 'PF3K9XQ7';

const save = (who: Client, { id, ...details }: { id: string }) =>
  who.put(`/devices/${id}`, details);
const saved = async (who: Client) => (await who.get('/devices')).body.items;

test('a serial that is typed again joins its device, in one account only', async () => {
  const { customer, book, booking } = await openShop(server);
  const device = newDevice({ serial });
  await save(customer, device);
  const again = () => newDevice({ model: 'X1', serial: 'pf3k-9x q7' });

  expect(await save(customer, again())).toMatchObject({ status: 200, body: device });
  for (const saveDevice of [undefined, 'if_new', 'never']) {
    const { body } = await book({ device: again(), saveDevice });
    expect(body).toMatchObject({ deviceId: device.id, device: { id: device.id, model: 'X1' } });
  }
  expect(await saved(customer)).toEqual([device]);

  const [stranger, theirs] = [await server.signUp('customer'), again()];
  const { body } = await stranger.post('/repairs', booking({ device: theirs }));
  expect(body.deviceId).toBe(theirs.id);
});

test('so does one of letters alone, however it is spaced', async () => {
  const [customer, device] = [await server.signUp('customer'), newDevice({ serial: 'FVFXKJHD' })];
  await save(customer, device);
  expect((await save(customer, newDevice({ serial: 'fvfx kjhd' }))).body).toEqual(device);
});

test('racing saves of one serial make one device, and “n/a” joins nothing', async () => {
  const customer = await server.signUp('customer');
  const typed = [serial, serial, serial, 'n/a', 'n/a'];
  await Promise.all(typed.map((each) => save(customer, newDevice({ serial: each }))));
  expect(await saved(customer)).toHaveLength(3);
});

test('a device is also known by the serial that a shop read, and gets its records back', async () => {
  const shop = await openShop(server);
  const { customer, staff } = shop;
  const record = await serviced(shop, newDevice(), { read: serial });
  const joined = await save(customer, newDevice({ serial }));
  expect(joined.body).toMatchObject({ id: record.deviceId, serial });

  const atShop = await reread(staff, record);
  await customer.delete(`/devices/${record.deviceId}`);
  const { body: added } = await save(customer, newDevice({ model: 'Yoga', serial }));
  const refiled = await reread(customer, record);
  expect(refiled).toEqual({ ...record, deviceId: added.id, version: record.version + 1 });
  expect(await reread(staff, record)).toEqual(atShop);
});

test('merging doubles moves their repairs and links, and changes no record', async () => {
  const shop = await openShop(server);
  const { customer } = shop;
  const kept = await serviced(shop, newDevice({ serial }));
  const double = await serviced(shop, newDevice(), { read: 'pf3k 9xq7' });
  const other = await serviced(shop, newDevice());
  const link = await share(customer, double.deviceId);
  await customer.put(`/added-repairs/${link.id}`, madeElsewhere(double.deviceId));
  const row = server.db.selectFrom('repairs').selectAll().where('id', '=', double.id);
  const before = await row.execute();

  const merge = () => customer.post(`/devices/${kept.deviceId}/merge`);
  expect(await Promise.all([merge(), merge()])).toMatchObject([{ status: 200 }, { status: 200 }]);
  expect((await saved(customer)).map(({ id }) => id).sort()).toEqual(
    [kept.deviceId, other.deviceId].sort(),
  );
  expect(await reread(customer, double)).toMatchObject({ deviceId: kept.deviceId });
  expect(await row.execute()).toEqual(before);
  const page = await openLink(server, link);
  expect(page.references.sort()).toEqual([kept.reference, double.reference].sort());
  expect(page.text).toContain('Added by the owner');
});

test('a claimed walk-in joins the device with its serial', async () => {
  const { customer, enter, finish } = await openCounter(server);
  const { body: device } = await save(customer, newDevice({ serial }));
  const repair = await finish(await enter({ device: newDevice({ serial: 'pf3k9xq7' }) }));
  expect((await claim(customer, repair)).body.deviceId).toBe(device.id);
  const page = await openLink(server, await share(customer, device.id));
  expect(page.references).toEqual([repair.reference]);
});

test('both sides are told of a serial that differs at check-in, until it is corrected', async () => {
  const { customer, staff, book } = await openShop(server);
  const { body: repair } = await book({ device: newDevice({ serial }) });
  await move(staff, repair, 'accepted');
  await move(staff, repair, 'checked_in', { intake: { serial: 'PF3K9XQ1' } });
  for (const side of [customer, staff]) {
    expect((await reread(side, repair)).intake).toMatchObject({
      serial: 'PF3K9XQ1',
      bookedSerial: serial,
    });
  }
  const { text } = await server.mail.next(customer.user.email, ({ subject }) =>
    subject.startsWith('Checked in'),
  );
  expect(text).toContain('not the one that you gave');

  const { body } = await staff.patch(`/repairs/${repair.id}/intake`, { serial: null });
  expect(body).toMatchObject({ intake: null, device: { serial } });
});
