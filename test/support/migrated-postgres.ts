import { startKeptDatabase } from './kept-database';
import type { TestPostgres } from './postgres';

/** A throwaway database server with the schema and the place table. */
export const startMigratedPostgres = (): Promise<TestPostgres> =>
  startKeptDatabase('databases', 'test/support/migrate-database.ts');
