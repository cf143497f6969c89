import { Directory, Paths } from 'expo-file-system';
import initSqlJs from 'sql.js/dist/sql-wasm.js';
import { device } from '../device';

const engine = initSqlJs();

/** Real SQLite, in memory, behind the part of expo-sqlite's async API that the app uses. */
export async function createDatabase(file?: Uint8Array) {
  const sqlite = new (await engine).Database(file);
  // Or each write would make a journal in a pretended file system.
  sqlite.exec('pragma journal_mode = memory');

  async function getAllAsync(sql: string, values: unknown[] = []) {
    const statement = sqlite.prepare(sql, values);
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    statement.free();
    return rows;
  }

  return {
    getAllAsync,
    getFirstAsync: async (sql: string, values?: unknown[]) =>
      (await getAllAsync(sql, values))[0] ?? null,
    runAsync: async (sql: string, values: unknown[]) => void sqlite.run(sql, values),
    execAsync: async (sql: string) => void sqlite.exec(sql),
    async withTransactionAsync(task: () => Promise<void>) {
      try {
        sqlite.exec('begin');
        await task();
        sqlite.exec('commit');
      } catch (error) {
        sqlite.exec('rollback');
        throw error;
      }
    },
  };
}

export async function openDatabaseAsync(name: string) {
  new Directory(Paths.document, 'SQLite').create({ idempotent: true });
  if (!device.databases.has(name)) device.databases.set(name, createDatabase());
  return device.databases.get(name);
}
