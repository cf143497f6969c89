import {
  brandKey,
  modelKey,
  shopFactsAt,
  shopMatcher,
  typedHoursSchema,
  WEEKDAYS,
  type Point,
  type Shop,
  type ShopFilters,
} from '@mendlane/domain';
import fc from 'fast-check';
import { sql } from 'kysely';
import { beforeAll } from 'vitest';
import { searchColumns } from '../../src/features/shop/listing/search-columns';
import { useServer, type Person } from './server';

export const WORLD = { west: -180, south: -90, east: 180, north: 90, zoom: 1 };

const USUAL: Omit<Shop, 'id'> = {
  name: 'Shop',
  addressText: '1 High St',
  country: 'FJ',
  lat: 0,
  lng: 0,
  pinPrecision: 'door',
  phone: null,
  timezone: 'UTC',
  currency: 'FJD',
  hours: typedHoursSchema.parse({ mon: [['09:00', '17:00']] }),
  closures: [],
  deviceKinds: ['laptop'],
  turnaroundDays: null,
  turnaroundNote: null,
  about: null,
  website: null,
  logoPath: null,
  photoPaths: [],
  warrantyDays: 90,
  warrantyMonths: null,
  tax: null,
  collectedCount: 0,
  measuredTurnaroundHours: null,
  rating: { average: null, count: 0 },
  approved: true,
  suspended: false,
};

const idOf = (at: number) => `00000000-0000-4000-8000-${String(at).padStart(12, '0')}`;

const degrees = (limit: number) =>
  fc.oneof(
    fc.constantFrom(-limit, 0, limit - 0.001, limit),
    fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((value) => value / 1000),
  );

/** Often at a pole or on 180°, and so often tied. */
export const anyPoint = fc.record({ lat: degrees(90), lng: degrees(180) });

export const wrapLng = (lng: number) => ((lng + 540) % 360) - 180;

/** Within about 100 km of where 180° crosses Fiji. */
export const pointInFiji = fc
  .tuple(fc.integer({ min: -70, max: 70 }), fc.integer({ min: -70, max: 70 }))
  .map(([north, east]) => ({ lat: -16.8 + north / 100, lng: wrapLng(180 + east / 100) }));

const anyDay = fc
  .constantFrom(
    '',
    '',
    '09:00-17:00',
    '09:15-12:20 13:00-16:45',
    '22:00-01:00',
    '01:00-04:00',
    '01:00-01:00',
    '10:00-10:20',
  )
  .map((day) => (day ? day.split(' ').map((span) => span.split('-')) : []));

const NAMES = [
  'QuickFix',
  'Fix-It Café',
  'Joe’s Phones',
  'Straße 100%',
  '秋葉原リペア',
  'Ремонт',
  '🔧',
];
const TYPED_NAMES = [
  'fix',
  'CAFE fixit',
  "joe's",
  'strasse',
  'リペア',
  'ремонт',
  '%',
  'e',
  'none',
  '',
];

const anyDetails = fc.record({
  name: fc.constantFrom(...NAMES),
  hours: fc.record(Object.fromEntries(WEEKDAYS.map((day) => [day, anyDay]))),
  closures: fc.constantFrom(
    [],
    [],
    [{ from: '2027-03-14', to: '2027-03-15', reason: null }],
    [{ from: '2027-03-01', to: '2027-03-27', reason: null }],
  ),
  timezone: fc.constantFrom('Pacific/Fiji', 'America/New_York', 'Asia/Kathmandu'),
  deviceKinds: fc.subarray(['tablet', 'laptop', 'other'], { minLength: 1 }),
  turnaroundDays: fc.constantFrom(null, 0, 1, 3),
  measuredTurnaroundHours: fc.constantFrom(null, null, 2.5, 12, 60),
  rating: fc.constantFrom(
    { average: null, count: 0 },
    { average: 5, count: 1 },
    { average: 4.8, count: 40 },
    { average: 4.5, count: 2 },
    { average: 4, count: 300 },
    { average: 3.99, count: 90 },
    { average: 1, count: 3 },
  ),
  approved: fc.constantFrom(true, true, true, false),
}) as fc.Arbitrary<Partial<Shop>>;

export const anyFilters: fc.Arbitrary<ShopFilters> = fc.record(
  {
    name: fc.constantFrom(...TYPED_NAMES),
    kind: fc.constantFrom('tablet', 'other'),
    minRating: fc.constantFrom(1, 4, 4.5),
    openNow: fc.boolean(),
    openWeekends: fc.boolean(),
    withinKm: fc.constantFrom(30, 200),
  },
  { requiredKeys: [] },
);

export const sampleShops = (point: fc.Arbitrary<Point>, count: number) =>
  fc
    .sample(fc.tuple(point, anyDetails), { seed: 1, numRuns: count })
    .map(([position, details]) => ({ ...position, ...details }));

/** The domain's answer, which the server's must equal. */
export const passes = (shop: Shop, filters: ShopFilters, now: Date) =>
  shop.approved && shopMatcher(filters, shopFactsAt(now))(shop);

/** A server, a customer who searches it, and a quick way to replace its shops. */
export function useDiscovery(options?: Parameters<typeof useServer>[0]) {
  const server = useServer({ allPlaces: true, ...options });
  let customer: Person;
  beforeAll(async () => {
    // oxlint-disable-next-line react/immutability -- This is no React hook.
    customer = await server.signUp('customer');
  });

  async function stock(details: Partial<Shop>[]): Promise<Shop[]> {
    const shops = details.map((shop, at) => ({ ...USUAL, id: idOf(at), ...shop }));
    const rows = shops.map((shop) => ({
      ...shop,
      ...searchColumns(shop, server.clock.now()),
      hours: JSON.stringify(shop.hours),
      closures: JSON.stringify(shop.closures),
    }));
    await server.db.deleteFrom('shopStaff').execute();
    await server.db.deleteFrom('shops').execute();
    await server.db.insertInto('shops').values(rows).execute();
    await sql`analyze shops`.execute(server.db);
    return shops;
  }

  const stockPrices = (rows: { model: string | null }[]) =>
    server.db
      .insertInto('shopPrices')
      .values(
        rows.map((row, position) => ({
          ...row,
          position,
          modelKey: modelKey(row.model),
          brandKey: brandKey(row.model),
        })),
      )
      .execute();

  const ask = (path: string, query: object = {}) =>
    customer.get(`${path}?${new URLSearchParams({ ...query })}`);

  async function allPages(query: object): Promise<Shop[]> {
    const { items, next } = (await ask('/shops', query)).body;
    return next ? [...items, ...(await allPages({ ...query, cursor: next }))] : items;
  }

  return { server, stock, stockPrices, ask, allPages };
}
