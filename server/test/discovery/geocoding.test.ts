import { haversineKm } from '@mendlane/domain';
import { assert, expect, test } from 'vitest';
import { geocode } from '../../src/features/discovery/places/geocode';
import { surroundingsOf } from '../../src/features/discovery/places/surroundings';
import { useServer } from '../support/server';

const server = useServer({ allPlaces: true });

test.each([
  ['US', '100 Brighton Ave, Boston, MA 02134-1234, USA', 42.353, -71.133],
  ['US', '100 brighton ave boston ma 02134', 42.353, -71.133],
  ['US', '350 Madison Ave, 10017', 40.752, -73.971],
  ['US', '15449 N Hayden Rd Scottsdale AZ', 33.509, -111.899],
  ['US', '1 Main St, Springfield, IL', 39.802, -89.644],
  ['US', '1 Pike St, Seattle, Washington', 47.606, -122.332],
  ['US', '200 Bedford Ave, Brooklyn, New York', 40.65, -73.95],
  ['US', '5 Calle Luna, San Juan, PR 00901', 18.466, -66.106],
  ['CA', '1 Baseline Rd, Ottawa ON K2C 3P4', 45.359, -75.752],
  ['AU', '3000 George Street, Sydney NSW 2000', -33.871, 151.207],
  ['AU', 'Epping Plaza, 571 High Street, Epping, VIC', -37.65, 145.033],
  ['IN', '12 MG Road, Bangalore, Karnataka 560 001', 12.972, 77.594],
  ['GB', '221B Baker Street London NW1 6XE', 51.509, -0.126],
  ['GB', '5 Oxford Road, Reading, Berkshire RG1 2AA', 51.456, -0.971],
  ['DE', 'Marienplatz 1 80331 München', 48.137, 11.575],
  ['DE', 'Zeil 1, 60313 Frankfurt am Main, Deutschland', 50.116, 8.684],
  ['FR', '12 Rue de Lyon 75012 Paris', 48.853, 2.349],
  ['IT', 'Via Roma 1, 40026 Imola, Bologna', 44.359, 11.713],
  ['NL', 'Damrak 1 1012 LG Amsterdam', 52.374, 4.89],
  ['BR', 'Av. Paulista, 1000, São Paulo - SP, 01310-100', -23.547, -46.636],
  ['RU', 'Москва, ул. Тверская, 7', 55.752, 37.616],
  ['DE', 'Karl-Marx-Straße 5, 15230 Frankfurt (Oder)', 52.347, 14.551],
  ['DE', 'Karl-Marx-Str. 5, 15230 Frankfurt/Oder', 52.347, 14.551],
  ['GB', '12 High Street, Newport, Isle of Wight', 50.701, -1.291],
  ['ES', 'C/ Alcalá 5, 28014 Madrid', 40.417, -3.703],
  ['JP', '東京都府中市宮町1-100', 35.675, 139.482],
  ['JP', '千葉県市川市八幡1-1-1', 35.734, 139.906],
  ['JP', '札幌市中央区北1条西2丁目', 43.067, 141.35],
  ['JP', '神奈川県横浜市中区1-2', 35.433, 139.65],
])('%s: %s is placed', async (country, address, lat, lng) => {
  const found = await geocode(server.db, address, country);
  assert('position' in found, JSON.stringify(found));
  expect(haversineKm(found.position, { lat, lng })).toBeLessThan(1);
});

test.each([
  ['1 Main St, Springfield', ['Springfield, Missouri', 'Springfield, Illinois']],
  ['1 Main St, Boston 94103', ['94103 San Francisco', 'Boston, Massachusetts']],
  ['10 W Chicago', ['Chicago, Illinois']],
  ['1 Main St, Boston, TX', ['Boston, Massachusetts']],
  ['1 Main St, Nowhereville, TX 94103', ['94103 San Francisco']],
  ['1 Main St, Nowhereville, Washington', ['Washington, District of Columbia']],
])('%s asks which place is meant', async (address, labels) => {
  const choices = labels.map((label) =>
    expect.objectContaining({ label: expect.stringContaining(label) }),
  );
  expect(await geocode(server.db, address, 'US')).toEqual({
    choices: expect.arrayContaining(choices),
  });
});

test.each([
  ['GB', '5 The Broadway, W5 2NH'],
  ['GB', '5 The Broadway W5 2NH'],
  ['GB', '12 High Street, Newport, Gwent'],
  ['FR', '12 Rue de Lyon 75012'],
  ['DE', 'Bahnhofstraße 1, Frankfurt'],
  ['US', '5 Colorado Ave, Springfield'],
  ['US', '1 Main St, Chicgo'],
])('%s: %s is not placed without a question', async (country, address) => {
  expect(await geocode(server.db, address, country)).toHaveProperty('choices');
});

test.each([
  ['US', '82 E 10th St, New York, NY 10003', 'postcode'],
  ['US', '1 Main St, Springfield, IL', 'town'],
  ['US', '200 Kent Ave, Brooklyn, NY 11249', 'town'],
])('%s: %s is as exact as its %s', async (country, address, precision) => {
  expect(await geocode(server.db, address, country)).toMatchObject({ precision });
});

test.each([
  ['US', '10001 Main St'],
  ['GB', '12 London Road, Nowhereville'],
  ['DE', '1 Main St, Chicago 60601'],
  ['US', '???'],
])('%s: %s is not guessed at', async (country, address) => {
  expect(await geocode(server.db, address, country)).toEqual({ choices: [] });
});

test.each([
  ['US', 40.758, -73.986, 'America/New_York', 'New York City'],
  ['US', 31.75, -106.487, 'America/Denver', 'El Paso'],
  ['NP', 27.71, 85.32, 'Asia/Kathmandu', 'Kathmandu'],
  ['US', 18.45, -66.1, 'America/Puerto_Rico', 'San Juan'],
])('%s at %d, %d keeps the time of %s, in %s', async (country, lat, lng, timezone, name) => {
  const around = await surroundingsOf(server.db, { lat, lng }, country);
  const town = server.db.selectFrom('towns').select('name').where('id', '=', around.townId);
  expect({ ...around, ...(await town.executeTakeFirst()) }).toMatchObject({ timezone, name });
});
