import type { SQLiteDatabase } from 'expo-sqlite';
import { DownloadFailure } from '@/platform/DownloadFailure';
import type { Database, Work } from './database';

export type Cache = ReturnType<typeof openCache>;

const MOST_WRITES_OWED = 500;

const empty = (sqlite: SQLiteDatabase) =>
  sqlite.execAsync(
    'delete from feed; delete from repairs; delete from shops; delete from seen_answers',
  );

/** If this fails the rows stay, but `openCache` shows them to no other account. */
export const wipeCache = (database: Database): Promise<void> =>
  database.run(empty).catch(() => undefined);

/**
 * One account's copy of what the server holds. The app can do without it, as it must in a private
 * window or on a full disk, so the first failure closes it. That also keeps a later feed position
 * from being saved after rows that were lost. A borrowed computer has no database for it.
 *
 * While a browser fails to download SQLite, reads find nothing and writes are owed, in order.
 */
export function openCache(database: Pick<Database, 'run' | 'ready'> | null, scope: string) {
  let open = true;
  const owed: Work<unknown>[] = [];

  const close = () => {
    open = false;
  };

  async function startAfresh(sqlite: SQLiteDatabase) {
    await empty(sqlite);
    await sqlite.runAsync('insert into feed (scope) values (?)', [scope]);
  }

  async function catchUp(sqlite: SQLiteDatabase) {
    // What was saved before went unread, so the owed writes do not follow on from it.
    for (const work of [startAfresh, ...owed.splice(0)]) await work(sqlite);
  }

  const attempt = async <Result>(work: Work<Result>, onMissed?: () => void) =>
    await database
      ?.run(async (sqlite) => {
        if (!open) return undefined;
        if (owed.length > 0) await sqlite.withTransactionAsync(() => catchUp(sqlite));
        return work(sqlite);
      })
      .catch((error: unknown) => {
        if (error instanceof DownloadFailure && owed.length < MOST_WRITES_OWED) {
          onMissed?.();
        } else {
          if (open) console.warn('Carrying on without the offline cache.', error);
          close();
        }
        return undefined;
      });

  const write = (work: Work<unknown>): Promise<void> =>
    attempt(
      (sqlite) =>
        sqlite.withTransactionAsync(async () => {
          await work(sqlite);
        }),
      () => owed.push(work),
    );

  const rows = async <Row>(sql: string, ...values: string[]): Promise<Row[]> =>
    (await attempt((sqlite) => sqlite.getAllAsync<Row>(sql, values))) ?? [];

  /** The JSON in the `body` column of each row, in no order. One joined row is quicker to hand over. */
  async function bodies<Body>(sql: string, ...values: string[]): Promise<Body[]> {
    const joined = `select group_concat(body) as list from (${sql})`;
    const [row] = await rows<{ list: string | null }>(joined, ...values);
    return JSON.parse(`[${row?.list ?? ''}]`) as Body[];
  }

  void write(async (sqlite) => {
    if (await sqlite.getFirstAsync('select 1 from feed where scope = ?', [scope])) return;
    await startAfresh(sqlite);
  });
  void database?.ready.then(async () => {
    if (owed.length > 0) await attempt(() => Promise.resolve());
  });

  return { rows, bodies, write, close };
}
