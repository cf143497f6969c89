import type { Place } from '@mendlane/domain';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { loadPlaces } from '../../src/features/discovery/places/load';
import { refusal } from '../support/client';
import { DATA_DIR } from '../support/database';
import { useServer, type Person } from '../support/server';

const server = useServer({ allPlaces: true });
let ada: Person;

beforeAll(async () => {
  ada = await server.signUp('customer');
  const london = {
    country: 'GB',
    name: 'London',
    region: 'England',
    lat: 51.52,
    lng: -0.21,
    rough: false,
  };
  await server.db
    .insertInto('postcodes')
    .values(['W1', 'W10'].map((code) => ({ ...london, code, key: code.toLowerCase() })))
    .execute();
});

const search = (q: string, country?: string) =>
  ada.get(`/places?${new URLSearchParams({ q, ...(country && { country }) }).toString()}`);
const labels = async (q: string, country?: string): Promise<string[]> =>
  (await search(q, country)).body.items.map(({ label }: Place) => label);

test.each(['02134', '02134-1234', '021341234', ' ０２１３４ ', 'Boston 02134'])(
  '%s is one ZIP code, zero kept',
  async (q) => {
    expect((await search(q)).body).toEqual({
      items: [
        {
          label: '02134 Allston, Massachusetts, United States',
          lat: 42.353,
          lng: -71.133,
          country: 'US',
          precision: 'postcode',
          clearlyBest: true,
        },
      ],
      next: null,
    });
  },
);

test.each([
  ['K2C 3P4', 'K2C Ottawa'],
  ['k2c3p4', 'K2C Ottawa'],
  ['K2C', 'K2C Ottawa'],
  ['W10 5QB', 'W10 London'],
  ['w105qb', 'W10 London'],
  ['w10ax', 'W1 London'],
  ['560 001', '560001 Bengaluru'],
  ['NSW 2000', '2000 Sydney'],
])('%s is the one postcode %s', async (q, label) => {
  expect(await labels(q)).toEqual([expect.stringContaining(label)]);
});

test.each([
  ['tromso', 'Tromsø'],
  ['lodz', 'Łódź'],
  ['giessen', 'Gießen'],
  ['SAO PAULO', 'São Paulo'],
  ['münchen', 'Munich'],
  ['muenchen', 'Munich'],
  ['東京', 'Tokyo'],
  ['Москва', 'Moscow'],
  ['saint louis', 'St. Louis, Missouri'],
  ['new y', 'New York City'],
  ['lodnon', 'London, England'],
  ['chicgo', 'Chicago'],
  ['xhicago', 'Chicago'],
  ['chicagx', 'Chicago'],
  ['chicagoq', 'Chicago'],
  ['seatttle', 'Seattle'],
  ['sidney australia', 'Sydney, New South Wales'],
  ['Portland', 'Portland, Oregon'],
  ['Portland, ME', 'Portland, Maine'],
  ['portland maine', 'Portland, Maine'],
  ['portlnd, me', 'Portland, Maine'],
  ['London, ON', 'London, Ontario'],
  ['Perth, UK', 'Perth, Scotland'],
  ['Reading, Berkshire', 'Reading, England'],
  ['10115 Berlin', 'Berlin'],
])('%s finds %s first', async (q, name) => {
  expect((await labels(q))[0]).toMatch(new RegExp(`^${name},`));
});

const first = async (q: string, country?: string): Promise<Place> =>
  (await search(q, country)).body.items[0];

test.each([
  ['San Francisco CA', 'San Francisco, California'],
  ['82 E 10th St, New York, NY 10003', '10003 New York'],
  ['Shibuya, Tokyo', 'Shibuya, Tokyo'],
  ['渋谷', 'Shibuya, Tokyo'],
  ['São Paulo - SP', 'São Paulo, Brazil'],
  ['Newport, Isle of Wight', 'Newport, Isle of Wight'],
  ['Williamsburg, Brooklyn', 'Williamsburg, New York'],
  ['Williamsburg 11249', 'Williamsburg, New York'],
  ['Whitefield 560066', 'Karnataka'],
  ['Greenwich, London', 'England'],
  ['Soho, London', 'England'],
])('%s finds %s, whichever country asks', async (q, label) => {
  for (const country of [undefined, 'US', 'GB', 'MX']) {
    expect((await first(q, country)).label).toContain(label);
  }
});

test.each([
  ['Koramangala, Bengaluru', 'Bengaluru'],
  ['560066', 'Bengaluru'],
  ['11249', 'Brooklyn'],
  ['10115 Berlin', 'Berlin'],
  ['Berlin', undefined],
  ['Reading, Berkshire', undefined],
  ['10003', undefined],
])('%s is marked as only the centre of %s', async (q, town) => {
  expect((await first(q)).centreOf).toBe(town);
});

test.each([
  ['boston', 'US', true],
  ['Berlin', 'US', true],
  ['Springfield IL', 'US', true],
  ['lodnon', 'GB', true],
  ['Springfield', 'US', false],
  ['Washington', 'US', false],
  ['Paris', 'US', false],
  ['Paris, Germany', 'FR', false],
  ['London Road', 'GB', false],
  ['Whitefield', 'DE', false],
  ['1000', 'US', false],
  ['10003', 'DE', false],
])('%s, asked in %s, has a clearly best place: %s', async (q, country, clear) => {
  expect((await first(q, country)).clearlyBest ?? false).toBe(clear);
});

test('a postcode from another country is marked', async () => {
  expect(await first('10119', 'DE')).toMatchObject({ country: 'US', foreignPostcode: true });
  expect(await first('10119', 'US')).not.toHaveProperty('foreignPostcode');
});

test('namesakes are labelled by region, and each label finds its own place', async () => {
  const springfields = await labels('Springfield');
  expect(new Set(springfields).size).toBe(8);
  expect(springfields).toContain('Springfield, Illinois, United States');
  for (const label of springfields) expect((await labels(label))[0]).toBe(label);
});

test('the preferred country comes first, unless a village would hide a capital', async () => {
  expect((await labels('London', 'CA'))[0]).toBe('London, Ontario, Canada');
  expect((await labels('Birmingham', 'us'))[0]).toBe('Birmingham, Alabama, United States');
  expect((await labels('London', 'US'))[0]).toBe('London, England, United Kingdom');
  expect((await labels('2000', 'US'))[0]).toMatch(/^20001 Washington/);
});

test('a short prefix matches no other names', async () => {
  for (const label of await labels('sa')) expect(label).toMatch(/^S[aã]/);
});

test.each(['', 'a', '%_', 'qqqxxzzz', '00000'])('"%s" finds nothing', async (q) => {
  expect(await labels(q)).toEqual([]);
});

test('any text is answered, up to the limit', async () => {
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), async (q) => {
      expect((await search(q)).status).toBe(200);
    }),
    { seed: 1, numRuns: 60 },
  );
  expect(await search('a'.repeat(101))).toMatchObject(refusal(422, 'invalid', 'q'));
});

test('a later start with the same bundled files loads nothing', async () => {
  await loadPlaces(server.db, DATA_DIR);
  // A load would have dropped this row, which is neither bundled nor imported.
  expect(await labels('W10')).toEqual(['W10 London, England, United Kingdom']);
});
