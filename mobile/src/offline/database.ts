import type { SQLiteDatabase } from 'expo-sqlite';
import { reportFailure } from '@/api/reportFailure';
import { DownloadFailure } from '@/platform/DownloadFailure';
import { migrate } from './migrations';

// A browser pays for each page that it reads, whatever the size, and a repair fills a default one.
const SETTINGS = 'pragma page_size = 32768; pragma foreign_keys = on; pragma secure_delete = on';

export type Work<Result> = (sqlite: SQLiteDatabase) => Promise<Result>;

export type Database = ReturnType<typeof createDatabase>;

/**
 * Opens on first use and runs one piece of work at a time, in order, because an expo-sqlite
 * transaction takes in any other statement that runs while it is open.
 */
export function createDatabase(open: () => Promise<SQLiteDatabase>) {
  let opened: Promise<SQLiteDatabase> | undefined;
  let idle: Promise<unknown> = Promise.resolve();
  let onOpening: (() => void) | undefined;
  const opening = new Promise<void>((resolve) => (onOpening = resolve));
  let onReady: (() => void) | undefined;
  const ready = new Promise<void>((resolve) => (onReady = resolve));

  async function prepare() {
    onOpening?.();
    const sqlite = await open().catch((error: unknown) => {
      // What is waiting fails, and the next piece of work tries again.
      if (error instanceof DownloadFailure) opened = undefined;
      throw error;
    });
    await sqlite.execAsync(SETTINGS);
    await migrate(sqlite);
    onReady?.();
    return sqlite;
  }

  function run<Result>(work: Work<Result>): Promise<Result> {
    const sqlite = (opened ??= prepare());
    const result = idle.then(() => sqlite).then(work);
    idle = result.catch((error: unknown) => reportFailure('storage', error));
    return result;
  }

  return {
    run,
    ready,
    /** For work that is no reason to download SQLite: it waits until something else opens it. */
    runLater: <Result>(work: Work<Result>) => opening.then(() => run(work)),
    warmUp: () => run(() => Promise.resolve()).catch(() => undefined),
  };
}
