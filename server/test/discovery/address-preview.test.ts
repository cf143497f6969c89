import { expect, test } from 'vitest';
import { useServer } from '../support/server';

const server = useServer({ allPlaces: true });

async function preview(query: Record<string, string>, role: 'staff' | 'customer' = 'staff') {
  const person = await server.signUp(role);
  return person.get(`/geocode?${new URLSearchParams({ country: 'US', ...query }).toString()}`);
}

test('shows the position, zone and currency that saving the address gives', async () => {
  const address = { addressText: '82 E 10th St, New York, NY 10003', country: 'US' };
  const owner = await server.signUp('staff');
  const { body: shop } = await owner.post('/shops', {
    ...address,
    name: 'Solder & Sons',
    hours: { mon: [['09:00', '17:00']] },
    deviceKinds: ['laptop'],
  });
  expect((await preview(address)).body).toEqual({
    found: { lat: shop.lat, lng: shop.lng, precision: shop.pinPrecision },
    choices: [],
    timezone: 'America/New_York',
    timezones: expect.arrayContaining(['America/Chicago', 'Pacific/Honolulu']),
    currency: 'USD',
    currencies: expect.arrayContaining(['EUR', 'JPY']),
  });
});

test('offers choices for an ambiguous address, and takes the zone from a pin', async () => {
  const addressText = '12 Main St, Springfield';
  const { body } = await preview({ addressText });
  expect(body).toMatchObject({ found: null, timezone: null });
  expect(body.choices.length).toBeGreaterThan(1);

  const pinned = await preview({ addressText, lat: '39.8', lng: '-89.64' });
  expect(pinned.body).toMatchObject({ found: null, timezone: 'America/Chicago' });
});

test('refuses customers, unknown countries and half a position', async () => {
  expect((await preview({ addressText: 'Boston' }, 'customer')).status).toBe(403);
  expect((await preview({ addressText: 'Boston', country: 'ZZ' })).status).toBe(422);
  expect((await preview({ addressText: 'Boston', lat: '42' })).status).toBe(422);
});
