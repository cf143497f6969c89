import { createHash, hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { glob } from 'tinyglobby';
import { inRoot, ROOT } from '../../scripts/paths';
import { BUILD_CACHE } from '../../scripts/release/take-turn';
import { runProgram } from '../../scripts/run-program';
import { findPostgresPrograms } from './installed-postgres';
import { startTestPostgres, testDatabaseKind, type TestPostgres } from './postgres';

const PROGRAM = 'test/support/migrate-database.ts';

/** All of our own code that the program runs. */
async function bundleProgram() {
  const manifest = await readFile(inRoot('package.json'), 'utf8');
  const { dependencies, devDependencies } = JSON.parse(manifest) as Record<string, object>;
  const packages = Object.keys({ ...dependencies, ...devDependencies });
  const { outputFiles } = await build({
    absWorkingDir: ROOT,
    entryPoints: [PROGRAM],
    write: false,
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: packages.filter((name) => !name.startsWith('@mendlane/')),
  });
  return outputFiles.map(({ text }) => text).join();
}

async function fingerprint() {
  const places = await glob('server/data/*.tsv.gz', { cwd: ROOT, absolute: true });
  const inputs = createHash('sha256').update(await bundleProgram());
  for (const file of [inRoot('package-lock.json'), ...places.sort()]) {
    inputs.update(await readFile(file));
  }
  return inputs.digest('hex');
}

/** Files suit only the build of PostgreSQL that wrote them. */
async function engineName(kind: TestPostgres['kind']) {
  const programs = kind === 'postgres' && findPostgresPrograms();
  return programs ? hash('sha256', await readFile(join(programs, 'postgres'))) : kind;
}

/**
 * A throwaway database server with the schema and the place table. Loading those takes many
 * seconds, so it starts from a copy of files that are kept until their code or data changes.
 */
export async function startMigratedPostgres(): Promise<TestPostgres> {
  const kind = testDatabaseKind();
  const folder = join(BUILD_CACHE, 'databases', await engineName(kind), await fingerprint());
  if (!existsSync(folder)) await runProgram('tsx', [PROGRAM, folder]);
  return startTestPostgres(kind, folder);
}
