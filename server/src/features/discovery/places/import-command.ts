import { createDatabase } from '../../../db/database';
import { migrate } from '../../../db/migrate';
import { createPool, type DatabaseSettings } from '../../../db/pool';
import { readSchemaState, refuseOlderSchema } from '../../../db/schema-version';
import { withSetupLock } from '../../../db/setup-lock';
import { countryName } from './countries';
import { importPostcodes, type Progress } from './import';
import { loadPlaces } from './load';
import { openPostalFile } from './open-postal-file';

const count = (number: number) => number.toLocaleString('en');

/** A line for each tenth of a step, which suits a log as well as a terminal. */
function printProgress(): Progress {
  let last = '';
  return (step, share) => {
    const line = `  ${step}: ${Math.floor(share * 10) * 10}%`;
    if (line !== last) console.error(line);
    last = line;
  };
}

/** Prints progress on standard error, and the outcome on standard output. */
export async function runImport(
  path: string,
  settings: DatabaseSettings,
  dataDir: string,
): Promise<void> {
  const file = await openPostalFile(path);
  // A lost connection fails the query under way, which reports it.
  const db = createDatabase(createPool(settings, () => undefined));
  try {
    console.error('Preparing the database…');
    await withSetupLock(settings.DATABASE_URL, async (lockHolder) => {
      refuseOlderSchema(await readSchemaState(lockHolder));
      await migrate(db);
      await loadPlaces(db, dataDir);
    });
    console.error('Importing the file…');
    const { countries, unplaced } = await importPostcodes(db, file, printProgress());
    for (const { country, postcodes } of countries) {
      console.log(`Postcodes imported for ${countryName(country)}: ${count(postcodes)}`);
    }
    if (unplaced > 0) console.log(`Rows left out for having no position: ${count(unplaced)}`);
  } finally {
    await Promise.all([db.destroy(), file.close()]);
  }
}
