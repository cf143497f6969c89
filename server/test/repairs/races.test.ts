import { randomUUID } from 'node:crypto';
import type { Repair } from '@mendlane/domain';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startTestPostgres } from '../../../test/support/postgres';
import { lockRows } from '../../src/db/lock';
import { isEmbedded } from '../support/database';
import { move, openShop, reread, say } from '../support/repairs';
import { useServer } from '../support/server';

const atOnce = <Result>(length: number, call: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length }, (_, index) => call(index)));
const statuses = (answers: { status: number }[]) => answers.map(({ status }) => status).sort();

/** On a slow machine a write can run out of patience, and is then sent again as the app would. */
async function patiently<Answer extends { status: number }>(write: () => Promise<Answer>) {
  let answer = await write();
  for (let tries = 1; answer.status === 503 && tries < 3; tries++) answer = await write();
  return answer;
}

describe.skipIf(isEmbedded)('at the same moment', () => {
  const server = useServer();

  test('two servers set up one empty database', async () => {
    const { url, destroy } = await startTestPostgres();
    onTestFinished(destroy);
    for (const { app, close } of await atOnce(2, () => server.startOnEmpty(url))) {
      onTestFinished(close);
      expect((await app.inject('/health')).statusCode).toBe(200);
    }
  });

  test('of Accept and Decline one wins, with one event', async () => {
    const { staff, hire, repairIn } = await openShop(server);
    const tech = await hire('Tess');
    const repair = await repairIn('submitted');
    const answers = await Promise.all([
      move(staff, repair, 'accepted'),
      move(tech, repair, 'declined'),
    ]);

    expect(statuses(answers)).toEqual([200, 409]);
    const result = await reread(staff, repair);
    expect(result.events).toHaveLength(2);
    expect(answers.map(({ body }) => body.repair ?? body)).toEqual([result, result]);
  });

  test('five bookings at five shops on top of nine make ten', async () => {
    const { customer, book } = await openShop(server);
    await atOnce(9, () => book());
    const shops = await atOnce(5, () => openShop(server));
    const answers = await Promise.all(
      shops.map(({ booking }) => customer.post('/repairs', booking())),
    );
    expect(statuses(answers)).toEqual([201, 422, 422, 422, 422]);
  });

  test('a booking or a message sent three times is stored once', async () => {
    const { customer, booking } = await openShop(server);
    const repair = booking();
    const id = randomUUID();
    expect(statuses(await atOnce(3, () => customer.post('/repairs', repair)))).toEqual([
      200, 200, 201,
    ]);
    expect(statuses(await atOnce(3, () => say(customer, repair, 'Hello', { id })))).toEqual([
      200, 200, 201,
    ]);
  });

  test('a right code sent twice gives one session, and of 50 wrong ones five are judged', async () => {
    const verify = (email: string, code: string) =>
      server.anonymous.post('/auth/verify', { email, code });
    const ask = (email: string) =>
      server.anonymous.post('/auth/code', { email }).then(() => server.mail.nextCode(email));

    const code = await ask('twice@example.com');
    expect(statuses(await atOnce(2, () => verify('twice@example.com', code)))).toEqual([200, 422]);

    const wrong = (await ask('fifty@example.com')) === '000000' ? '111111' : '000000';
    await atOnce(50, () => verify('fifty@example.com', wrong));
    expect(await server.db.selectFrom('signInCodes').select('tries').execute()).toEqual([
      { tries: 5 },
    ]);
  });

  test('a write that starts first and commits after a sync is in the next sync', async () => {
    const { staff, customer, booking, repairIn } = await openShop(server);
    const repair = await repairIn('submitted');
    const other = await server.signUp('customer');
    const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

    const { slowWrite, since } = await server.db.transaction().execute(async (trx) => {
      await lockRows(trx, { users: [customer.user.id] });
      const slowWrite = say(customer, repair, 'Started first.');
      await expect.poll(async () => (await waiting.execute(server.db)).rows).toHaveLength(1);
      expect((await other.post('/repairs', booking())).status).toBe(201);
      return { slowWrite, since: (await staff.get('/repairs')).body.since };
    });
    await slowWrite;

    const { items } = (await staff.get(`/repairs?since=${since}`)).body;
    expect(items).toMatchObject([{ id: repair.id, messageCount: 1 }]);
  });

  test('crossing writes never deadlock, and a shop that syncs meanwhile misses none', async () => {
    const shops = await atOnce(3, () => openShop(server));
    const { staff } = shops[0];
    const cache = new Map<string, Repair>();
    let since = '';
    async function syncPage() {
      const { body } = await staff.get(`/repairs?limit=2&since=${since}`);
      for (const repair of body.items) cache.set(repair.id, repair);
      since = body.since;
      return body.next;
    }

    let unfinished = shops.length ** 2;
    const writes = shops.flatMap(({ customer }) =>
      shops.map(async (shop) => {
        const { body } = await patiently(() => customer.post('/repairs', shop.booking()));
        return Promise.all([
          patiently(() => move(shop.staff, body, 'accepted')),
          patiently(() => say(customer, body, 'Hello')),
          patiently(() => customer.patch('/me', { name: randomUUID() })),
          patiently(() => shop.staff.patch(`/shops/${shop.shopId}`, { name: randomUUID() })),
          patiently(() => shop.staff.post(`/repairs/${body.id}/read`, { events: 1, messages: 1 })),
        ]).finally(() => unfinished--);
      }),
    );
    while (unfinished > 0) await syncPage();
    while (await syncPage());

    expect(new Set(statuses((await Promise.all(writes)).flat()))).toEqual(new Set([200, 201]));
    expect(new Set(cache.values())).toEqual(new Set((await staff.get('/repairs')).body.items));
  });
});
