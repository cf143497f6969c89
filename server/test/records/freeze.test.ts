import { randomUUID } from 'node:crypto';
import { CLOSED_STATUSES } from '@mendlane/domain';
import { sql } from 'kysely';
import { beforeAll, describe, expect, test } from 'vitest';
import { aPayment } from '../support/bills';
import { FROZEN, NEW_EVENT, NEW_MESSAGE, NEW_NOTE, run } from '../support/freeze';
import { move, openShop, reread, say } from '../support/repairs';
import { useServer } from '../support/server';

const server = useServer();

const ERASURE = [
  `update repairs set summary = '' where id = $1`,
  `update repairs set customer = '{"name":"","phone":null}', message_count = 0 where id = $1`,
  `update repairs set lines = replace(lines::text, 'Ada', '')::json where id = $1`,
  `update status_events set by_name = '', note = null where repair_id = $1`,
  `update messages set body = '' where repair_id = $1`,
  `update addenda set body = '' where repair_id = $1`,
  `update staff_notes set body = '', by_name = '' where repair_id = $1`,
  'delete from staff_notes where repair_id = $1',
  'delete from messages where repair_id = $1',
  'delete from addenda where repair_id = $1',
];

const NEVER = [
  `update repairs set payments = '[]' where id = $1`,
  'update repairs set receipt_number = 99 where id = $1',
  'update repairs set discount_minor = 1 where id = $1',
  'update payments set removed = true where repair_id = $1',
  'delete from payments where repair_id = $1',
  `insert into payments select gen_random_uuid(), id, shop_id, 'today', 'USD', 'cash', 1 from repairs where id = $1`,
  `update status_events set detail = '{}' where repair_id = $1`,
  `update repairs set status = 'ready', closed_at = null where id = $1`,
  `update repairs set closed_at = 'epoch' where id = $1`,
  `update repairs set warranty_until = '2099-01-01' where id = $1`,
  `update repairs set total_minor = 1 where id = $1`,
  `update repairs set currency = 'JPY' where id = $1`,
  `update repairs set lines = replace(lines::text, '4500', '1')::json where id = $1`,
  `update status_events set at = 'epoch' where repair_id = $1`,
  'update status_events set estimate_minor = 1 where repair_id = $1',
  `update messages set at = 'epoch' where repair_id = $1`,
  `update addenda set at = 'epoch' where repair_id = $1`,
  `update staff_notes set at = 'epoch' where repair_id = $1`,
  'delete from status_events where repair_id = $1',
  'delete from repairs where id = $1',
  NEW_EVENT,
  NEW_MESSAGE,
  NEW_NOTE,
];

async function closeRepair() {
  const shop = await openShop(server);
  const { staff, customer } = shop;
  const repair = await shop.repairIn('repairing');
  const lines = [{ kind: 'labour', description: 'Copying Ada’s files', amountMinor: 4500 }];
  await say(customer, repair, 'Thank you');
  await staff.post(`/repairs/${repair.id}/notes`, { id: randomUUID(), body: 'Ada is in a hurry' });
  await move(staff, repair, 'ready', { outcome: 'repaired', lines });
  await move(staff, repair, 'collected', { payment: aPayment(4500) });
  await customer.post(`/repairs/${repair.id}/addenda`, { id: randomUUID(), body: 'All good' });
  return { ...shop, record: await reread(customer, repair) };
}

test.each(CLOSED_STATUSES)(
  'a %s repair takes no move or message, but can be marked read',
  async (status) => {
    const { staff, customer, repairIn } = await openShop(server);
    const record = await repairIn(status);

    expect((await move(staff, record, 'ready')).status).toBe(409);
    expect((await say(customer, record, 'Hello')).status).toBe(409);
    await expect(run(server.db, NEW_MESSAGE, record)).rejects.toThrow(FROZEN);
    const marked = await staff.post(`/repairs/${record.id}/read`, { events: 99, messages: 99 });
    expect(marked).toMatchObject({ status: 200, body: { unread: 0 } });
  },
);

test('changes to the shop, the owner and the device reach no record', async () => {
  const { shopId, staff, customer, record } = await closeRepair();
  const device = `/devices/${record.deviceId}`;
  const answers = [
    await staff.patch(`/shops/${shopId}`, { name: 'Fixit', currency: 'EUR', warrantyDays: 1 }),
    await customer.patch('/me', { name: 'Ada Lovelace' }),
    await customer.put(device, { kind: 'tablet', brand: 'Dell', model: 'Venue', serial: 'B2' }),
    await customer.delete(device),
  ];
  expect(answers.map(({ status }) => status)).toEqual([200, 200, 200, 204]);
  expect(await reread(customer, record)).toEqual(record);
});

