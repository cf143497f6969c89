import { openDatabaseAsync } from 'expo-sqlite';

export const loadSqlite = () => Promise.resolve(openDatabaseAsync);
