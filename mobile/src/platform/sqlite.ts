import type { SQLiteDatabase } from 'expo-sqlite';
import { loadSqlite } from './sqliteLibrary';
import { tab } from './tabs';
import { withTimeout } from './withTimeout';

// In a browser, a worker that fails to load never answers and raises no error.
const PATIENCE_MS = 10_000;

export async function openSqlite(): Promise<SQLiteDatabase> {
  await tab.claim();
  const openDatabase = await loadSqlite();
  return withTimeout(PATIENCE_MS, openDatabase('mendlane.db'));
}
