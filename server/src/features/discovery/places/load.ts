import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { sql } from 'kysely';
import type { Db, PlainTrx } from '../../../db/database';
import type { PlaceTables } from '../../../db/tables/places';
import { keyOf } from './fold';
import { insertRows, type ColumnTypes } from './insert-rows';
import { lockPlaces } from './queries';

const rowsOf = (file: Buffer): string[][] =>
  gunzipSync(file)
    .toString()
    .split('\n')
    .map((line) => line.split('\t'));

const REGION_COLUMNS: ColumnTypes<PlaceTables['regions']> = {
  country: 'text',
  code: 'text',
  largestTownId: 'int',
  south: 'float8',
  west: 'float8',
  north: 'float8',
  east: 'float8',
  name: 'text',
};

async function replaceRegions(trx: PlainTrx, rows: string[][]) {
  await trx.deleteFrom('regions').execute();
  await insertRows(trx, 'regions', REGION_COLUMNS, rows);
  await trx.deleteFrom('regionNames').execute();
  await insertRows<PlaceTables['regionNames']>(
    trx,
    'regionNames',
    { key: 'text', country: 'text', code: 'text' },
    rows.flatMap(([country, code, , , , , , ...names]) =>
      names.map((name) => [keyOf(name), country, code]),
    ),
  );
}

const TOWN_COLUMNS: ColumnTypes<PlaceTables['towns']> = {
  id: 'int',
  country: 'text',
  regionCode: 'text',
  lat: 'float8',
  lng: 'float8',
  population: 'int',
  timezone: 'text',
  district: 'bool',
  county: 'text',
  name: 'text',
};

/** In key order, so that names with one prefix share disk pages. */
function nameRows(towns: string[][]) {
  const rows: [key: string, ...unknown[]][] = [];
  for (const [id, country, , , , population, , , , ...names] of towns) {
    names.forEach((name, at) => rows.push([keyOf(name), id, at > 0, country, population]));
  }
  return rows.sort((a, b) => (a[0] < b[0] ? -1 : Number(a[0] > b[0])));
}

/** Shops refer to towns, so one that newer data drops loses only its names. */
async function replaceTowns(trx: PlainTrx, rows: string[][]) {
  const columnsOf = (prefix: string) =>
    sql.join(Object.keys(TOWN_COLUMNS).map((column) => sql.ref(prefix + column)));
  const update = sql`
    on conflict (id) do update set (${columnsOf('')}) = (${columnsOf('excluded.')})
    where (${columnsOf('towns.')}) is distinct from (${columnsOf('excluded.')})`;
  await insertRows(trx, 'towns', TOWN_COLUMNS, rows, update);
  await trx.deleteFrom('townNames').execute();
  await insertRows<PlaceTables['townNames']>(
    trx,
    'townNames',
    { key: 'text', townId: 'int', alias: 'bool', country: 'text', population: 'int' },
    nameRows(rows),
  );
}

async function replacePostcodes(trx: PlainTrx, rows: string[][]) {
  await trx.deleteFrom('postcodes').where('imported', '=', false).execute();
  await insertRows<Omit<PlaceTables['postcodes'], 'imported'>>(
    trx,
    'postcodes',
    {
      key: 'text',
      country: 'text',
      code: 'text',
      name: 'text',
      region: 'text',
      lat: 'float8',
      lng: 'float8',
      rough: 'bool',
    },
    rows.map((row) => [keyOf(row[1] ?? ''), ...row]),
    sql`on conflict do nothing`,
  );
}

/** Brings the place tables in line with the bundled files, all or nothing. Imported rows stay. */
export async function loadPlaces(db: Db, dataDir: string): Promise<void> {
  const read = (name: string) => readFile(join(dataDir, `${name}.tsv.gz`));
  const files = await Promise.all([read('regions'), read('towns'), read('postcodes')]);
  const [regions, towns, postcodes] = files;
  const digest = createHash('sha256').update(Buffer.concat(files)).digest('hex');

  await db.transaction().execute(async (trx) => {
    await lockPlaces(trx);
    const loaded = await trx.selectFrom('placeBundle').select('digest').executeTakeFirst();
    if (loaded?.digest === digest) return;

    await replaceRegions(trx, rowsOf(regions));
    await replaceTowns(trx, rowsOf(towns));
    await replacePostcodes(trx, rowsOf(postcodes));
    await trx.deleteFrom('placeBundle').execute();
    await trx.insertInto('placeBundle').values({ digest }).execute();
    await sql`analyze regions, region_names, towns, town_names, postcodes`.execute(trx);
  });
}
