import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, readFile, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { glob } from 'tinyglobby';
import { inRoot, ROOT } from '../../scripts/paths';
import { BUILD_CACHE, takeTurn } from '../../scripts/release/take-turn';
import { runProgram } from '../../scripts/run-program';
import { findPostgresPrograms } from './installed-postgres';
import { startTestPostgres, testDatabaseKind, type TestPostgres } from './postgres';

const PROGRAM = join(BUILD_CACHE, 'migrate-database.mjs');
const DATA_DIR = inRoot('server/data');

/** As one file, which changes whenever any of the code that it runs does. */
async function bundleProgram() {
  const manifest = await readFile(inRoot('package.json'), 'utf8');
  const { dependencies } = JSON.parse(manifest) as { dependencies: object };
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['test/support/migrate-database.ts'],
    outfile: PROGRAM,
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: Object.keys(dependencies),
  });
}

async function fingerprint() {
  const places = await glob('*.tsv.gz', { cwd: DATA_DIR, absolute: true });
  const programs = findPostgresPrograms();
  const engine = programs ? [join(programs, 'postgres')] : [];
  const hash = createHash('sha256');
  for (const file of [PROGRAM, inRoot('package-lock.json'), ...places.sort(), ...engine]) {
    hash.update(await readFile(file));
  }
  return hash.digest('hex');
}

async function migrateInto(folder: string) {
  const database = await startTestPostgres();
  try {
    await runProgram(process.execPath, [PROGRAM, database.url, DATA_DIR]);
    await database.stop();
    await cp(database.dataDir, `${folder}.partial`, { recursive: true });
    await rename(`${folder}.partial`, folder);
  } finally {
    await database.destroy();
  }
}

/**
 * A throwaway database server with the schema and the place table. Loading those takes many
 * seconds, so it starts from a copy of files that are kept until their code or data changes.
 */
export async function startMigratedPostgres(): Promise<TestPostgres> {
  const kind = testDatabaseKind();
  const cache = join(BUILD_CACHE, `${kind}-database`);
  let folder = cache;
  await takeTurn('migrated-database', async () => {
    await bundleProgram();
    folder = join(cache, await fingerprint());
    if (existsSync(folder)) return;
    await rm(cache, { recursive: true, force: true });
    await migrateInto(folder);
  });
  return startTestPostgres(kind, folder);
}
