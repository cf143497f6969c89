import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { isEmbedded } from '../support/database';
import { FROZEN, NEW_EVENT, NEW_MESSAGE, run } from '../support/freeze';
import { openShop } from '../support/repairs';
import { useServer } from '../support/server';

const server = useServer();

describe.skipIf(isEmbedded)('at the same moment', () => {
  const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

  test.each([
    NEW_EVENT,
    NEW_MESSAGE,
    'delete from status_events where repair_id = $1',
    'update repairs set total_minor = 1 where id = $1',
  ])('a write that meets a closing waits, and is refused: %s', async (statement) => {
    const repair = await (await openShop(server)).repairIn('submitted');
    const closing = await server.db.startTransaction().execute();
    await run(
      closing,
      `update repairs set status = 'cancelled', closed_at = now() where id = $1`,
      repair,
    );

    const late = run(server.db, statement, repair).catch(String);
    await expect
      .poll(async () => (await waiting.execute(server.db)).rows, { timeout: 10_000 })
      .toHaveLength(1);
    await closing.commit().execute();
    expect(await late).toContain(FROZEN);
  });

  test('bookings and renamings all succeed, and every repair ends with the last name', async () => {
    const { shopId, staff, booking } = await openShop(server);
    const customers = await Promise.all(Array.from({ length: 6 }, () => server.signUp('customer')));
    const answers = await Promise.all(
      customers.flatMap((customer, index) => [
        customer.post('/repairs', booking()),
        staff.patch(`/shops/${shopId}`, { name: `Fixit ${index}` }),
        customer.patch('/me', { name: `Ada ${index}` }),
      ]),
    );

    expect(answers.filter(({ status }) => status > 201)).toEqual([]);
    const { name } = (await staff.get(`/shops/${shopId}`)).body;
    expect((await staff.get('/repairs')).body.items).toMatchObject(
      customers.map(() => ({ shop: { name } })),
    );
  });
});
