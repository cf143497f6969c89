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

const TEMPLATE = 'migrated';
const urlOf = (serverUrl: string, database: string) => serverUrl.replace(/[^/]+$/, database);

const copyDatabase = (serverUrl: string, from: string, to: string) =>
  runSql(serverUrl, `create database ${to} template ${from} strategy file_copy`);

export async function createTemplate(): Promise<{
  template: Template;
  destroy?: () => Promise<void>;
}> {
  const { url, destroy } = await startMigratedPostgres();
  if (isEmbedded) {
    await destroy();
    return { template: {} };
  }
  await copyDatabase(url, 'postgres', TEMPLATE);
  return { template: { serverUrl: url }, destroy };
}

export async function cloneTemplate({ serverUrl }: Template) {
  if (!serverUrl) {
    const { url, poolSize, destroy } = await startMigratedPostgres();
    return { url, poolSize, drop: destroy };
  }
  const name = `test_${randomUUID().slice(0, 8)}`;
  await copyDatabase(serverUrl, TEMPLATE, name);
  const drop = () => runSql(serverUrl, `drop database ${name} with (force)`);
  return { url: urlOf(serverUrl, name), poolSize: 10, drop };
}
