import { haversineKm, searchShops, type FoundShop, type Pin } from '@mendlane/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { refusal } from '../support/client';
import {
  anyFilters,
  passes,
  pointInFiji,
  sampleShops,
  useDiscovery,
  WORLD,
} from '../support/discovery';
import { openShop } from '../support/repairs';

const { server, stock, stockPrices, ask, allPages } = useDiscovery();

/** Each model with the ways to write it, so that the reference needs no rule about text. */
const SPELLINGS = [
  ['iPhone 13', 'Apple iPhone 13', 'IPHONE-13', 'apple iphone13'],
  ['iPhone 13 Pro', 'Apple iPhone 13 pro', 'iPhone "13",  \\ Pró'],
  ['Galaxy S23', 'Samsung Galaxy S 23'],
  ['Galaxy S23+', 'galaxy s23 plus'],
  ['OnePlus 12'],
  ['Xiaomi 12'],
];
const whichModel = (text: string | null) => SPELLINGS.findIndex((all) => all.includes(text));
const anySpelling = fc.constantFrom(...SPELLINGS.flat());
const anyService = fc.constantFrom('screen', 'battery');

const anyList = fc.uniqueArray(
  fc.record({
    kind: fc.constantFrom('tablet', 'other'),
    service: anyService,
    model: fc.option(anySpelling, { freq: 4 }),
    fromMinor: fc.constantFrom(0, 4900, 8900, 8900, 12_900, 9_999_999_999_999),
    minutes: fc.constantFrom(null, 45),
  }),
  { maxLength: 12, selector: (row) => `${row.kind} ${row.service} ${whichModel(row.model)}` },
);
const anyNeed = fc.record(
  { service: anyService, model: anySpelling },
  { requiredKeys: ['service'] },
);

async function stockPricedShops() {
  const lists = fc.sample(anyList, { seed: 6, numRuns: 150 });
  const shops = await stock(
    sampleShops(pointInFiji, lists.length).map((shop, at) => ({
      ...shop,
      // No two are equally far from anywhere, and some lie in the last band.
      lat: shop.lat + Math.sqrt(at + 2) / 1000 + (at % 10 === 0 ? 5 : 0),
      currency: ['FJD', 'FJD', 'USD', 'JPY'][at % 4],
    })),
  );
  // Every seventh has changed its currency since it made its list.
  const rows = shops.flatMap(({ id, currency }, at) =>
    lists[at].map((row) => ({ ...row, shopId: id, currency: at % 7 === 0 ? 'EUR' : currency })),
  );
  await stockPrices(rows);

  function priceOf(shop: FoundShop, need) {
    const shown = rows
      .filter((row) => row.shopId === shop.id && row.currency === shop.currency)
      .filter((row) => row.service === need.service && shop.deviceKinds.includes(row.kind))
      .filter((row) => !need.kind || row.kind === need.kind)
      .toSorted((a, b) => a.fromMinor - b.fromMinor);
    const row = need.model
      ? (shown.find(({ model }) => whichModel(model) === whichModel(need.model)) ??
        shown.find(({ model }) => model === null))
      : shown[0];
    if (!row) return null;
    return { fromMinor: row.fromMinor, model: row.model, kind: row.kind, minutes: row.minutes };
  }
  return (need: object) => shops.map((shop) => ({ ...shop, price: priceOf(shop, need) }));
}

const weighted = ({ rating: { average, count } }: FoundShop) =>
  average === null ? 0 : (average * count + 3.5 * 5) / (count + 5);

/** Each takes shops that are in order of distance already. */
const ORDERS = {
  nearest: (shops: FoundShop[]) => shops,
  rating: (shops: FoundShop[]) => shops.toSorted((a, b) => weighted(b) - weighted(a)),
  cheapest(shops: FoundShop[]) {
    const priced = shops.filter(({ price }) => price);
    const byCurrency = [...new Set(priced.map(({ currency }) => currency))].flatMap((currency) =>
      priced
        .filter((shop) => shop.currency === currency)
        .sort((a, b) => a.price.fromMinor - b.price.fromMinor),
    );
    return [...byCurrency, ...shops.filter(({ price }) => !price)];
  },
};

const brief = (shops: FoundShop[]) => shops.map(({ id, price }) => ({ id, price }));

