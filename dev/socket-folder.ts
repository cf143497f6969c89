import { rmSync } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import { join } from 'node:path';

const folders: string[] = [];
process.once('exit', () => {
  for (const folder of folders) rmSync(folder, { recursive: true, force: true, maxRetries: 3 });
});

/**
 * A new folder that only its owner can enter, which is all that guards a database with no password.
 * It is under /tmp, not the checkout or TMPDIR, because a socket's path is at most 103 bytes.
 */
export async function createSocketFolder(): Promise<string> {
  const folder = await mkdtemp('/tmp/mendlane-');
  folders.push(folder);
  return folder;
}

export const socketFile = (folder: string): string => join(folder, '.s.PGSQL.5432');

export const socketUrl = (folder: string, database = 'postgres'): string =>
  `postgres://postgres@${encodeURIComponent(folder)}/${database}`;
