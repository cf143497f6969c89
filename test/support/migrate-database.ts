// `tsx migrate-database.ts FOLDER` leaves there the files of a database as a first start makes it.
// A program of its own, because taking turns needs the machine's clock and not a test's.
import { existsSync } from 'node:fs';
import { cp, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { inRoot } from '../../scripts/paths';
import { BUILD_CACHE, takeTurn } from '../../scripts/release/take-turn';
import { createDatabase } from '../../server/src/db/database';
import { migrate } from '../../server/src/db/migrate';
import { createPool } from '../../server/src/db/pool';
import { loadPlaces } from '../../server/src/features/discovery/places/load';
import { startTestPostgres } from './postgres';

async function fill(url: string) {
  const pool = createPool({ DATABASE_URL: url, DATABASE_POOL_SIZE: 1 }, console.error);
  const db = createDatabase(pool);
  try {
    await migrate(db);
    await loadPlaces(db, inRoot('server/data'));
    // Or each copy would be vacuumed.
    await pool.query('vacuum freeze regions, region_names, towns, town_names, postcodes');
  } finally {
    await db.destroy();
  }
}

const [folder] = process.argv.slice(2);
if (!folder?.startsWith(BUILD_CACHE)) throw new Error(`Name a folder in ${BUILD_CACHE}.`);

await takeTurn('migrated-database', async () => {
  if (existsSync(folder)) return;
  // Its neighbours were made from older code.
  await rm(dirname(folder), { recursive: true, force: true });
  const database = await startTestPostgres();
  try {
    await fill(database.url);
    await database.stop();
    await cp(database.dataDir, `${folder}.partial`, { recursive: true });
    await rename(`${folder}.partial`, folder);
  } finally {
    await database.destroy();
  }
});
