import { haversineKm, typedHoursSchema, type DeviceKind, type Shop } from '@mendlane/domain';
import fc from 'fast-check';
import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { refusal } from './support/client';
import { useServer, type Person } from './support/server';

const server = useServer();
let ada: Person;
beforeAll(async () => {
  ada = await server.signUp('customer');
});

const USUAL = {
  name: 'Shop',
  addressText: '1 High St',
  country: 'FJ',
  lat: 0,
  lng: 0,
  timezone: 'Pacific/Fiji',
  currency: 'FJD',
  hours: JSON.stringify(typedHoursSchema.parse({ mon: [['09:00', '17:00']] })),
  deviceKinds: ['laptop'] as DeviceKind[],
  approved: true,
};

async function stock(shops: Partial<typeof USUAL>[]) {
  await server.db.deleteFrom('shops').execute();
  await server.db
    .insertInto('shops')
    .values(shops.map((shop) => ({ ...USUAL, ...shop })))
    .execute();
  await sql`analyze shops`.execute(server.db);
}

async function allPages(query: string, cursor = ''): Promise<Shop[]> {
  const { items, next } = (await ada.get(`/shops?${query}${cursor}`)).body;
  return next ? [...items, ...(await allPages(query, `&cursor=${next}`))] : items;
}

test('the nearest shop may lie across the date line', async () => {
  await stock([
    { lat: -16.8, lng: 179.5 },
    { lat: -16.8, lng: -179.95 },
  ]);
  expect(await allPages('lat=-16.8&lng=179.95')).toMatchObject([{ lng: -179.95 }, { lng: 179.5 }]);
});

test('pages follow haversine with no gap or repeat, at the poles, across 180° and through ties', async () => {
  const degrees = (limit: number) =>
    fc.oneof(
      fc.constantFrom(-limit, 0, limit - 0.001, limit),
      fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((value) => value / 1000),
    );
  const point = fc.record({ lat: degrees(90), lng: degrees(180) });
  const shops = fc.sample(point, { seed: 1, numRuns: 600 });
  await stock(
    shops.map((shop, at) => ({ ...shop, deviceKinds: at % 3 ? ['laptop'] : ['laptop', 'tablet'] })),
  );

  await fc.assert(
    fc.asyncProperty(
      point,
      fc.integer({ min: 15, max: 100 }),
      fc.boolean(),
      async (origin, limit, tablets) => {
        const listed = await allPages(
          `lat=${origin.lat}&lng=${origin.lng}&limit=${limit}${tablets ? '&kind=tablet' : ''}`,
        );
        expect(listed).toHaveLength(tablets ? 200 : 600);
        expect(new Set(listed.map(({ id }) => id)).size).toBe(listed.length);
        const distances = listed.map((shop) => haversineKm(origin, shop));
        expect(distances).toEqual(
          distances.toSorted((a, b) => a - b).map((km) => expect.closeTo(km, 3)),
        );
      },
    ),
    { seed: 2, numRuns: 20 },
  );
});

test('without a position, shops come by name in any case', async () => {
  const longest = `D${'🔧'.repeat(79)}`;
  await stock(['cog', longest, 'Bolt', 'anvil', 'Bolt'].map((name) => ({ name })));
  expect((await allPages('limit=1')).map(({ name }) => name)).toEqual([
    'anvil',
    'Bolt',
    'Bolt',
    'cog',
    longest,
  ]);
  expect(await allPages('kind=console')).toEqual([]);
});

test.each([
  ['lat=1', 'lat'],
  ['lat=91&lng=0', 'lat'],
  ['lat=&lng=', 'lng'],
  ['kind=toaster', 'kind'],
  ['limit=101', 'limit'],
  ['cursor=nonsense', 'cursor'],
])('%s is refused', async (query, field) => {
  expect(await ada.get(`/shops?${query}`)).toMatchObject(refusal(422, 'invalid', field));
});
