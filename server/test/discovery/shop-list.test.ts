import {
  DAY_MS,
  haversineKm,
  MINUTE_MS,
  searchShops,
  SHOP_SORTS,
  typedHoursSchema,
  type Shop,
} from '@mendlane/domain';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { refusal } from '../support/client';
import {
  anyFilters,
  anyPoint,
  passes,
  pointInFiji,
  sampleShops,
  useDiscovery,
} from '../support/discovery';

const { server, stock, ask, allPages } = useDiscovery();
beforeEach(() => {
  server.clock.set('2027-03-01T12:00:00Z');
});

const ids = (shops: Shop[]) => shops.map(({ id }) => id).sort();
const names = (shops: Shop[]) => shops.map(({ name }) => name);

test('the nearest shop may lie across the date line', async () => {
  await stock([
    { lat: -16.8, lng: 179.5 },
    { lat: -16.8, lng: -179.95 },
  ]);
  const origin = { lat: -16.8, lng: 179.95 };
  const listed = await allPages(origin);
  expect(listed.map((shop) => haversineKm(origin, shop).toFixed(1))).toEqual(['10.6', '47.9']);
});

test('calls made together get the answers that they get alone, even beside a vanishing longitude', async () => {
  await stock([179.1, 179.5, 179.9].map((lng) => ({ lat: -16.8, lng })));
  const urls = [
    'lat=-16.8&lng=179&limit=1',
    'lat=89&lng=1e-321',
    'lat=-16.8&lng=180&limit=2',
    'lat=5e-324&lng=179.4',
  ].map((query) => `/shops?${query}`);
  const read = async (url: string) => (await server.app.inject(url)).json();

  const together = await Promise.all(urls.map(read));
  expect(together.map(({ items }) => items.length)).toEqual([1, 3, 2, 3]);
  for (const [at, url] of urls.entries()) expect(together[at]).toEqual(await read(url));
});

test('pages follow haversine with no gap or repeat, at the poles, across 180° and through ties', async () => {
  const shops = await stock(sampleShops(anyPoint, 600));
  const limits = fc.integer({ min: 15, max: 100 });
  const kinds = fc.constantFrom({}, { kind: 'tablet' as const });

  await fc.assert(
    fc.asyncProperty(anyPoint, limits, kinds, async (origin, limit, filters) => {
      const listed = await allPages({ ...origin, ...filters, limit });
      expect(ids(listed)).toEqual(
        ids(shops.filter((shop) => passes(shop, filters, server.clock.now()))),
      );
      const distances = listed.map((shop) => haversineKm(origin, shop));
      expect(distances).toEqual(
        distances.toSorted((a, b) => a - b).map((km) => expect.closeTo(km, 3)),
      );
    }),
    { seed: 2, numRuns: 20 },
  );
});

test.each(SHOP_SORTS)(
  'filtered pages by %s equal the domain’s answer, over a clock change',
  async (sort) => {
    const savedAt = server.clock.set('2027-03-13T12:00:30Z').getTime();
    const shops = await stock(sampleShops(pointInFiji, 200));

    await fc.assert(
      fc.asyncProperty(
        pointInFiji,
        anyFilters,
        fc.nat(4 * 48),
        async (origin, filters, quarters) => {
          const now = server.clock.set(new Date(savedAt + quarters * 15 * MINUTE_MS));
          const query = { ...origin, ...filters, sort, service: 'screen', limit: 17 };
          const expected = searchShops(shops, query, now).filter(({ approved }) => approved);

          const listed = await allPages(query);
          expect(ids(listed)).toEqual(ids(expected));
          // By distance and not by id, since two that tie may come in either order.
          expect(listed.map((shop) => haversineKm(origin, shop))).toEqual(
            expected.map((shop) => expect.closeTo(haversineKm(origin, shop), 6)),
          );
          const nearby = shops.filter((shop) => passes(shop, { withinKm: 50, ...query }, now));
          expect((await ask('/shops', query)).body.nearby).toBe(Math.min(100, nearby.length));
        },
      ),
      { seed: 3, numRuns: 40 },
    );
  },
);

test('later pages keep the first page’s time, for a day', async () => {
  const opening = (open: string) => ({
    name: open,
    hours: typedHoursSchema.parse({ mon: [[open, '15:00']] }),
  });
  await stock(['14:00', '13:00', '13:30'].map(opening));
  const query = { lat: 0, lng: 0, sort: 'soonest', limit: 1 };
  const { items, next: cursor } = (await ask('/shops', query)).body;

  server.clock.set('2027-03-01T16:00:00Z');
  expect(names([...items, ...(await allPages({ ...query, cursor }))])).toEqual([
    '13:00',
    '13:30',
    '14:00',
  ]);
  server.clock.advance(DAY_MS);
  expect(await ask('/shops', { ...query, cursor })).toMatchObject(
    refusal(422, 'invalid', 'cursor'),
  );
});

test('without a position, shops come by name in any case', async () => {
  const longest = `D${'🔧'.repeat(79)}`;
  await stock(['cog', longest, 'Bolt', 'anvil', 'Bolt', 'Edge'].map((name) => ({ name })));
  expect(names(await allPages({ limit: 1 }))).toEqual([
    'anvil',
    'Bolt',
    'Bolt',
    'cog',
    longest,
    'Edge',
  ]);
});

test('without a position, every filter but distance applies', async () => {
  const shops = await stock(sampleShops(anyPoint, 100));
  await fc.assert(
    fc.asyncProperty(anyFilters, async (filters) => {
      const anywhere = { ...filters, withinKm: undefined };
      const expected = shops.filter((shop) => passes(shop, anywhere, server.clock.now()));
      expect(ids(await allPages(filters))).toEqual(ids(expected));
    }),
    { seed: 4, numRuns: 20 },
  );
});

test.each([
  [{ lat: 1 }, 'lat'],
  [{ lat: 91, lng: 0 }, 'lat'],
  [{ lat: '', lng: '' }, 'lng'],
  [{ kind: 'toaster' }, 'kind'],
  [{ limit: 101 }, 'limit'],
  [{ cursor: 'nonsense' }, 'cursor'],
  [{ sort: 'soonest' }, 'sort'],
  [{ sort: 'quickest' }, 'sort'],
  [{ lat: 0, lng: 0, withinKm: 201 }, 'withinKm'],
])('%j is refused', async (query, field) => {
  expect(await ask('/shops', query)).toMatchObject(refusal(422, 'invalid', field));
});