test.each(['cheapest', 'rating', 'nearest'])(
  'pages by %s have the shops, order and prices of a plain reference',
  async (sort) => {
    const pricedFor = await stockPricedShops();
    const now = server.clock.now();
    let longest = 0;
    await fc.assert(
      fc.asyncProperty(
        pointInFiji,
        fc.oneof(anyFilters, fc.constantFrom({}, { kind: 'tablet' })),
        anyNeed,
        fc.integer({ min: 3, max: 40 }),
        async (origin, filters, need, limit) => {
          const query = { ...origin, ...filters, ...need, sort, limit, anyDistance: true };
          const km = (shop: FoundShop) => haversineKm(origin, shop);
          const found = pricedFor(query)
            .filter((shop) => passes(shop, { ...query, minRating: undefined }, now))
            .filter(({ rating }) => !query.minRating || rating.average >= query.minRating)
            .sort((a, b) => km(a) - km(b));
          const expected = [
            found.filter((shop) => km(shop) <= (query.withinKm ?? 50)),
            found.filter((shop) => km(shop) > (query.withinKm ?? 50) && km(shop) <= 200),
          ]
            .flatMap((band) => ORDERS[sort](band))
            .concat(found.filter((shop) => km(shop) > 200));

          expect(brief(await allPages(query))).toEqual(brief(expected));
          expect(brief(searchShops(found.toReversed(), query, now))).toEqual(brief(expected));
          longest = Math.max(longest, expected.length);
        },
      ),
      { seed: 7, numRuns: 40 },
    );
    expect(longest).toBeGreaterThan(90);
  },
);

test('a shop’s price is the same by name, by soonest, on its pin and on its page', async () => {
  const pricedFor = await stockPricedShops();
  const kinds = fc.constantFrom({}, { kind: 'tablet' });
  await fc.assert(
    fc.asyncProperty(anyNeed, kinds, fc.nat(), async (asked, kind, pick) => {
      const need = { ...asked, ...kind };
      const expected = pricedFor(need).filter((shop) => passes(shop, need, server.clock.now()));
      for (const order of [{}, { lat: -16.8, lng: 180, sort: 'soonest', anyDistance: true }]) {
        const listed = await allPages({ ...need, ...order, limit: 100 });
        expect(brief(listed.sort((a, b) => a.id.localeCompare(b.id)))).toEqual(brief(expected));
      }
      const { id, lat, lng, price } = expected[pick % expected.length];
      expect((await ask(`/shops/${id}`, need)).body.price).toEqual(price);
      const view = { west: lng, east: lng, south: lat, north: lat, zoom: 22 };
      const pins: Pin[] = (await ask('/shops/map', { ...need, ...view })).body.items;
      expect(brief(pins.map(({ shop }) => shop))).toEqual([{ id, price }]);
    }),
    { seed: 8, numRuns: 20 },
  );
});

test('Cheapest follows a new price, a removed list and a new currency at once', async () => {
  await stock([{}]);
  const [first, second] = [
    await openShop(server, { name: 'First' }),
    await openShop(server, { name: 'Second' }),
  ];
  const charge = ({ staff, shopId }, ...amounts: number[]) =>
    staff.put(`/shops/${shopId}/prices`, {
      items: amounts.map((fromMinor) => ({ kind: 'laptop', service: 'screen', fromMinor })),
    });
  const cheapest = async () =>
    (await allPages({ lat: 40.7, lng: -74, service: 'screen', sort: 'cheapest', limit: 1 })).map(
      ({ name, price }) => `${name} ${price?.fromMinor ?? 'none'}`,
    );

  await charge(first, 8900);
  await charge(second, 9900);
  expect(await cheapest()).toEqual(['First 8900', 'Second 9900']);
  await charge(second, 7900);
  expect(await cheapest()).toEqual(['Second 7900', 'First 8900']);
  await charge(second);
  expect(await cheapest()).toEqual(['First 8900', 'Second none']);
  await charge(second, 9900);
  await first.staff.patch(`/shops/${first.shopId}`, { currency: 'CAD' });
  expect(await cheapest()).toEqual(['Second 9900', 'First none']);
  expect((await ask(`/shops/${second.shopId}`)).body).not.toHaveProperty('price');
});

test.each([
  ['/shops', { lat: 0, lng: 0, sort: 'cheapest' }, 'service'],
  ['/shops', { service: 'screen', sort: 'cheapest' }, 'sort'],
  ['/shops', { service: 'polish' }, 'service'],
  ['/shops/map', { ...WORLD, minRating: 6 }, 'minRating'],
])('%s refuses %j', async (path, query, field) => {
  expect(await ask(path, query)).toMatchObject(refusal(422, 'invalid', field));
});
