import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import lockfile from 'proper-lockfile';
import { inRoot } from '../paths';

export const BUILD_CACHE = inRoot('node_modules/.cache/mendlane');

/** Waits until no other process in this checkout is doing the work of that name. */
export async function takeTurn(name: string, work: () => Promise<void>): Promise<void> {
  await mkdir(BUILD_CACHE, { recursive: true });
  const release = await lockfile.lock(join(BUILD_CACHE, name), {
    realpath: false,
    // On a busy machine, a build can block its own heartbeat for longer than the default allows.
    stale: 60_000,
    update: 2000,
    retries: { retries: 3600, factor: 1, minTimeout: 500 },
  });
  await work().finally(release);
}
