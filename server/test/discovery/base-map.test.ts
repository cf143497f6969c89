import { TILE_EXTENT, toWorld, type MapTile, type Point } from '@mendlane/domain';
import { beforeAll, expect, test } from 'vitest';
import { refusal } from '../support/client';
import { useServer, type Person } from '../support/server';

const server = useServer({ allPlaces: true });
let ada: Person;

beforeAll(async () => {
  ada = await server.signUp('customer');
});

async function tileAt(point: Point, z: number) {
  const world = toWorld(point);
  const [x, y] = [world.x * 2 ** z, world.y * 2 ** z];
  const { body } = await ada.get(`/map/${z}/${Math.floor(x)}/${Math.floor(y)}`);
  return { ...(body as MapTile), x: (x % 1) * TILE_EXTENT, y: (y % 1) * TILE_EXTENT };
}

async function isWater(point: Point, z: number) {
  const { water, x, y } = await tileAt(point, z);
  let winding = 0;
  for (const ring of water) {
    const closed = [...ring, ...ring.slice(0, 2)];
    for (let at = 0; at < ring.length; at += 2) {
      const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = closed.slice(at, at + 4);
      const crosses = y1 > y !== y2 > y && x < x1 + ((y - y1) * (x2 - x1)) / (y2 - y1);
      if (crosses) winding += Math.sign(y2 - y1);
    }
  }
  return winding !== 0;
}

const manhattan = { lat: 40.728, lng: -73.99 };

test.each([
  ['Manhattan', manhattan, 11, false],
  ['the Hudson', { lat: 40.74, lng: -74.018 }, 11, true],
  ['Berlin', { lat: 52.52, lng: 13.4 }, 9, false],
  ['Lake Michigan', { lat: 43, lng: -87 }, 6, true],
  ['the Pacific west of 180°', { lat: 10, lng: 179.9 }, 8, true],
  ['the Pacific east of 180°', { lat: 10, lng: -179.9 }, 8, true],
  ['the Sahara', { lat: 23, lng: 10 }, 0, false],
  ['the Atlantic', { lat: 30, lng: -40 }, 0, true],
])('tells water from land at %s', async (_name, point, z, expected) => {
  expect(await isWater(point, z)).toBe(expected);
});

test('names neighbourhoods close in, and only cities further out', async () => {
  const names = async (z: number) => (await tileAt(manhattan, z)).places.map(({ name }) => name);
  expect(await names(11)).toContain('East Village');
  expect(await names(3)).toContain('New York City');
  expect(await names(3)).not.toContain('East Village');
});

test('draws a border only between countries', async () => {
  expect((await tileAt({ lat: 47.56, lng: 7.59 }, 8)).borders).not.toEqual([]);
  expect((await tileAt(manhattan, 8)).borders).toEqual([]);
});

test('answers for more sheets at once than it keeps', async () => {
  const answers = await Promise.all(
    Array.from({ length: 30 }, (_, x) => ada.get(`/map/8/${x + 120}/85`)),
  );
  expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([200]));
});

test('lets browsers keep a tile, but not a refusal', async () => {
  expect((await ada.get('/map/8/0/0')).headers['cache-control']).toMatch(/^public, max-age=\d+$/);
  expect(await ada.get('/map/1/2/0')).toMatchObject({
    ...refusal(404, 'not_found'),
    headers: { 'cache-control': 'no-store' },
  });
});

test.each(['12/0/0', '1/-1/0', '1/0.5/0', 'a/b/c'])('refuses the address %s', async (address) => {
  expect(await ada.get(`/map/${address}`)).toMatchObject(refusal(404, 'not_found'));
});
