import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { strToU8, zipSync } from 'fflate';
import { beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { geocode } from '../../src/features/discovery/places/geocode';
import { importPostcodes } from '../../src/features/discovery/places/import';
import { loadPlaces } from '../../src/features/discovery/places/load';
import { CLI } from '../support/cli';
import { DATA_DIR } from '../support/database';
import { useServer, type Person } from '../support/server';

const server = useServer({ allPlaces: true });
let ada: Person;

beforeAll(async () => {
  ada = await server.signUp('customer');
});
beforeEach(async () => {
  await server.db.deleteFrom('postcodes').where('imported', '=', true).execute();
});

const row = (country: string, code: string, name: string, lat: unknown, lng: unknown) =>
  `${country}\t${code}\t${name}\t\t\t\t\t\t\t${lat}\t${lng}\t\n`;
const W10 = row('GB', 'W10', 'Kensal Town', 51.523, -0.219);
const MUNICH = row('DE', '80331', 'München', 48.134, 11.571);

const run = (file: string | Buffer) =>
  importPostcodes(server.db, { read: () => Readable.from([file]), bytes: 0, packed: false });
const stored = () =>
  server.db
    .selectFrom('postcodes')
    .selectAll()
    .where('imported', '=', true)
    .orderBy('key')
    .execute();
const search = async (q: string) =>
  (await ada.get(`/places?q=${encodeURIComponent(q)}`)).body.items;

test.each(['W10 5QB', 'w105qb', 'W10'])('%s is found and placed once imported', async (typed) => {
  expect(await search(typed)).toEqual([]);
  await run(W10 + row('GB', 'W1', 'London', 51.514, -0.142));

  const position = { lat: 51.523, lng: -0.219 };
  const precision = 'postcode';
  const label = 'W10 Kensal Town, United Kingdom';
  expect(await search(typed)).toMatchObject([{ label, country: 'GB', ...position, precision }]);
  expect(await geocode(server.db, `1 Golborne Rd, London ${typed}`, 'GB')).toEqual({
    position,
    precision,
  });
});

test('a unit’s number or a half-typed code is not taken for another area', async () => {
  await run(row('GB', 'E1', 'Stepney', 51.52, -0.06) + row('GB', 'E11', 'Wanstead', 51.57, 0.02));
  expect(await search('E1 1')).toContainEqual(expect.objectContaining({ lat: 51.52 }));
  expect(await geocode(server.db, 'Unit E11, Ariel Way, London', 'GB')).toEqual(
    await geocode(server.db, 'London', 'GB'),
  );
});

test('quotation marks inside a name are kept', async () => {
  await run(row('GB', 'W1', '"Old" Town', 51.5, -0.1) + row('GB', 'W2', 'The "Bay"', 51.5, -0.2));
  expect(await stored()).toMatchObject([{ name: '"Old" Town' }, { name: 'The "Bay"' }]);
});

test('a name that is garbled at GeoNames does not stop the import', async () => {
  await run(row('GB', 'W1', 'Soho\uFFFD\u0096', 51.5, -0.1));
  expect(await stored()).toMatchObject([{ name: 'Soho' }]);
});

test('a whole code wins over its area, and a later file keeps the earlier one’s rows', async () => {
  await run(W10);
  await run(row('GB', 'W10 5QB', 'London', 51.521, -0.208));
  expect(await search('w10 5qb')).toMatchObject([{ lat: 51.521 }]);
  expect(await search('w10 4aa')).toMatchObject([{ lat: 51.523 }]);
});

test('whole codes alone also place their area', async () => {
  await run(
    row('GB', 'W1F 8SU', 'Soho', 51.514, -0.136) + row('BR', '01310-000', 'Sé', -23.5, -46.6),
  );
  expect(await search('W1F 9ZZ')).toMatchObject([{ label: 'W1F Soho, United Kingdom' }]);
  expect(await search('01310-100')).toMatchObject([{ country: 'BR' }]);
});

test('many codes on one point are only as exact as their town', async () => {
  await run(
    [1, 2, 3, 4, 5].map((last) => row('PL', `00-00${last}`, 'Warszawa', 52.2, 21)).join(''),
  );
  expect(await search('00-003')).toMatchObject([{ precision: 'town', centreOf: 'Warszawa' }]);
});

test('a country’s prefix and a CEDEX office are no part of what must be typed', async () => {
  await run(
    row('LU', 'L-9999', 'Wemperhardt', 50.15, 6.06) +
      row('FR', '75381 CEDEX 08', 'Paris', 48.87, 2.31),
  );
  expect(await search('L-9999')).toContainEqual(expect.objectContaining({ country: 'LU' }));
  expect(await search('75381 Paris')).toContainEqual(expect.objectContaining({ lat: 48.87 }));
});

test('a shared code stands for its largest town, else for its middle locality', async () => {
  await run(
    row('GB', 'LE13', 'Aa', 52.7, -0.9) +
      row('GB', 'ZE9', 'Stray', 10, 10) +
      row('GB', 'LE13', 'Melton Mowbray', 52.766, -0.887) +
      row('GB', 'LE13', 'Bb', 52.71, -0.9) +
      row('GB', 'ZE9', 'Middle', 60.1, -1.1) +
      row('GB', 'ZE9', 'Edge', 60.2, -1.2),
  );
  expect(await stored()).toMatchObject([{ name: 'Melton Mowbray' }, { name: 'Middle' }]);
});

test.each([
  ['quoted cells', (W10 + MUNICH).replace(/[^\t\n]+/g, '"$&"')],
  ['no-break spaces', W10.replace(' ', '\u00A0') + MUNICH],
  ['the same file', W10 + MUNICH],
  ['Windows line ends and a BOM', `\uFEFF${(W10 + MUNICH).replaceAll('\n', '\r\n')}`],
  ['empty rows and trimmed ends', `\n${W10}\t\t\n \n${MUNICH.trimEnd()}`],
  ['padding and decimal commas', (W10 + MUNICH).replaceAll('\t', ' \t ').replaceAll('.', ',')],
  ['lower case and loose accents', W10.replace('GB\tW', 'gb\tw') + MUNICH.normalize('NFD')],
])('a repeat with %s changes nothing', async (_, file) => {
  const first = [await run(W10 + MUNICH), await stored()];
  expect([await run(file), await stored()]).toEqual(first);
});

test('rows with no position are counted and left out', async () => {
  expect(await run(W10 + row('GB', 'BF1', 'Forces', '', ''))).toEqual({
    countries: [{ country: 'GB', postcodes: 1 }],
    unplaced: 1,
  });
});

test.each([
  [row('XQ', '1', 'A', 1, 1), /line 3: .*country’s code.*“XQ”/],
  [row('GB', '', 'A', 1, 1), /line 3: A postcode/],
  [row('GB', 'W2', 'A', 91, 1), /line 3: Latitude.*“91”/],
  [row('GB', 'W2', 'A', 51, ''), /line 3: Longitude/],
  [row('DE', '1067', 'Dresden', 51, 13.7), /line 3: 1067 .*leading zeros/],
  ['GB,W2,London\n', /line 3: .*12 columns/],
  [Buffer.from(MUNICH, 'latin1'), /line 3: .*UTF-8/],
])('a bad row is named and nothing is stored (%#)', async (bad, message) => {
  const file = Buffer.concat([Buffer.from(`${MUNICH}\n`), Buffer.from(bad), Buffer.from(W10)]);
  await expect(run(file)).rejects.toThrow(message);
  expect(await stored()).toEqual([]);
});

test('an empty file is refused', async () => {
  await expect(run('\n')).rejects.toThrow('no postcode');
});

test('newer bundled data replaces the old and keeps what was imported', async () => {
  await run(W10 + row('US', '02134', 'Lower Allston', 42.36, -71.13));
  const imported = await stored();
  await server.db
    .updateTable('postcodes')
    .set({ name: 'Old' })
    .where('key', '=', '94103')
    .execute();
  await server.db.updateTable('placeBundle').set({ digest: 'older' }).execute();

  await loadPlaces(server.db, DATA_DIR);
  expect(await stored()).toEqual(imported);
  expect((await search('94103'))[0].label).toContain('San Francisco');
}, 240_000);

async function runCommand(name: string, content: string | Uint8Array) {
  const folder = await mkdtemp(join(tmpdir(), 'mendlane-import-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const file = join(folder, name);
  await writeFile(file, content);
  return promisify(execFile)(process.execPath, [CLI, 'places', 'import', file], {
    env: { DATABASE_URL: server.environment().DATABASE_URL },
  });
}

const DOWNLOAD = zipSync({
  'readme.txt': strToU8('Readme for GeoNames'),
  'GB_full.txt': strToU8(W10),
});

test.each([
  ['GB.txt', W10],
  ['GB_full.csv.zip', DOWNLOAD],
])('the command takes %s, shows progress and needs only DATABASE_URL', async (name, content) => {
  const { stdout, stderr } = await runCommand(name, content);
  expect(stderr).toContain('  Reading: 100%\n  Storing: 100%\n');
  expect(stdout).toBe('Postcodes imported for United Kingdom: 1\n');
  expect(await search('W10 5QB')).toHaveLength(1);
});

test('a download that broke off is refused as such', async () => {
  await expect(runCommand('GB.zip', DOWNLOAD.slice(0, -30))).rejects.toThrow('download broke off');
});
