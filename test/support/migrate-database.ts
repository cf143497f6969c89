// `tsx migrate-database.ts FOLDER` leaves there the files of a database as a first start makes it.
import { inRoot } from '../../scripts/paths';
import { createDatabase } from '../../server/src/db/database';
import { migrate } from '../../server/src/db/migrate';
import { createPool } from '../../server/src/db/pool';
import { loadPlaces } from '../../server/src/features/discovery/places/load';
import { keepDatabase } from './kept-database';
import { startTestPostgres } from './postgres';

async function fill(url: string) {
  const pool = createPool({ DATABASE_URL: url, DATABASE_POOL_SIZE: 1 }, console.error);
  const db = createDatabase(pool);
  try {
    await migrate(db);
    await loadPlaces(db, inRoot('server/data'));
    // Or each copy would do this for itself.
    await pool.query('vacuum freeze analyze regions, region_names, towns, town_names, postcodes');
  } finally {
    await db.destroy();
  }
}

const [folder = ''] = process.argv.slice(2);
await keepDatabase(folder, startTestPostgres, fill);
