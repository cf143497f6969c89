import { DAY_MS } from '@mendlane/domain';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { isEmbedded } from '../support/database';
import { add, useErasure } from '../support/erasure';
import { move, newDevice, openShop, reread, say } from '../support/repairs';

const { server, leave, requestOf, erasedAfter } = useErasure();
const run = (statement: string) => sql.raw(statement).execute(server.db);

/** A thread this long fills a batch. */
const fillBatch = ({ id }: { id: string }) =>
  run(`update repairs set message_count = 400 where id = '${id}'`);

test('an erasure that is cut short goes on, and takes in what was written meanwhile', async () => {
  const { customer, staff, book } = await openShop(server);
  const { body: first } = await book({ device: newDevice({ serial: 'QX77FIRST9' }) });
  await fillBatch(first);
  await move(customer, first, 'cancelled');
  await customer.delete(`/devices/${first.deviceId}`);
  server.clock.advance(1);
  const { body: second } = await book();
  await move(staff, second, 'declined', { declineReason: 'Same fault as QX77FIRST9.' });
  await leave(customer);
  const { since } = (await staff.get('/repairs')).body;

  await run(
    `alter table repairs add constraint stuck check (id <> '${second.id}' or issue <> '[removed]')`,
  );
  server.clock.advance(7 * DAY_MS);
  await server.dueJobsDone('erasure');
  expect(await requestOf(customer)).toEqual({ state: 'pending' });
  expect(await reread(staff, first)).toMatchObject({
    issue: '[removed]',
    events: [{ note: null }, { note: '[removed]' }],
  });
  expect((await reread(staff, second)).issue).toBe(second.issue);

  await add(staff, first, 'addenda', 'Ada rang about qx77first9.');
  await run('alter table repairs drop constraint stuck');
  await erasedAfter(1 / 24, customer);
  expect((await reread(staff, first)).addenda).toMatchObject([
    { body: '[removed] rang about [removed].' },
  ]);
  expect((await reread(staff, second)).declineReason).toBe('Same fault as [removed].');
  expect((await staff.get(`/repairs?since=${since}`)).body.reset).toBe(true);
});

test.skipIf(isEmbedded)(
  'batches need no lock on the shop, whose feed then starts afresh',
  async () => {
    const { shopId, customer, staff, hire, repairIn } = await openShop(server);
    const technician = await hire('Lee Varga');
    const repairs = [await repairIn('submitted'), await repairIn('submitted')];
    for (const repair of repairs) {
      await move(technician, repair, 'accepted');
      await fillBatch(repair);
    }
    await leave(technician);
    const before = (await staff.get('/repairs')).body;

    const busy = await server.db.startTransaction().execute();
    await sql`select from shops where id = ${shopId} for no key update`.execute(busy);
    server.clock.advance(7 * DAY_MS);
    const tried = server.dueJobsDone('erasure');
    try {
      await expect
        .poll(async () => JSON.stringify((await customer.get('/repairs')).body), {
          timeout: 30_000,
        })
        .not.toContain('Lee Varga');
    } finally {
      await busy.rollback().execute();
    }
    await tried;
    await erasedAfter(1 / 24, technician);

    const { body: afresh } = await staff.get(`/repairs?since=${before.since}`);
    expect(afresh).toMatchObject({ reset: true, items: repairs.map(({ id }) => ({ id })) });
    await say(customer, repairs[0], 'Hello');
    expect((await staff.get(`/repairs?since=${afresh.since}`)).body).toMatchObject({
      reset: false,
      items: [{ id: repairs[0].id }],
    });
  },
);
