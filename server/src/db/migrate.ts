import { Migrator, sql, type Migration } from 'kysely';
import type { Db } from './database';
import { MIGRATIONS } from './migrations';

const toMigration = (statements: string): Migration => ({
  async up(db) {
    await sql.raw(statements).execute(db);
  },
});

export async function migrate(db: Db): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, statements]) => [name, toMigration(statements)]),
  );
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw new Error('The database could not be prepared', { cause: error });
}
