import { setTimeout } from 'node:timers/promises';
import { DAY_MS, SIGN_IN, type Feed } from '@mendlane/domain';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createClient, type Client } from '../support/client';
import { isEmbedded } from '../support/database';
import { move, openShop, say } from '../support/repairs';
import { useServer } from '../support/server';

const server = useServer();

const sync = async (who: Client, query: Record<string, string> = {}): Promise<Feed> =>
  (await who.get(`/repairs?${new URLSearchParams(query).toString()}`)).body;
const ids = ({ items }: Pick<Feed, 'items'>) => items.map(({ id }) => id);

test('a first sync has all of a customer’s repairs, and a shop’s active ones', async () => {
  const { staff, customer, repairIn } = await openShop(server);
  const active = await repairIn('accepted');
  const closed = await repairIn('declined');

  expect(ids(await sync(customer))).toEqual([active.id, closed.id]);
  const first = await sync(staff);
  expect(first).toMatchObject({ items: [{ id: active.id }], reset: true, next: null });
  const { since } = first;
  expect(await sync(staff, { since })).toEqual({
    teamVersion: 0,
    items: [],
    reset: false,
    next: null,
    since,
  });

  await move(customer, active, 'cancelled');
  expect((await sync(staff, { since })).items).toMatchObject([
    { id: active.id, status: 'cancelled' },
  ]);
});

test.each(['cursor', 'since'])(
  'three repairs of one millisecond page by %s, once each',
  async (by) => {
    const { customer, repairIn } = await openShop(server);
    const items = [
      await repairIn('submitted'),
      await repairIn('submitted'),
      await repairIn('submitted'),
    ];

    let page = await sync(customer, { limit: '1' });
    const seen = ids(page);
    while (page.next) {
      page = await sync(customer, { limit: '1', [by]: by === 'cursor' ? page.next : page.since });
      expect(page.reset).toBe(false);
      seen.push(...ids(page));
    }
    expect(seen).toEqual(ids({ items }));
  },
);

test('a shop hears of a repair that closes between two pages of its first sync', async () => {
  const { staff, repairIn } = await openShop(server);
  const first = await repairIn('submitted');
  await repairIn('cancelled');
  const second = await repairIn('submitted');

  const { since } = await sync(staff, { limit: '1' });
  await move(staff, first, 'declined');
  expect(ids(await sync(staff, { since }))).toEqual([second.id, first.id]);
});

test('threads bring the latest 50 messages of each listed repair', async () => {
  const { staff, customer, repairIn } = await openShop(server);
  await repairIn('submitted');
  const repair = await repairIn('submitted');
  for (let count = 1; count <= 52; count++) await say(customer, repair, String(count));

  const { messages = [] } = await sync(staff, { threads: 'true' });
  expect(messages.map(({ body }) => body)).toEqual(
    Array.from({ length: 50 }, (_, index) => String(index + 3)),
  );
});

test('an unreadable cursor, or someone else’s, starts a full sync', async () => {
  const { staff, customer, repairIn } = await openShop(server);
  const { id } = await repairIn('submitted');
  for (const since of ['2027-03-01T12:00:00Z', (await sync(staff)).since]) {
    expect(await sync(customer, { since })).toMatchObject({ reset: true, items: [{ id }] });
  }
});

/** Lets time pass in two steps, each with its pruning, and keeps a session in use meanwhile. */
async function passDays(days: number, who: Client) {
  for (const step of [days / 2, days / 2]) {
    server.clock.advance(step * DAY_MS);
    await server.runUpkeep();
    await who.get('/me');
  }
}

test('pruning leaves one sequence a repair, and no cursor misses a change', async () => {
  const { customer, repairIn } = await openShop(server);
  const repairs = [await repairIn('collected'), await repairIn('accepted')];
  const { since: behind } = await sync(customer);
  await say(customer, repairs[1], 'Hello.');
  const { since: current } = await sync(customer);

  await passDays(2, customer);
  await passDays(SIGN_IN.idleSessionDays - 2, customer);
  expect(await sync(customer, { since: behind })).toMatchObject({
    reset: false,
    items: [{ id: repairs[1].id }],
  });

  await passDays(2, customer);
  const kept = server.db
    .selectFrom('feedSequences')
    .selectAll()
    .where('partyId', '=', customer.user.id);
  expect(await kept.execute()).toHaveLength(2);
  const afresh = await sync(customer, { since: behind });
  expect([afresh.reset, ids(afresh)]).toEqual([true, ids({ items: repairs })]);
  await say(customer, repairs[1], 'Still there?');
  expect(await sync(customer, { since: current })).toMatchObject({
    reset: false,
    items: [{ id: repairs[1].id }],
  });
});

test('a cursor that a restore lost starts a full sync, even after newer writes and pruning', async () => {
  const { customer, repairIn } = await openShop(server);
  const repair = await repairIn('submitted');
  await sql`create table backup as table feed_sequences`.execute(server.db);
  await say(customer, repair, 'After the backup.');
  const { since } = await sync(customer);
  await sql`truncate feed_sequences; insert into feed_sequences table backup`.execute(server.db);

  for (const text of ['After the restore.', 'And again.']) await say(customer, repair, text);
  expect((await sync(customer, { since })).reset).toBe(true);
  for (const days of [2, SIGN_IN.idleSessionDays]) await passDays(days, customer);
  expect((await sync(customer, { since })).reset).toBe(true);
});

describe('a held call', () => {
  async function hold(who: Client) {
    const { since } = await sync(who);
    const answer = sync(who, { since, wait: '25' });
    expect(await Promise.race([answer, setTimeout(200, 'held')])).toBe('held');
    return { answer };
  }

  test('is answered by the other side’s change', async () => {
    const { staff, repairIn } = await openShop(server);
    const { answer } = await hold(staff);
    const { id } = await repairIn('submitted');
    expect(ids(await answer)).toEqual([id]);
  });

  test.skipIf(isEmbedded)('is answered by a change on another server', async () => {
    const other = await server.startAnother();
    onTestFinished(other.close);
    const { staff, repairIn } = await openShop(server);
    const { answer } = await hold(createClient(() => other.app, staff.token));
    const { id } = await repairIn('submitted');
    expect(ids(await answer)).toEqual([id]);
  });

  test('ends empty when nothing changes', async () => {
    const ada = await server.signUp('customer');
    const { since } = await sync(ada);
    expect(await sync(ada, { since, wait: '1' })).toMatchObject({ items: [], since, reset: false });
  });
});