test('an open repair follows its shop’s details through the feed, but keeps its currency', async () => {
  const { shopId, staff, customer, repairIn } = await openShop(server);
  const repair = await repairIn('ready');
  const { since } = (await customer.get('/repairs')).body;
  const news = async () => (await customer.get(`/repairs?since=${since}`)).body.items;

  await staff.patch(`/shops/${shopId}`, { currency: 'EUR' });
  expect(await news()).toEqual([]);
  const shop = { name: 'Fixit', addressText: '5 Elm St, Chicago, IL', phone: '+13125550142' };
  await staff.patch(`/shops/${shopId}`, shop);
  expect(await news()).toMatchObject([{ shop, currency: 'USD' }]);
  expect((await move(staff, repair, 'collected')).body).toMatchObject({ shop, currency: 'USD' });
});

describe('direct SQL against a record', () => {
  let closed: Awaited<ReturnType<typeof closeRepair>>;
  beforeAll(async () => {
    closed = await closeRepair();
  });

  test.each([...ERASURE, ...NEVER])('is refused: %s', async (statement) => {
    await expect(run(server.db, statement, closed.record)).rejects.toThrow(FROZEN);
  });

  test.each([
    'repairs',
    'status_events',
    'messages',
    'addenda',
    'staff_notes',
    'payments',
    'users',
  ])('cannot truncate %s', async (table) => {
    await expect(sql`truncate ${sql.table(table)} cascade`.execute(server.db)).rejects.toThrow(
      FROZEN,
    );
  });

  test('cannot bring in an open repair’s event', async () => {
    const open = await closed.repairIn('submitted');
    const moving = server.db
      .updateTable('statusEvents')
      .set({ repairId: closed.record.id, position: 99 })
      .where('repairId', '=', open.id);
    await expect(moving.execute()).rejects.toThrow(FROZEN);
  });
});

describe('erasure', () => {
  const request = ({ id }: { id: string }, state: 'pending' | 'done' = 'pending') =>
    server.db
      .insertInto('deletionRequests')
      .values({ userId: id, requestedAt: server.clock.now(), state })
      .execute();
  const erasing = (user: { id: string }, statement: string, record: { id: string }) =>
    server.db.transaction().execute(async (trx) => {
      await run(trx, 'select declare_erasure($1)', user);
      await run(trx, statement, record);
    });

  test('redacts words, within its own transaction, and never a status, a date or an amount', async () => {
    const { staff, customer, record } = await closeRepair();
    await request(customer.user);

    for (const statement of NEVER) {
      await expect(erasing(customer.user, statement, record), statement).rejects.toThrow(FROZEN);
    }
    for (const statement of ERASURE) {
      await expect(run(server.db, statement, record), statement).rejects.toThrow(FROZEN);
      await erasing(customer.user, statement, record);
    }
    const kept = await reread(staff, record);
    expect(kept).toMatchObject({
      status: 'collected',
      totalMinor: 4500,
      closedAt: record.closedAt,
    });
    expect(JSON.stringify(kept)).not.toContain('Ada');
  });

  test('needs that person’s pending request, and not another customer’s', async () => {
    const { customer, record, booking } = await closeRepair();
    const stranger = await server.signUp('customer');
    await stranger.post('/repairs', booking());
    await request(stranger.user);
    await request(customer.user, 'done');

    for (const statement of ERASURE) {
      await expect(erasing(customer.user, statement, record)).rejects.toThrow(FROZEN);
      await expect(erasing(stranger.user, statement, record)).rejects.toThrow(FROZEN);
    }
  });

  test('of an owner reaches only their name, and the shop’s phone where they took part', async () => {
    const { shopId, staff, customer, record, repairIn, hire } = await closeRepair();
    const untouched = await repairIn('cancelled');
    await staff.post(`/shops/${shopId}/owner`, { userId: (await hire('Lee Varga')).user.id });
    await request(staff.user);
    const unname = `update status_events set by_name = '' where repair_id = $1`;
    const unlist = `update repairs set shop = jsonb_set(shop::jsonb, '{phone}', 'null') where id = $1`;

    for (const statement of [...ERASURE, unname]) {
      await expect(erasing(staff.user, statement, record), statement).rejects.toThrow(FROZEN);
    }
    await expect(erasing(staff.user, unlist, untouched)).rejects.toThrow(FROZEN);
    await erasing(staff.user, unlist, record);
    await erasing(staff.user, `${unname} and by_role = 'staff'`, record);
    expect(JSON.stringify(await reread(customer, record))).not.toContain(staff.user.name);
  });
});
