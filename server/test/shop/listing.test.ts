import { DAY_MS, HOUR_MS, type Status } from '@mendlane/domain';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { createClient } from '../support/client';
import { isEmbedded } from '../support/database';
import { useDiscovery, WORLD } from '../support/discovery';
import { move, openShop } from '../support/repairs';

const { server, stock, ask, allPages } = useDiscovery();
const NEW_YORK = { lat: 40.72, lng: -74 };

beforeEach(async () => {
  server.clock.set('2027-03-01T15:00:00Z');
  await sql`update shops set approved = false`.execute(server.db);
});

const pinsOf = async (filters: object = {}) =>
  (await ask('/shops/map', { ...WORLD, ...filters })).body.items;

/** How many shops the list and the map each have. */
const counts = async (filters: object) => [
  (await allPages(filters)).length,
  (await pinsOf(filters)).length,
];

test('approval in plain SQL shows a shop everywhere at once, and its loss hides it', async () => {
  const { shopId, approve } = await openShop(server);
  for (const approved of [false, true, false]) {
    await approve(approved);
    const lists = await Promise.all([
      allPages({}),
      ...['nearest', 'soonest', 'quickest'].map((sort) => allPages({ ...NEW_YORK, sort })),
      pinsOf(),
      ask('/towns').then(({ body }) => body.items),
      ask('/suggestions', { q: 'canal' }).then(({ body }) => body.shops),
    ]);
    expect(lists.map(({ length }) => length)).toEqual(lists.map(() => Number(approved)));
    expect((await ask('/shops', NEW_YORK)).body.nearby).toBe(Number(approved));
    expect((await ask(`/shops/${shopId}`)).status).toBe(approved ? 200 : 404);
  }
});

test.skipIf(isEmbedded)('the map sees an approval that commits after a later one', async () => {
  await stock(['Slow', 'Quick'].map((name) => ({ name, approved: false })));
  const approve = (name: string) => sql`update shops set approved = true where name = ${name}`;
  await server.db.transaction().execute(async (trx) => {
    await approve('Slow').execute(trx);
    await approve('Quick').execute(server.db);
    expect(await pinsOf()).toMatchObject([{ count: 1 }]);
  });
  expect(await pinsOf()).toMatchObject([{ count: 2 }]);
});

test('searches follow an owner’s edits at once', async () => {
  const { shopId, staff } = await openShop(server);
  expect(await counts({ openNow: true, openWeekends: true })).toEqual([1, 1]);

  await staff.patch(`/shops/${shopId}`, {
    name: 'Bowery Bench',
    hours: { tue: [['09:00', '17:00']] },
  });
  expect(await counts({ openNow: true })).toEqual([0, 0]);
  expect(await counts({ openWeekends: true })).toEqual([0, 0]);
  expect((await ask('/suggestions', { q: 'bench' })).body.shops).toHaveLength(1);
});

test.skipIf(isEmbedded)(
  'after a long stop only searches by the hour wait for timetables, which are then kept up',
  async ({ onTestFinished }) => {
    const { customer } = await openShop(server);
    const visitor = await server.db.transaction().execute(async (trx) => {
      // Holds up the renewal, and no reader.
      await sql`lock table shops in exclusive mode`.execute(trx);
      server.clock.advance(20 * DAY_MS);
      const another = await server.startAnother();
      onTestFinished(() => another.close());
      const client = createClient(() => another.app, customer.token);
      expect((await client.get('/shops')).body.items).toHaveLength(1);
      expect((await client.get('/shops?openNow=true')).status).toBe(503);
      return client;
    });
    expect((await visitor.get('/shops?openNow=true')).body.items).toHaveLength(1);
    expect(await counts({ openNow: true })).toEqual([1, 1]);

    server.clock.advance(20 * DAY_MS);
    await server.runUpkeep();
    expect(await counts({ openNow: true })).toEqual([1, 1]);
  },
);

test.skipIf(isEmbedded)(
  'a shop that is locked during a renewal is renewed soon after',
  async () => {
    await openShop(server);
    await server.db.transaction().execute(async (trx) => {
      await sql`select from shops for update`.execute(trx);
      server.clock.advance(70 * DAY_MS);
      await server.runUpkeep();
    });
    server.clock.advance(10_000);
    await server.runUpkeep();
    const renewals = await server.db.selectFrom('shops').select('derivedAt').distinct().execute();
    expect(renewals).toEqual([{ derivedAt: server.clock.now() }]);
  },
);

test('turnaround is measured from the fifth collected repair, and then decides the order', async () => {
  const { shopId, staff, repairIn } = await openShop(server, { turnaroundDays: 0 });
  await openShop(server, { name: 'Rival', turnaroundDays: 1 });
  const step = async (repair: { id: string }, ...statuses: Status[]) => {
    for (const to of statuses) expect(await move(staff, repair, to)).toMatchObject({ status: 200 });
  };
  const jobs = [];
  for (const hours of [1, 200, 49.5, 3, 60])
    jobs.push({ hours, repair: await repairIn('accepted') });

  for (const [collectedCount, { hours, repair }] of jobs.entries()) {
    expect(await allPages({ ...NEW_YORK, sort: 'quickest' })).toMatchObject([
      { id: shopId, collectedCount, measuredTurnaroundHours: null },
      { name: 'Rival' },
    ]);
    await step(repair, 'checked_in', 'diagnosing');
    server.clock.advance(hours * HOUR_MS);
    await step(repair, 'ready');
    server.clock.advance(DAY_MS);
    await step(repair, 'collected');
  }
  expect(await allPages({ ...NEW_YORK, sort: 'quickest' })).toMatchObject([
    { name: 'Rival' },
    { id: shopId, collectedCount: 5, measuredTurnaroundHours: 49.5 },
  ]);
});
