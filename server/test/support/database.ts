import { randomUUID } from 'node:crypto';
import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { startEmbeddedPostgres } from '../../../dev/embedded-postgres';
import { runSql } from '../../../dev/sql';
import { startTestPostgres, testDatabaseKind } from '../../../test/support/postgres';
import { createDatabase } from '../../src/db/database';
import { migrate } from '../../src/db/migrate';
import { createPool } from '../../src/db/pool';
import { loadPlaces } from '../../src/features/discovery/places/load';

export const DATA_DIR = fileURLToPath(new URL('../../data', import.meta.url));

/** The embedded database runs one statement at a time, so it can show no race. */
export const isEmbedded = testDatabaseKind() === 'embedded';

/** A migrated database to copy: one on a running server, or the embedded one's folder. */
export type Template = { serverUrl: string } | { dataDir: string };

const TEMPLATE = 'migrated';
const urlOf = (serverUrl: string, database: string) => serverUrl.replace(/[^/]+$/, database);

async function fill(url: string) {
  const db = createDatabase(
    createPool({ DATABASE_URL: url, DATABASE_POOL_SIZE: 1 }, console.error),
  );
  try {
    await migrate(db);
    await loadPlaces(db, DATA_DIR);
  } finally {
    await db.destroy();
  }
}

export async function createTemplate(
  folder: string,
): Promise<{ template: Template; destroy?: () => Promise<void> }> {
  if (isEmbedded) {
    const dataDir = join(folder, TEMPLATE);
    const { url, stop } = await startEmbeddedPostgres({ dataDir });
    await fill(url).finally(stop);
    return { template: { dataDir } };
  }
  const { url, destroy } = await startTestPostgres();
  try {
    await runSql(url, `create database ${TEMPLATE}`);
    await fill(urlOf(url, TEMPLATE));
  } catch (error) {
    await destroy();
    throw error;
  }
  return { template: { serverUrl: url }, destroy };
}

export async function cloneTemplate(template: Template) {
  const name = `test_${randomUUID().slice(0, 8)}`;
  if ('dataDir' in template) {
    const dataDir = `${template.dataDir}-${name}`;
    await cp(template.dataDir, dataDir, { recursive: true });
    const { url, stop } = await startEmbeddedPostgres({ dataDir });
    return { url, poolSize: 1, drop: () => stop().then(() => rm(dataDir, { recursive: true })) };
  }
  const { serverUrl } = template;
  await runSql(serverUrl, `create database ${name} template ${TEMPLATE} strategy file_copy`);
  const drop = () => runSql(serverUrl, `drop database ${name} with (force)`);
  return { url: urlOf(serverUrl, name), poolSize: 10, drop };
}
