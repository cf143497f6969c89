import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { pinPrecision as migration } from '../../src/db/migrations/0024-pin-precision';
import { move, openShop } from '../support/repairs';
import { useServer } from '../support/server';

const server = useServer({ allPlaces: true });

const DOOR = { lat: 41.88172, lng: -87.62591 };
const IN_TOWN = '5 S Wabash Ave, Chicago, IL';
const IN_POSTCODE = `${IN_TOWN} 60603`;

async function setUp(details: object) {
  const owner = await server.signUp('staff');
  const post = (more: object = {}) =>
    owner.post('/shops', {
      name: 'Loop Repairs',
      country: 'US',
      hours: { mon: [['09:00', '17:00']] },
      deviceKinds: ['laptop'],
      ...details,
      ...more,
    });
  const { body } = await post();
  const change = async (to: object) => (await owner.patch(`/shops/${body.id}`, to)).body;
  return { body, owner, post, change };
}

test.each([
  ['town', { addressText: IN_TOWN }],
  ['postcode', { addressText: IN_POSTCODE }],
  ['door', { addressText: IN_TOWN, ...DOOR }],
])('a pin at the %s says so, also when its position is sent back', async (pinPrecision, given) => {
  const { body } = await setUp(given);
  expect(body).toMatchObject({ pinPrecision });
  const { lat, lng } = body;
  expect((await setUp({ ...given, lat, lng })).body).toMatchObject({ pinPrecision });

  const waiting = sql`select * from shops_awaiting_approval where id = ${body.id}`;
  expect((await waiting.execute(server.db)).rows).toMatchObject([{ pinPrecision, lat, lng }]);
});

test('a town that is chosen for an address is no door', async () => {
  const { body, post } = await setUp({ addressText: '1 Main St, Springfield' });
  const { lat, lng } = body.places[1];
  expect((await post({ lat, lng })).body.pinPrecision).toBe('town');
  expect((await setUp({ addressText: 'By the market', lat, lng })).body.pinPrecision).toBe('town');
});

test('a postcode that is looked up apart from the address is no door', async () => {
  const { owner, change } = await setUp({ addressText: IN_TOWN });
  const [{ lat, lng }] = (await owner.get('/places?q=60603')).body.items;
  expect((await change({ lat, lng })).pinPrecision).toBe('postcode');
  expect((await change({ lat: 41.8817, lng: -87.6259 })).pinPrecision).toBe('door');
});

test('a move drops the door, unless the pin is sent with it', async () => {
  const { body, change } = await setUp({ addressText: IN_TOWN });
  expect(await change(DOOR)).toMatchObject({ ...DOOR, pinPrecision: 'door' });
  const mended = { addressText: '5 South Wabash Ave, Chicago, IL', ...DOOR };
  expect(await change(mended)).toMatchObject({ ...mended, pinPrecision: 'door' });
  expect(await change({ addressText: '900 N Clark St, Chicago, IL' })).toMatchObject({
    lat: body.lat,
    pinPrecision: 'town',
  });
});

test('a move within a postcode that was learnt from the shop itself drops its door', async () => {
  const door = { country: 'GB', lat: 51.51534, lng: -0.13621 };
  const { body, owner, change } = await setUp({
    addressText: '61 Berwick St, London W1F 8SU',
    ...door,
  });
  await server.db.updateTable('shops').set({ approved: true }).where('id', '=', body.id).execute();

  const addressText = '9 Noel St, London W1F 8SU';
  const { found } = (await owner.get(`/geocode?country=GB&addressText=${addressText}`)).body;
  const moved = await change({ addressText, lat: found.lat, lng: found.lng });
  expect(moved.pinPrecision).toBe('postcode');
});

test('an open repair follows the pin, and a record keeps what it had', async () => {
  const { shopId, staff, customer, repairIn } = await openShop(server);
  const [open, closed] = [await repairIn('ready'), await repairIn('collected')];
  await staff.patch(`/shops/${shopId}`, { lat: 40.71734, lng: -73.99921 });
  const shopOf = async ({ id }) => (await customer.get(`/repairs/${id}`)).body.shop;
  expect(await shopOf(open)).toMatchObject({ lat: 40.71734, pinPrecision: 'door' });
  expect(await shopOf(closed)).toMatchObject({ ...closed.shop, pinPrecision: 'postcode' });
});

test('the migration tells the doors of 0.1.0 from its centres', async () => {
  const { staff, customer, repairIn } = await openShop(server);
  const open = await repairIn('ready');
  await sql`insert into postcodes (key, country, code, name, region, lat, lng, imported)
    values ('zz1', 'GB', 'ZZ1', 'Imported', '', 51.5134, -0.1361, true)`.execute(server.db);
  const cases = [
    ['town', { addressText: IN_TOWN }],
    ['postcode', { addressText: IN_POSTCODE }],
    ['door', { addressText: IN_TOWN, ...DOOR }],
    ['postcode', { addressText: 'An imported centre', country: 'GB', lat: 51.5134, lng: -0.1361 }],
    ['postcode', { addressText: 'A centre that an import moved', lat: 41.999, lng: -87.111 }],
  ] as const;
  const shops = await Promise.all(cases.map(([, given]) => setUp(given)));

  await sql
    .raw(
      `alter table shops drop column pin_precision cascade, drop column name_key;
       update repairs set shop = (shop::jsonb - 'pinPrecision')::json where closed_at is null;
       ${migration}`,
    )
    .execute(server.db);

  const rows = await server.db.selectFrom('shops').select(['id', 'pinPrecision']).execute();
  expect(shops.map(({ body }) => rows.find(({ id }) => id === body.id)?.pinPrecision)).toEqual(
    cases.map(([precision]) => precision),
  );
  expect((await customer.get(`/repairs/${open.id}`)).body.shop).toEqual(open.shop);
  expect(await move(staff, open, 'collected')).toMatchObject({ status: 200 });
});
