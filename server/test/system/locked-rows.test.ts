import { HOUR_MS } from '@mendlane/domain';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { refusal } from '../support/client';
import { isEmbedded } from '../support/database';
import { openShop, reread, say } from '../support/repairs';
import { useServer } from '../support/server';

describe.skipIf(isEmbedded)('while the admin has a transaction open', () => {
  const server = useServer();

  async function leaveOpen(statement: string, values: unknown[] = []) {
    const admin = new pg.Client(server.environment().DATABASE_URL);
    await admin.connect();
    onTestFinished(() => admin.end());
    await admin.query('begin');
    await admin.query(statement, values);
    const blocked =
      'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))';
    return {
      commit: () => admin.query('commit'),
      connectionsBlocked: async () => (await admin.query(blocked)).rowCount,
    };
  }

  test('only writes at the locked shop fail, also for the customer who makes them', async () => {
    const [locked, other] = await Promise.all([openShop(server), openShop(server)]);
    const { customer, staff, shopId } = locked;
    const repair = await locked.repairIn('submitted');
    const admin = await leaveOpen('update shops set suspended = false where id = $1', [shopId]);

    let answered = 0;
    const writes = Array.from({ length: 30 }, () =>
      say(customer, repair, 'Any news?').finally(() => answered++),
    );
    await expect.poll(admin.connectionsBlocked).toBe(1);
    const bystanders = await Promise.all([
      staff.get(`/repairs/${repair.id}`),
      customer.post('/repairs', other.booking()),
    ]);
    expect(bystanders).toMatchObject([{ status: 200 }, { status: 201 }]);
    expect(answered).toBeLessThan(writes.length);

    for (const write of writes) expect(await write).toMatchObject(refusal(503, 'unavailable'));
    await admin.commit();
    expect((await say(customer, repair, 'Any news?')).body.position).toBe(1);
  });

  test('many locked shops take a third of the pool, and their writes go through on a commit', async () => {
    const shops = await Promise.all(Array.from({ length: 5 }, () => openShop(server)));
    const admin = await leaveOpen('update shops set suspended = false');
    const bookings = shops.map(({ book }) => book());
    await expect.poll(admin.connectionsBlocked).toBeGreaterThanOrEqual(3);
    expect(await admin.connectionsBlocked()).toBeLessThanOrEqual(3);
    await admin.commit();

    for (const [index, { staff }] of shops.entries()) {
      expect((await reread(staff, (await bookings[index]).body)).events).toHaveLength(1);
    }
  });

  test('a write gets two rows that others hold by turns, and never leave free together', async () => {
    const { customer, shopId, repairIn } = await openShop(server);
    const repair = await repairIn('submitted');
    const rows = [`shops where id = '${shopId}'`, `users where id = '${customer.user.id}'`];
    const take = (turn: number) =>
      leaveOpen(`select from ${rows[turn % 2]} for no key update nowait`).catch(() => null);

    let holder = await take(0);
    const write = say(customer, repair, 'Any news?');
    for (let turn = 1; holder; turn++) {
      await expect.poll(holder.connectionsBlocked, { interval: 5 }).toBe(1);
      const next = await take(turn);
      await holder.commit();
      holder = next;
    }
    expect((await write).status).toBe(201);
  });

  test('a locked table fails the calls that need it, and a locked session none', async () => {
    const { customer } = await openShop(server);
    await leaveOpen('delete from sessions; lock table devices');
    server.clock.advance(HOUR_MS);
    expect(await customer.get('/devices')).toMatchObject(refusal(503, 'unavailable'));
    expect((await customer.get('/me')).status).toBe(200);
  });
});
