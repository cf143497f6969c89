import { describe, expect, test } from 'vitest';
import { refusal } from '../support/client';
import { openShop } from '../support/repairs';
import { useServer } from '../support/server';

const server = useServer({ allPlaces: true });

const DETAILS = {
  name: 'Spree Reparatur',
  addressText: 'Invalidenstraße 5, 10115 Berlin',
  country: 'de',
  hours: { mon: [['09:00', '17:00']] },
  deviceKinds: ['laptop', 'smartphone', 'laptop'],
};

async function setUp(details: object = {}) {
  const owner = await server.signUp('staff');
  const created = await owner.post('/shops', { ...DETAILS, ...details });
  const change = (body: object) => owner.patch(`/shops/${created.body.id}`, body);
  return { owner, created, change };
}

describe('setting up', () => {
  test('derives the position, zone and currency, and makes an unapproved shop’s owner', async () => {
    const { owner, created } = await setUp({ phone: '030 1234567', approved: true });
    expect(created.status).toBe(201);
    expect(created.body).toMatchObject({
      country: 'DE',
      lat: 52.524,
      lng: 13.411,
      timezone: 'Europe/Berlin',
      currency: 'EUR',
      phone: '+49301234567',
      hours: { mon: [['09:00', '17:00']], sun: [] },
      deviceKinds: ['smartphone', 'laptop'],
      approved: false,
    });
    expect((await owner.get('/me')).body).toMatchObject({
      shopId: created.body.id,
      shopRole: 'owner',
    });
  });

  test.each(['Asia/Kolkata', 'Asia/Calcutta', 'Europe/Kyiv'])(
    'keeps what is given, with the zone %s',
    async (timezone) => {
      const given = { addressText: 'Behind the market', lat: 0, lng: 0, timezone, currency: 'CHF' };
      expect((await setUp(given)).created.body).toMatchObject(given);
    },
  );

  test('an ambiguous address is settled by sending one of the offered places', async () => {
    const address = { addressText: '1 Main St, Springfield', country: 'US' };
    const { owner, created } = await setUp(address);
    expect(created).toMatchObject(refusal(422, 'address_ambiguous', 'addressText'));
    const { lat, lng } = created.body.places[0];
    const settled = await owner.post('/shops', { ...DETAILS, ...address, lat, lng });
    expect(settled.body).toMatchObject({ lat, lng, timezone: 'America/Chicago', currency: 'USD' });
  });

  test.each([
    ['addressText', 'Nowhereville', 'address_not_found'],
    ['country', 'ZZ', 'invalid'],
    ['currency', 'ABC', 'invalid'],
    ['timezone', 'Mars/Olympus', 'invalid'],
    ['phone', '1', 'invalid'],
    ['lat', 52, 'invalid'],
    ['hours', {}, 'invalid'],
    ['deviceKinds', [], 'invalid'],
  ])('refuses the %s %j', async (field, value, code) => {
    const { owner, created } = await setUp({ [field]: value });
    expect(created).toMatchObject(refusal(422, code, field));
    expect((await owner.get('/me')).body.shopId).toBeNull();
  });

  test('is for staff only', async () => {
    for (const person of [await server.signUp('customer'), await server.signIn()]) {
      expect(await person.post('/shops', DETAILS)).toMatchObject(refusal(403, 'not_allowed'));
    }
    expect(await server.anonymous.post('/shops', DETAILS)).toMatchObject(
      refusal(401, 'signed_out'),
    );
  });

  test('twice at once makes one shop', async () => {
    const owner = await server.signUp('staff');
    const answers = await Promise.all([
      owner.post('/shops', DETAILS),
      owner.post('/shops', DETAILS),
    ]);
    expect(answers.sort((a, b) => a.status - b.status)).toMatchObject([
      { status: 201 },
      refusal(422, 'already_has_shop'),
    ]);
  });
});

describe('changing', () => {
  test('touches only what is sent, and a blank clears', async () => {
    const { created, change } = await setUp({ phone: '030 1234567', turnaroundNote: 'Quick.' });
    const closures = [{ from: '2027-12-24', to: '2027-12-26', reason: null }];
    expect((await change({})).body).toEqual(created.body);
    expect(
      (await change({ closures, phone: ' ', turnaroundDays: 0, approved: true })).body,
    ).toEqual({
      ...created.body,
      closures,
      phone: null,
      turnaroundDays: 0,
    });
  });

  test('keeps the owner’s corrections until a move outdates them', async () => {
    const chosen = { timezone: 'Europe/Zurich', currency: 'CHF' };
    const { change } = await setUp({ lat: 52.53, lng: 13.39, ...chosen });
    expect((await change(DETAILS)).body).toMatchObject({ lat: 52.53, ...chosen });
    expect((await change({ addressText: 'Marienplatz 1, München' })).body).toMatchObject({
      lat: 48.137,
      ...chosen,
    });
    expect((await change({ addressText: '1 Strand, London', country: 'GB' })).body).toMatchObject({
      lat: 51.509,
      timezone: 'Europe/London',
      currency: 'GBP',
    });
  });

  test('saves nothing when the new address is refused', async () => {
    const { created, change } = await setUp();
    expect(await change({ name: 'New', addressText: 'Nowhereville' })).toMatchObject(
      refusal(422, 'address_not_found'),
    );
    expect((await change({})).body).toEqual(created.body);
  });

  test('is for the owner only', async () => {
    const { shopId, customer, hire } = await openShop(server);
    const tech = await hire('Kim Lee');
    expect(await tech.patch(`/shops/${shopId}`, { name: 'Mine' })).toMatchObject(
      refusal(403, 'not_allowed'),
    );
    for (const stranger of [customer, (await setUp()).owner]) {
      expect(await stranger.patch(`/shops/${shopId}`, { name: 'Mine' })).toMatchObject(
        refusal(404, 'not_found'),
      );
    }
  });
});

test('acceptance check 2: unapproved shops hidden', async () => {
  const { shopId, staff, customer, approve } = await openShop(server);
  const { body: shop } = await customer.get(`/shops/${shopId}`);
  const lists = [
    '/shops',
    '/shops?kind=laptop',
    '/shops?lat=40.7&lng=-74',
    '/shops?lat=40.7&lng=-74&kind=laptop',
  ];
  for (const list of lists) expect((await customer.get(list)).body.items).toContainEqual(shop);

  await approve(false);
  for (const list of lists)
    expect(JSON.stringify((await customer.get(list)).body.items)).not.toContain(shopId);
  expect(await customer.get(`/shops/${shopId}`)).toMatchObject(refusal(404, 'not_found'));
  expect((await staff.get(`/shops/${shopId}`)).body).toMatchObject({
    ...shop,
    approved: false,
    suspended: true,
  });
});
