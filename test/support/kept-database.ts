import { createHash, hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, readFile, rename, rm } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { build } from 'esbuild';
import { glob } from 'tinyglobby';
import { inRoot, ROOT } from '../../scripts/paths';
import { BUILD_CACHE, takeTurn } from '../../scripts/release/take-turn';
import { runProgram } from '../../scripts/run-program';
import { findPostgresPrograms } from './installed-postgres';
import { startTestPostgres, testDatabaseKind, type TestPostgres } from './postgres';

/** All of our own code that the program runs. */
async function bundleProgram(program: string) {
  const manifest = await readFile(inRoot('package.json'), 'utf8');
  const { dependencies, devDependencies } = JSON.parse(manifest) as Record<string, object>;
  const packages = Object.keys({ ...dependencies, ...devDependencies });
  const { outputFiles } = await build({
    absWorkingDir: ROOT,
    entryPoints: [program],
    write: false,
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: packages.filter((name) => !name.startsWith('@mendlane/')),
  });
  return outputFiles.map(({ text }) => text).join();
}

async function fingerprint(program: string, args: string[]) {
  const places = await glob('server/data/*.tsv.gz', { cwd: ROOT, absolute: true });
  const inputs = createHash('sha256')
    .update(await bundleProgram(program))
    .update(args.join());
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
 * A throwaway database server, from a copy of the files that `tsx PROGRAM FOLDER ARGS` leaves with
 * `keepDatabase`. They are kept under `name` until the program's code, data or arguments change.
 */
export async function startKeptDatabase(
  name: string,
  program: string,
  args: string[] = [],
): Promise<TestPostgres> {
  const kind = testDatabaseKind();
  const folder = join(BUILD_CACHE, name, await engineName(kind), await fingerprint(program, args));
  if (!existsSync(folder)) await runProgram('tsx', [program, folder, ...args]);
  return startTestPostgres(kind, folder);
}

/** For a program of its own, because taking turns needs the machine's clock and not a test's. */
export async function keepDatabase(
  folder: string,
  start: () => Promise<TestPostgres>,
  fill: (url: string) => Promise<void>,
): Promise<void> {
  if (!folder.startsWith(BUILD_CACHE)) throw new Error(`Name a folder in ${BUILD_CACHE}.`);
  await takeTurn(basename(join(folder, '../..')), async () => {
    if (existsSync(folder)) return;
    // Its neighbours were made from older code.
    await rm(dirname(folder), { recursive: true, force: true });
    const database = await start();
    try {
      await fill(database.url);
      await database.stop();
      await cp(database.dataDir, `${folder}.partial`, { recursive: true });
      await rename(`${folder}.partial`, folder);
    } finally {
      await database.destroy();
    }
  });
}
