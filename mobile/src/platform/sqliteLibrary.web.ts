import { hasAppShell } from './appShell';
import { DownloadFailure } from './DownloadFailure';
import { laterFiles } from './laterFiles';
import { withTimeout } from './withTimeout';

const PATIENCE_MS = 10_000;

async function fetchIntoCache(url: string) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`Status ${response.status}.`);
  await response.arrayBuffer();
}

/** The library has one try at its worker's files, so they are in the browser's cache before it asks. */
export async function loadSqlite() {
  const files = hasAppShell() ? [] : laterFiles('sqlite-files');
  try {
    const downloads = Promise.all([import('expo-sqlite'), ...files.map(fetchIntoCache)]);
    const [library] = await withTimeout(PATIENCE_MS, downloads);
    return library.openDatabaseAsync;
  } catch (cause) {
    throw new DownloadFailure('SQLite did not download.', { cause });
  }
}
