import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { tab } from './tabs';

export async function openSqlite(): Promise<SQLiteDatabase> {
  await tab.claim();
  return openDatabaseAsync('mendlane.db');
}
