import fc from 'fast-check';
import { sql } from 'kysely';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Directory } from '../../src/features/discovery/directory';
import { priceKeysOf } from '../../src/features/discovery/found-shops';
import { PriceBook } from '../../src/features/discovery/price-book';
import { Pricer } from '../../src/features/discovery/pricer';
import type { ShopTable } from '../../src/features/discovery/shop-table';
import { findServedTowns } from '../../src/features/discovery/towns';
import { pointInFiji, sampleShops, useDiscovery } from '../support/discovery';

const { server, stock, stockPrices } = useDiscovery();

const change = (id: string, columns: object) =>
  server.db.updateTable('shops').set(columns).where('id', '=', id).execute();

/** What a search can see of each shop. */
function contentsOf(table: ShopTable) {
  const { shops, mapped, initials } = table;
  const matches = table.matcher({ kind: 'tablet', name: 'fix' }, 0);
  const seen = {};
  table.globe.visit({ lat: -16.8, lng: 180 }, Infinity, (at, distance) => {
    seen[shops[at].id] = [distance, mapped.x[at], mapped.lat[at], initials[at], matches(at)];
    return Infinity;
  });
  return { seen, count: shops.length };
}

test('shops come, go and move within one table, until so many have that it is made anew', async () => {
  const shops = await stock(sampleShops(pointInFiji, 150));
  const towns = await server.db
    .selectFrom('towns')
    .select('id')
    .orderBy('population', 'desc')
    .limit(3)
    .execute();
  const directory = new Directory(server.db);
  const first = await directory.read();

  async function expectSameAsFresh() {
    const viewOf = async (one: Directory) => [
      contentsOf(await one.read()),
      (await findServedTowns(server.db, one, {})).map(({ name, shopCount }) => [name, shopCount]),
    ];
    expect(await viewOf(directory)).toEqual(await viewOf(new Directory(server.db)));
  }

  const anyChange = fc.oneof(
    fc.record({ approved: fc.boolean() }),
    fc.record({ townId: fc.constantFrom(null, ...towns.map(({ id }) => id)) }),
    pointInFiji,
  );
  for (const [at, columns] of fc.sample(fc.tuple(fc.nat(7), anyChange), { seed: 3, numRuns: 60 })) {
    await change(shops[at].id, columns);
    await expectSameAsFresh();
  }
  await server.db.deleteFrom('shops').where('id', '=', first.shops.at(-1).id).execute();
  await expectSameAsFresh();
  expect(await directory.read()).toBe(first);

  await sql`update shops set approved = not approved`.execute(server.db);
  await expectSameAsFresh();
  expect(await directory.read()).not.toBe(first);
});

test('prices are read as a server starts, and again only for a shop whose prices change', async () => {
  const ids = (await stock([{}, {}, {}])).map(({ id }) => id);
  const price = { kind: 'laptop', service: 'screen', model: null, currency: 'FJD' };
  await stockPrices(ids.map((shopId, at) => ({ ...price, shopId, fromMinor: 100 + at })));

  const statements = vi.spyOn(pg.Client.prototype, 'query');
  const shopsRead = () =>
    statements.mock.calls.flatMap(([{ text }, values]) =>
      text?.includes('as figures') ? values[0] : [],
    );
  const { app, close } = await server.startAnother();
  onTestFinished(close);
  await expect.poll(() => shopsRead().sort()).toEqual(ids);
  statements.mockClear();

  async function cheapest() {
    const answer = await app.inject('/shops?lat=0&lng=0&service=screen&sort=cheapest');
    return answer.json().items.map(({ id }) => ids.indexOf(id));
  }
  await sql`update shops set typical_days = 2`.execute(server.db);
  expect(await cheapest()).toEqual([0, 1, 2]);
  await sql`update shop_prices set from_minor = 900 where shop_id = ${ids[0]}`.execute(server.db);
  await change(ids[0], { typicalDays: 3 });
  expect(await cheapest()).toEqual([1, 2, 0]);
  await change(ids[1], { deviceKinds: ['tablet'] });
  expect(await cheapest()).toEqual([2, 0, 1]);
  expect(shopsRead()).toEqual([ids[0]]);
});

test.each([
  [{ deviceKinds: ['laptop'] }, { deviceKinds: ['tablet'] }],
  [{ currency: 'FJD' }, { currency: 'NZD' }],
])(
  'a shop keeps its price when %o is changed and changed back as prices load',
  async (usual, brief) => {
    const [{ id }] = await stock([usual]);
    const price = { kind: 'laptop', service: 'screen', model: null, currency: 'FJD' };
    await stockPrices([{ ...price, shopId: id, fromMinor: 100 }]);
    const directory = new Directory(server.db);
    const prices = new PriceBook({ db: server.db, closing: new AbortController().signal });

    const atStart = await directory.read();
    await change(id, brief);
    await prices.readAhead(atStart.shops);
    await change(id, usual);

    const table = await directory.read();
    const pricer = new Pricer(priceKeysOf({ service: 'screen' }));
    expect(pricer.amountOf(table.pricesAt(0), table.kindBits[0])).toBe(100);
  },
);
