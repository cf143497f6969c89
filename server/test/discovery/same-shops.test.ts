import {
  haversineKm,
  listOf,
  MINUTE_MS,
  searchShops,
  SHOP_SORTS,
  type Pin,
  type Shop,
  type ShopFilters,
} from '@mendlane/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  anyFilters,
  pointInFiji,
  sampleShops,
  useDiscovery,
  WORLD,
  wrapLng,
} from '../support/discovery';

const { server, stock, ask, allPages } = useDiscovery();

const ids = (shops: Shop[]) => shops.map(({ id }) => id).sort();
const names = async (query: object) => (await allPages(query)).map(({ name }) => name);

/** Close by, a drive away and far off, so that every band has shops. */
const nearOrFar = fc
  .tuple(pointInFiji, fc.constantFrom(0, 0, 1, 3, 40))
  .map(([{ lat, lng }, degrees]) => ({ lat: lat + degrees, lng: wrapLng(lng + degrees) }));

/** Zooms into each cluster, as a person would, until every shop has a pin of its own. */
async function shopsOnMap(filters: ShopFilters, view = WORLD): Promise<string[]> {
  const pins: Pin[] = (await ask('/shops/map', { ...filters, ...view })).body.items;
  const found = await Promise.all(
    pins.map(({ shop, bounds }) => shop?.id ?? shopsOnMap(filters, { ...bounds, zoom: 22 })),
  );
  return [...new Set(found.flat())].sort();
}

test('list, pins and saved results hold the same shops, for any filter and sort', async () => {
  const start = server.clock.set('2027-03-13T12:00:30Z').getTime();
  const bySpot = new Map(sampleShops(nearOrFar, 120).map((one) => [`${one.lat} ${one.lng}`, one]));
  const shops = await stock([...bySpot.values()]);
  // The app saves these answers, and its own tests hold its store of them to `searchShops`.
  const saved = await allPages({ limit: 100 });
  const sizes = new Set<number>();

  await fc.assert(
    fc.asyncProperty(fc.option(pointInFiji), anyFilters, fc.nat(96), async (origin, chosen, at) => {
      const now = server.clock.set(new Date(start + at * 30 * MINUTE_MS));
      const filters = { ...chosen, ...origin, service: 'screen' };
      const pinned = await shopsOnMap(filters);
      sizes.add(pinned.length);

      for (const sort of origin ? SHOP_SORTS : ['nearest' as const]) {
        const search = listOf(filters, sort);
        const listed = await allPages({ ...search, limit: 9 });
        const offline = searchShops(saved, search, now);
        expect(ids(listed)).toEqual(pinned);
        expect(ids(offline)).toEqual(pinned);
        if (!origin) continue;
        // By distance and not by id, since two that tie may come in either order.
        expect(listed.map((shop) => haversineKm(origin, shop))).toEqual(
          offline.map((shop) => expect.closeTo(haversineKm(origin, shop), 6)),
        );
      }
    }),
    { seed: 5, numRuns: 60, examples: [[{ lat: -16.8, lng: 180 }, {}, 0]] },
  );
  expect(sizes.size).toBeGreaterThan(10);
  expect(Math.max(...sizes)).toBe(shops.filter(({ approved }) => approved).length);
});

test('with anyDistance a sort compares near shops first, and without it keeps to 50 km', async () => {
  await stock([
    { name: 'Near, slow', lat: 0.1, turnaroundDays: 5 },
    { name: 'Near, quick', lat: 0.3, turnaroundDays: 2 },
    { name: 'Further, slow', lat: 0.6, turnaroundDays: 3 },
    { name: 'Further, quick', lat: 1, turnaroundDays: 1 },
    { name: 'Far, slow', lat: 5, turnaroundDays: 9 },
    { name: 'Furthest, quick', lat: 50, turnaroundDays: 0 },
  ]);
  const query = { lat: 0, lng: 0, sort: 'quickest', limit: 1 };
  const near = ['Near, quick', 'Near, slow'];
  expect(await names(query)).toEqual(near);
  expect(await names({ ...query, anyDistance: true })).toEqual([
    ...near,
    ...['Further, quick', 'Further, slow', 'Far, slow', 'Furthest, quick'],
  ]);
});

test('a name is matched as people type it', async () => {
  await stock(
    ['QuickFix', 'Fix-It Café', 'Joe’s Phones', '秋葉原リペア'].map((name) => ({ name })),
  );
  for (const [name, found] of Object.entries({
    ' FIX ': ['Fix-It Café', 'QuickFix'],
    'cafe fixit': ['Fix-It Café'],
    "joe's": ['Joe’s Phones'],
    ﾘﾍﾟｱ: ['秋葉原リペア'],
    'fix phones': [],
  })) {
    expect(await names({ name, limit: 1 })).toEqual(found);
    expect((await names({ name, lat: 0, lng: 0 })).sort()).toEqual(found);
  }
});
