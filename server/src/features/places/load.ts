import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { sql } from 'kysely';
import type { Db, Trx } from '../../db/database';
import type { PlaceTables } from '../../db/tables/places';
import { keyOf } from './fold';

const BATCH_ROWS = 20_000;

async function readRows(dataDir: string, name: string): Promise<string[][]> {
  const text = gunzipSync(await readFile(join(dataDir, `${name}.tsv.gz`))).toString();
  return text.split('\n').map((line) => line.split('\t'));
}

/** Sends each column as an array, because the embedded database cannot COPY over its socket. */
async function insertRows<Table extends keyof PlaceTables>(
  trx: Trx,
  table: Table,
  types: Record<keyof PlaceTables[Table], 'text' | 'int' | 'float8' | 'bool'>,
  rows: (string | undefined)[][],
): Promise<void> {
  const columns = sql.join(Object.keys(types).map((column) => sql.ref(column)));
  for (let from = 0; from < rows.length; from += BATCH_ROWS) {
    const batch = rows.slice(from, from + BATCH_ROWS);
    const arrays = Object.values<string>(types).map(
      (type, at) => sql`unnest(${batch.map((row) => row[at])}::${sql.raw(type)}[])`,
    );
    await sql`insert into ${sql.table(table)} (${columns}) select ${sql.join(arrays)}`.execute(trx);
  }
  await sql`analyze ${sql.table(table)}`.execute(trx);
}

/** In key order, so that names with one prefix share disk pages. */
const nameRows = (towns: string[][]) =>
  towns
    .flatMap(([id, country, , , , population, , , ...names]) =>
      names.map((name, at) => [keyOf(name), id, String(at > 0), country, population]),
    )
    .sort(([a = ''], [b = '']) => (a < b ? -1 : Number(a > b)));

const isLoaded = async (db: Db): Promise<boolean> =>
  Boolean(await db.selectFrom('towns').select('id').limit(1).executeTakeFirst());

/** Fills the place tables from the bundled files, once for a database and all or nothing. */
export async function loadPlaces(db: Db, dataDir: string): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await sql`select pg_advisory_xact_lock(hashtext('load places'))`.execute(trx);
    if (await isLoaded(trx)) return;

    const regions = await readRows(dataDir, 'regions');
    await insertRows(
      trx,
      'regions',
      { country: 'text', code: 'text', name: 'text', abbreviation: 'text' },
      regions,
    );

    const towns = await readRows(dataDir, 'towns');
    await insertRows(
      trx,
      'towns',
      {
        id: 'int',
        country: 'text',
        regionCode: 'text',
        lat: 'float8',
        lng: 'float8',
        population: 'int',
        timezone: 'text',
        district: 'bool',
        name: 'text',
      },
      towns,
    );
    await insertRows(
      trx,
      'townNames',
      { key: 'text', townId: 'int', alias: 'bool', country: 'text', population: 'int' },
      nameRows(towns),
    );

    const postcodes = await readRows(dataDir, 'postcodes');
    await insertRows(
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
      postcodes.map((row) => [keyOf(row[1] ?? ''), ...row]),
    );
  });
}
