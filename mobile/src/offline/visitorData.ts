import { openCache } from './cache';
import type { Database } from './database';
import { savedShops } from './savedShops';

export type VisitorData = ReturnType<typeof openVisitorData>;

/** What the device holds while nobody is signed in. Its own scope keeps any account's rows out. */
export function openVisitorData(database: Database | null) {
  const cache = openCache(database && { ...database, run: database.runLater }, 'visitor');
  return { shops: savedShops(cache), close: cache.close };
}
