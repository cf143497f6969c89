import { listOf, searchShops, SHOP_SORTS, type Shop } from '@mendlane/domain';
import * as fc from 'fast-check';
import { openCache } from '@/offline/cache';
import { createDatabase } from '@/offline/database';
import { savedShops } from '@/offline/savedShops';
import { aShop } from '../support/fixtures';
import { createDatabase as openSqlite } from '../support/standIns/sqlite';

const origin = { lat: 40, lng: -74 };
const now = new Date();
const shops = Array.from({ length: 30 }, (_, at) =>
  aShop({
    name: ['Fix-It Café', 'QuickFix', '秋葉原リペア'][at % 3],
    lat: origin.lat + at / 10,
    turnaroundDays: at % 4,
    deviceKinds: at % 5 ? ['laptop'] : ['tablet'],
    timezone: at % 2 ? 'America/New_York' : 'Asia/Tokyo',
  }),
);

const anySearch = fc
  .record(
    {
      name: fc.constantFrom('fix', 'cafe', 'リペア'),
      kind: fc.constant('laptop'),
      openNow: fc.constant(true),
      withinKm: fc.constantFrom(30, 200),
      sort: fc.constantFrom(...SHOP_SORTS.filter((sort) => sort !== 'cheapest')),
    },
    { requiredKeys: [] },
  )
  .map(({ sort, ...filters }) => listOf({ ...filters, ...origin }, sort));

const ids = (list: Shop[] = []) => list.map(({ id }) => id);

const openSaved = () =>
  savedShops(
    openCache(
      createDatabase(() => openSqlite()),
      'customer',
    ),
  );

test('saved results equal the list for any search, and lose what its pages pass over', async () => {
  const saved = openSaved();

  await fc.assert(
    fc.asyncProperty(anySearch, fc.subarray(shops), async (search, approved) => {
      const found = async () => ids((await saved.search(search, now))?.shops);
      await saved.save(shops);
      expect(await found()).toEqual(ids(searchShops(shops, search, now)));

      const listed = searchShops(approved, search, now);
      const page = listed.slice(0, 3);
      await saved.removeUnlisted(search, { shops: page, hasMore: true }, now);
      expect((await found()).slice(0, page.length)).toEqual(ids(page));
      expect(await found()).toEqual(expect.arrayContaining(ids(listed)));

      await saved.removeUnlisted(search, { shops: listed, hasMore: false }, now);
      expect(await found()).toEqual(ids(listed));
    }),
    { seed: 6, numRuns: 40 },
  );
});

test('a price that was seen stays, for its own need and while the currency does', async () => {
  const saved = openSaved();
  const [shop] = shops;
  const need = { kind: 'smartphone', service: 'screen', model: 'A54' };
  const price = { fromMinor: 8900, model: 'Oppo A54', kind: 'smartphone', minutes: null };
  const priceOf = async (asked: object) => (await saved.find(shop.id, { ...need, ...asked })).price;

  await saved.save([{ ...shop, price }], need);
  await saved.save([{ ...shop, price: null }], { ...need, service: 'battery' });
  await saved.save([shop]);
  expect((await saved.search({ ...need, kind: undefined }, now)).shops).toEqual([shop]);
  expect(await priceOf({ brand: 'OPPO', model: 'a 54' })).toMatchObject(price);
  expect(await priceOf({ brand: 'Samsung' })).toBeNull();
  expect(await priceOf({ service: 'battery' })).toBeNull();
  expect(await priceOf({ model: 'A55' })).toBeUndefined();

  const cheapest = listOf({ ...origin, ...need }, 'cheapest');
  await saved.removeUnlisted(
    cheapest,
    { shops: [{ ...shops[1], price: null }], hasMore: true },
    now,
  );
  expect(await saved.find(shop.id)).toEqual(shop);

  await saved.save([{ ...shop, currency: 'JPY' }]);
  expect(await priceOf({})).toBeUndefined();
});
