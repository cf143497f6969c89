import { fromWorld, toWorld, type Bounds, type Pin, type Point } from '@mendlane/domain';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { across } from '../../../domain/src/discovery/map-view';
import { refusal } from '../support/client';
import {
  anyFilters,
  anyPoint,
  passes,
  pointInFiji,
  sampleShops,
  useDiscovery,
  WORLD,
  wrapLng,
} from '../support/discovery';
import { openShop } from '../support/repairs';

const { server, stock, ask } = useDiscovery();
const FIJI = { lat: -16.8, lng: 180 };

const pinsOf = async (query: object): Promise<Pin[]> => (await ask('/shops/map', query)).body.items;
const total = (pins: Pin[]) => pins.reduce((sum, { count }) => sum + count, 0);

const holds = ({ west, south, east, north }: Bounds, { lat, lng }: Point) =>
  south <= lat &&
  lat <= north &&
  (west <= east ? west <= lng && lng <= east : west <= lng || lng <= east);

function phoneView(centre: Point, zoom: number) {
  const { x, y } = toWorld(centre);
  const points = 256 * 2 ** zoom;
  const { lat: north, lng: west } = fromWorld({ x: x - 195 / points, y: y - 420 / points });
  const { lat: south, lng: east } = fromWorld({ x: x + 195 / points, y: y + 420 / points });
  return { west: wrapLng(west), south, east: wrapLng(east), north, zoom };
}

function closestPoints(pins: Pin[], zoom: number) {
  const spots = pins.map(toWorld);
  const gaps = spots.flatMap((a, at) =>
    spots.slice(0, at).map((b) => Math.hypot(across(a.x, b.x), a.y - b.y)),
  );
  return Math.min(...gaps) * 256 * 2 ** zoom;
}

test('the world’s pins count each matching shop once, and are few at any zoom', async () => {
  const shops = await stock(sampleShops(anyPoint, 1000));
  await fc.assert(
    fc.asyncProperty(anyPoint, anyFilters, fc.nat(22), async (origin, chosen, zoom) => {
      const filters = { ...origin, ...chosen };
      const pins = await pinsOf({ ...WORLD, ...filters, zoom });
      expect(total(pins)).toBe(
        shops.filter((shop) => passes(shop, filters, server.clock.now())).length,
      );
      expect(pins.length).toBeLessThanOrEqual(100);
      expect(closestPoints(pins, zoom)).toBeGreaterThan(43);
    }),
    { seed: 5, numRuns: 60, examples: [0, 3, 22].map((zoom) => [FIJI, {}, zoom]) },
  );
});

test('with 1,000 shops about 180°, each one in view has a pin and no pins touch', async () => {
  const shops = (await stock(sampleShops(pointInFiji, 1000))).filter(({ approved }) => approved);
  await fc.assert(
    fc.asyncProperty(pointInFiji, fc.integer({ min: 20, max: 130 }), async (centre, tenths) => {
      const view = phoneView(centre, tenths / 10);
      const pins = await pinsOf(view);
      const inView = shops.filter((shop) => holds(view, shop));
      const pinned = shops.filter((shop) => pins.some(({ bounds }) => holds(bounds, shop)));

      expect(inView.filter((shop) => !pinned.includes(shop))).toEqual([]);
      expect(total(pins)).toBeGreaterThanOrEqual(inView.length);
      expect(total(pins)).toBeLessThanOrEqual(pinned.length);
      expect(pins.length).toBeLessThanOrEqual(110);
      expect(closestPoints(pins, view.zoom)).toBeGreaterThan(43);
    }),
    { seed: 6, numRuns: 60 },
  );
});

test('a pin that stays in view is unchanged by a pan', async () => {
  await stock(sampleShops(pointInFiji, 1000));
  await fc.assert(
    fc.asyncProperty(pointInFiji, fc.constantFrom(7, 8, 8.4), async (centre, zoom) => {
      const after = phoneView(centre, zoom);
      const staying = (await pinsOf(phoneView(FIJI, zoom))).filter(
        ({ bounds: { west, south, east, north } }) =>
          holds(after, { lat: south, lng: west }) && holds(after, { lat: north, lng: east }),
      );
      expect(staying).not.toEqual([]);
      expect(await pinsOf(after)).toEqual(expect.arrayContaining(staying));
    }),
    { seed: 7, numRuns: 30 },
  );
});

test('a lone shop comes whole, and shops on one spot share a pin whose bounds are that spot', async () => {
  const mall = { lat: 52.5, lng: 13.4 };
  const [lone] = await stock([{ lat: 52.501, lng: 13.4 }, mall, mall]);
  expect(await pinsOf(phoneView(mall, 17))).toEqual([
    { ...mall, count: 2, bounds: { west: 13.4, south: 52.5, east: 13.4, north: 52.5 } },
    { lat: 52.501, lng: 13.4, count: 1, bounds: expect.anything(), shop: lone },
  ]);
});

test('shops that are open now show however far they are from the position', async () => {
  await stock([{ lat: 40, lng: 40 }]);
  expect(total(await pinsOf({ ...WORLD, lat: 0, lng: 0, openNow: true }))).toBe(1);
});

test('the map starts afresh when the table is replaced', async () => {
  await stock([{}, {}]);
  expect(total(await pinsOf(WORLD))).toBe(2);
  await sql`truncate shops cascade`.execute(server.db);
  expect(await pinsOf(WORLD)).toEqual([]);
});

test.each([
  [{ south: 10, north: 5 }, 'south'],
  [{ west: -181 }, 'west'],
  [{ zoom: 23 }, 'zoom'],
])('a view with %j is refused', async (fault, field) => {
  expect(await ask('/shops/map', { ...WORLD, ...fault })).toMatchObject(
    refusal(422, 'invalid', field),
  );
});

test('a shop that moves is at once on the map, in scanned lists and in its new town', async () => {
  await stock([{}]);
  const { shopId, staff } = await openShop(server);
  const boston = { lat: 42.36, lng: -71.06 };
  const inBoston = async () => [
    total(await pinsOf({ west: -72, south: 42, east: -70, north: 43, zoom: 8 })),
    (await ask('/shops', { ...boston, sort: 'rating' })).body.items.length,
    (await ask('/towns', boston)).body.items.filter(({ name }) => name === 'Boston').length,
  ];
  expect(await inBoston()).toEqual([0, 0, 0]);
  await staff.patch(`/shops/${shopId}`, { addressText: '1 State St, Boston, MA 02109', ...boston });
  expect(await inBoston()).toEqual([1, 1, 1]);
});
