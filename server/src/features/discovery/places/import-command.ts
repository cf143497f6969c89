import { open } from 'node:fs/promises';
import { createDatabase } from '../../../db/database';
import { migrate } from '../../../db/migrate';
import { createPool, type DatabaseSettings } from '../../../db/pool';
import { withSetupLock } from '../../../db/setup-lock';
import { countryName } from './countries';
import { importPostcodes } from './import';
import { loadPlaces } from './load';

const count = (number: number) => number.toLocaleString('en');

/** Prints progress on standard error, and the outcome on standard output. */
export async function runImport(
  path: string,
  settings: DatabaseSettings,
  dataDir: string,
): Promise<void> {
  const file = await open(path);
  // A lost connection fails the query under way, which reports it.
  const db = createDatabase(createPool(settings, () => undefined));
  try {
    console.error('Preparing the database…');
    await withSetupLock(settings.DATABASE_URL, async () => {
      await migrate(db);
      await loadPlaces(db, dataDir);
    });
    console.error('Reading the file…');
    const { countries, unplaced } = await importPostcodes(db, file.createReadStream(), (line) =>
      console.error(`  ${count(line)} lines`),
    );
    for (const { country, postcodes } of countries) {
      console.log(`Postcodes imported for ${countryName(country)}: ${count(postcodes)}`);
    }
    if (unplaced > 0) console.log(`Rows left out for having no position: ${count(unplaced)}`);
  } finally {
    await Promise.all([db.destroy(), file.close()]);
  }
}
