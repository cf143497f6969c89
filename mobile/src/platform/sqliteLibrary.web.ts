import type { SQLiteDatabase } from 'expo-sqlite';

export const openDatabase = async (name: string): Promise<SQLiteDatabase> =>
  (await import('expo-sqlite')).openDatabaseAsync(name);
