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
      sort: fc.constantFrom(...SHOP_SORTS),
    },
    { requiredKeys: [] },
  )
  .map(({ sort, ...filters }) => listOf({ ...filters, ...origin }, sort));

const ids = (list: Shop[] = []) => list.map(({ id }) => id);

test('saved results equal the list for any search, and lose what its pages pass over', async () => {
  const saved = savedShops(
    openCache(
      createDatabase(() => openSqlite()),
      'customer',
    ),
  );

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
