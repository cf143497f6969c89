import { randomUUID } from 'node:crypto';
import { LIMITS, type Repair } from '@mendlane/domain';
import { expect, test } from 'vitest';
import { refusal, type Client } from '../support/client';
import { openShop, reread } from '../support/repairs';
import { useServer } from '../support/server';

const server = useServer();

const add = (who: Client, repair: Repair, body = 'The charger came back too.', id = randomUUID()) =>
  who.post(`/repairs/${repair.id}/addenda`, { id, body });

test('either side adds a dated addendum once, and the record stays as it was', async () => {
  const { staff, customer, repairIn } = await openShop(server);
  const record = await repairIn('collected');
  const at = server.clock.advance(1000).toISOString();
  const id = randomUUID();

  expect((await add(customer, record, ' Claim 4471 ', id)).status).toBe(201);
  expect((await add(customer, record, 'Claim 9999', id)).status).toBe(200);
  expect(await add(staff, record, 'Noted', id)).toMatchObject(refusal(422, 'id_taken', 'id'));
  const { body } = await add(staff, record, 'Noted');

  expect(body.addenda).toMatchObject([
    { id, body: 'Claim 4471', byName: 'Ada Byron', byRole: 'customer', at },
    { body: 'Noted', byRole: 'staff' },
  ]);
  expect({ ...body, addenda: [], unread: record.unread, version: record.version }).toEqual(record);
});

test('an addendum is in the shop’s feed, and in its first sync until it has been read', async () => {
  const { staff, customer, repairIn } = await openShop(server);
  const record = await repairIn('declined');
  const mark = (addenda?: number) =>
    staff.post(`/repairs/${record.id}/read`, { events: 2, messages: 0, addenda });
  const firstSync = async () => (await staff.get('/repairs')).body;
  await mark(99);
  await add(staff, record);
  const { items, since } = await firstSync();
  expect(items).toEqual([]);
  expect((await reread(customer, record)).unread).toBe(2);

  await add(customer, record);
  const news = [{ id: record.id, unread: 1 }];
  expect((await staff.get(`/repairs?since=${since}`)).body.items).toMatchObject(news);
  await mark();
  await mark(1);
  expect((await firstSync()).items).toMatchObject(news);

  expect((await mark(2)).body.unread).toBe(0);
  expect((await firstSync()).items).toEqual([]);
});

test('an addendum needs words, and a closed repair of one’s own', async () => {
  const { customer, repairIn } = await openShop(server);
  const record = await repairIn('cancelled');
  const other = await openShop(server);

  expect(await add(customer, record, ' \n')).toMatchObject(refusal(422, 'invalid', 'body'));
  expect(await add(customer, await repairIn('ready'))).toMatchObject(refusal(409, 'repair_open'));
  expect((await add(other.customer, record)).status).toBe(404);
  expect((await add(other.staff, record)).status).toBe(404);
});

test('one side reaching its limit does not silence the other', async () => {
  const { staff, customer, repairIn } = await openShop(server);
  const record = await repairIn('cancelled');
  for (let added = 0; added < LIMITS.addendaPerSide; added++) await add(customer, record);

  expect(await add(customer, record)).toMatchObject(refusal(422, 'addendum_limit'));
  expect((await add(staff, record)).body.addenda).toHaveLength(LIMITS.addendaPerSide + 1);
});
