import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { runSql } from '../../../dev/sql';
import { SERVER_FOLDERS } from '../../../scripts/paths';
import { startMigratedPostgres } from '../../../test/support/migrated-postgres';
import { testDatabaseKind } from '../../../test/support/postgres';

export const DATA_DIR = SERVER_FOLDERS.dataDir;

export async function writeFewPlaces(folder: string) {
  for (const file of ['regions.tsv.gz', 'towns.tsv.gz', 'postcodes.tsv.gz']) {
    const rows = String(gunzipSync(await readFile(join(DATA_DIR, file)))).split('\n', 1000);
    await writeFile(join(folder, file), gzipSync(rows.join('\n')));
  }
}

/** Large, and written only from files. */
export const PLACE_TABLES = ['regions', 'region_names', 'towns', 'town_names', 'postcodes'];

/** The embedded database runs one statement at a time, so it can show no race. */
export const isEmbedded = testDatabaseKind() === 'embedded';

/** The server that has a migrated database to copy. An embedded one holds a single database. */
export interface Template {
  serverUrl?: string;
}

const TEMPLATES = { world: 'all_places', us: 'us_places' };
const urlOf = (serverUrl: string, database: string) => serverUrl.replace(/[^/]+$/, database);

const copyDatabase = (serverUrl: string, from: string, to: string) =>
  runSql(serverUrl, `create database ${to} template ${from} strategy file_copy`);

/** The other countries' are four fifths of what each test file would copy. */
async function keepUsPlaces(url: string) {
  const deletions = PLACE_TABLES.map((table) => `delete from ${table} where country <> 'US'`);
  // As a replica, it does not look for a shop in each town.
  await runSql(url, ['set session_replication_role = replica', ...deletions].join(';'));
  await runSql(url, `vacuum full analyze ${PLACE_TABLES.join()}`);
}

export async function createTemplate(): Promise<{
  template: Template;
  destroy?: () => Promise<void>;
}> {
  const { url, destroy } = await startMigratedPostgres();
  if (isEmbedded) {
    await destroy();
    return { template: {} };
  }
  for (const name of Object.values(TEMPLATES)) await copyDatabase(url, 'postgres', name);
  await keepUsPlaces(urlOf(url, TEMPLATES.us));
  return { template: { serverUrl: url }, destroy };
}

export async function cloneTemplate({ serverUrl }: Template, allPlaces: boolean) {
  if (!serverUrl) {
    const { url, poolSize, destroy } = await startMigratedPostgres();
    return { url, poolSize, drop: destroy };
  }
  const name = `test_${randomUUID().slice(0, 8)}`;
  await copyDatabase(serverUrl, allPlaces ? TEMPLATES.world : TEMPLATES.us, name);
  const drop = () => runSql(serverUrl, `drop database ${name} with (force)`);
  return { url: urlOf(serverUrl, name), poolSize: 10, drop };
}
