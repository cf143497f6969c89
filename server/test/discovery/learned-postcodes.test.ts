import { roundPosition, type Shop } from '@mendlane/domain';
import { expect, test } from 'vitest';
import { geocode } from '../../src/features/discovery/places/geocode';
import { postcodeOf } from '../../src/features/discovery/places/shop-postcode';
import { useDiscovery } from '../support/discovery';

const { server, stock, ask } = useDiscovery();

const SOHO = { lat: 51.5139, lng: -0.1357 };
const search = async (q: string, country: string) =>
  (await ask('/places', { q, country })).body.items;
const atDoor = (country: string, addressText: string, lat: number, lng: number): Partial<Shop> => ({
  country,
  addressText,
  lat,
  lng,
  pinPrecision: 'door',
});

test.each([
  ['GB', 'Unit E4, 12 Berwick St, London w1f8su', 'W1F 8SU'],
  ['DE', 'Torstraße 101, D-10119 Berlin', '10119'],
  ['US', '15449 N Hayden Rd, Scottsdale, AZ 85260-1234', '85260-1234'],
  ['US', '15449 N Hayden Rd, Scottsdale', null],
  ['NL', 'Damrak 1 1012 LG Amsterdam', '1012 LG'],
  ['IN', '12 ITPL Road, Bengaluru 560 066', '560066'],
  ['JP', '〒150-0002 東京都渋谷区渋谷2-21-1', '150-0002'],
  ['AE', 'Shop 1234, Dubai', null],
])('in %s, the postcode of %s is %s', (country, addressText, code) => {
  expect(postcodeOf({ addressText, country })).toBe(code);
});

test('shops place a code that the table has only roughly, by their middle one', async () => {
  await stock([12.969, 12.97, 13.2].map((lat) => atDoor('IN', 'Bengaluru 560066', lat, 77.75)));
  expect(await search('560066', 'IN')).toMatchObject([{ lat: 12.97, precision: 'postcode' }]);
});

test('a shop moves no code that is well known, or that it has mistyped', async () => {
  await stock([
    atDoor('US', 'New York 10003', 40.7, -74),
    atDoor('US', 'Albany 11249', 42.6, -73.7),
  ]);
  expect(await search('10003', 'US')).toMatchObject([{ lat: 40.731 }]);
  expect(await search('11249', 'US')).toMatchObject([{ centreOf: 'Brooklyn' }]);
});

test('a pin that is not at the door teaches nothing', async () => {
  await stock([{ ...atDoor('DE', '10119 Berlin', 52.524, 13.411), pinPrecision: 'town' }]);
  expect(await search('10119', 'DE')).toMatchObject([{ foreignPostcode: true }]);
});

test('a postcode and its area are known for as long as an approved shop is there', async () => {
  const owner = await server.signUp('staff');
  const { body: shop } = await owner.post('/shops', {
    ...SOHO,
    name: 'Soho Solder',
    addressText: '12 Berwick St, London W1F 8SU',
    country: 'GB',
    hours: { mon: [['09:00', '17:00']] },
    deviceKinds: ['laptop'],
  });
  const approve = (approved: boolean) =>
    server.db.updateTable('shops').set({ approved }).where('id', '=', shop.id).execute();
  expect(await search('W1F 8SU', 'GB')).toEqual([]);

  await approve(true);
  const centre = roundPosition(SOHO);
  const place = (code: string) => ({ ...centre, label: `${code} London, England, United Kingdom` });
  expect(await search('w1f8su', 'GB')).toMatchObject([{ ...place('W1F 8SU'), clearlyBest: true }]);
  expect(await search('W1F 0AA', 'GB')).toMatchObject([place('W1F')]);
  expect(await search('W1', 'GB')).toMatchObject([place('W1F'), place('W1F 8SU')]);
  expect(await geocode(server.db, '1 Noel St, W1F 8GB', 'GB')).toEqual({
    position: centre,
    precision: 'postcode',
  });

  await approve(false);
  expect(await search('W1F', 'GB')).toEqual([]);

  await approve(true);
  const moved = { addressText: '5 The Broadway, W5 2NH', lat: 51.5135, lng: -0.3031 };
  await owner.patch(`/shops/${shop.id}`, moved);
  expect(await search('W1F', 'GB')).toEqual([]);
  expect(await search('W5 2NH', 'GB')).toMatchObject([{ lng: roundPosition(moved).lng }]);
});
