import { createHash } from 'node:crypto';
import { existsSync, readFileSync, renameSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { glob } from 'tinyglobby';
import { inRoot, ROOT } from '../paths';
import { withProgress } from '../terminal';
import { PARTS, type Part } from './parts';
import { BUILD_CACHE, takeTurn } from './take-turn';

const remove = (path: string) => rm(path, { recursive: true, force: true });

async function fingerprint({ inputs }: Part) {
  const files = await glob([...inputs, 'scripts/release/**'], { cwd: ROOT });
  const hash = createHash('sha256');
  for (const file of files.sort()) hash.update(`\0${file}\0`).update(readFileSync(inRoot(file)));
  return hash.digest('hex');
}

/** Builds beside the old folder and then swaps, so that a running server never sees half of it. */
async function replace(target: string, part: Part) {
  const staging = inRoot('dist', `.${part.name}`);
  const next = join(staging, 'next');
  await remove(staging);
  await mkdir(next, { recursive: true });
  try {
    await part.write(next);
    if (existsSync(target)) renameSync(target, join(staging, 'previous'));
    renameSync(next, target);
  } finally {
    await remove(staging);
  }
}

async function buildPart(part: Part) {
  const target = inRoot('dist', part.name);
  const stamp = join(BUILD_CACHE, `${part.name}.sha256`);
  const current = await fingerprint(part);
  if (existsSync(target) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;
  await remove(stamp);
  await withProgress(part.label, () => replace(target, part));
  await writeFile(stamp, current);
}

/** Brings dist/ up to date, skipping each part whose inputs are unchanged. */
export async function buildRelease(parts = PARTS): Promise<void> {
  for (const part of parts) await takeTurn(part.name, () => buildPart(part));
}

export const buildServer = (): Promise<void> =>
  buildRelease(PARTS.filter(({ name }) => name !== 'web'));
