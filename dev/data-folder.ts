import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import lockfile from 'proper-lockfile';
import { inRoot } from '../scripts/paths';
import { Problem } from '../scripts/terminal';

export const DATA_DIR = resolve(process.env.MENDLANE_DATA_DIR ?? inRoot('.local'));
export const DATABASE_DIR = join(DATA_DIR, 'database');
const HOLDER_FILE = join(DATA_DIR, 'holder.json');

/** The process that has the data folder, and where it can be reached once it is up. */
interface Holder {
  pid: number;
  appUrl?: string;
  databaseUrl?: string;
}

function isAlive(pid: number) {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

export function findHolder(): Holder | undefined {
  if (!existsSync(HOLDER_FILE)) return undefined;
  const holder = JSON.parse(readFileSync(HOLDER_FILE, 'utf8')) as Holder;
  return isAlive(holder.pid) ? holder : undefined;
}

export function announce(addresses: Omit<Holder, 'pid'> = {}): void {
  writeFileSync(HOLDER_FILE, JSON.stringify({ pid: process.pid, ...addresses }));
}

/** Holds the folder until this process exits, since a database opened twice is ruined. */
export async function holdDataFolder(): Promise<void> {
  await mkdir(DATA_DIR, { recursive: true, mode: 0o700 });
  // A live holder may be too deep in a long statement to refresh its lock. A dead one's lapses soon.
  const patience = findHolder() ? { stale: 120_000 } : { stale: 5_000, retries: 3 };
  try {
    await lockfile.lock(DATABASE_DIR, { realpath: false, update: 1_000, ...patience });
  } catch (error) {
    const holder = findHolder();
    if (!holder) throw error;
    const state = holder.appUrl ? `running at ${holder.appUrl}` : 'starting';
    throw new Problem(
      `Mendlane is already ${state} (process ${holder.pid}).\n` +
        'Stop that one first, or give this one its own PORT and MENDLANE_DATA_DIR.',
    );
  }
  announce();
  process.once('exit', () => rmSync(HOLDER_FILE, { force: true }));
}

/** Kept between runs, so that sessions and codes outlive a restart. */
export function ensureAuthSecret(): string {
  const file = join(DATA_DIR, 'auth-secret');
  if (!existsSync(file)) writeFileSync(file, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFileSync(file, 'utf8');
}
