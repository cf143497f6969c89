// `migrate-database DATABASE_URL DATA_DIR` does to a database what a server's first start does.
import { createDatabase } from '../../server/src/db/database';
import { migrate } from '../../server/src/db/migrate';
import { createPool } from '../../server/src/db/pool';
import { loadPlaces } from '../../server/src/features/discovery/places/load';

const [DATABASE_URL = '', dataDir = ''] = process.argv.slice(2);

const pool = createPool({ DATABASE_URL, DATABASE_POOL_SIZE: 1 }, console.error);
const db = createDatabase(pool);
await migrate(db);
await loadPlaces(db, dataDir);
// Or each copy would be vacuumed.
await pool.query('vacuum freeze regions, towns, town_names, postcodes');
await db.destroy();
