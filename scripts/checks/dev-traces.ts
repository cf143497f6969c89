import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { glob } from 'tinyglobby';
import { TEST_LOGINS } from '../../dev/sample/people';
import { SHOPS } from '../../dev/sample/shops';
import { Problem } from '../terminal';

const SAMPLES = [...Object.values(TEST_LOGINS), ...SHOPS.map(({ details }) => details.name)];

const PATTERNS = {
  'a certificate or private key': /-----BEGIN (CERTIFICATE|(\w+ )?PRIVATE KEY)-----(\s|\\[rn])+M/,
  // esbuild heads each module with its path. Metro's resolver refuses such modules itself.
  'a module from dev/': /^\/\/ dev\//m,
  'a library of the local run': /@electric-sql\/pglite|smtp-server|@peculiar\/x509/,
};

function tracesIn(bytes: Buffer) {
  const text = bytes.toString('latin1');
  return [
    // Hermes bytecode keeps all but ASCII strings as UTF-16.
    ...SAMPLES.filter((sample) => bytes.includes(sample) || bytes.includes(sample, 0, 'utf16le')),
    ...Object.entries(PATTERNS).flatMap(([trace, pattern]) => (pattern.test(text) ? [trace] : [])),
  ];
}

/** Fails if a build's folder holds anything that belongs to the local run. */
export async function refuseDevTraces(folder: string): Promise<void> {
  const files = await glob('**', { cwd: folder });
  if (files.length === 0) throw new Problem(`There is no build in ${folder}.`);

  const found: string[] = [];
  for (const file of files) {
    const traces = tracesIn(await readFile(join(folder, file)));
    found.push(...traces.map((trace) => `${file} holds ${trace}.`));
  }
  if (found.length > 0) throw new Problem(found.join('\n'));
}
