import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { tab } from './tabs';
import { within } from './within';

// In a browser, a worker that fails to load never answers and raises no error.
const PATIENCE_MS = 10_000;

export async function openSqlite(): Promise<SQLiteDatabase> {
  await tab.claim();
  return within(PATIENCE_MS, openDatabaseAsync('mendlane.db'));
}
