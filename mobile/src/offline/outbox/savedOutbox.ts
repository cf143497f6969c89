import { DownloadFailure } from '@/platform/DownloadFailure';
import type { Database } from '../database';
import { photosOf, type OutboxItem } from './item';

export type SavedOutbox = ReturnType<typeof savedOutbox>;

const ITEMS = `
  select json_object('id', id, 'kind', kind, 'payload', json(payload), 'attempts', attempts,
                     'createdAt', created_at, 'refusal', json(refusal)) as body
  from outbox_items`;

const ADD = `
  replace into outbox_items (id, user_id, kind, payload, attempts, created_at)
  values (?, ?, ?, ?, ?, ?)`;

async function readItems(database: Database, sql: string, ...values: string[]) {
  const rows = await database.run((sqlite) => sqlite.getAllAsync<{ body: string }>(sql, values));
  return rows.map(({ body }) => JSON.parse(body) as OutboxItem);
}

/** The photos that any account on this device has yet to send. Null while nobody can tell. */
export const queuedPhotos = (database: Database): Promise<string[] | null> =>
  readItems(database, ITEMS).then(
    (items) => items.flatMap(photosOf),
    (error: unknown) => (error instanceof DownloadFailure ? null : []),
  );

/** One account's unsent items. They exist nowhere else, so unlike the cache's, failures show. */
export function savedOutbox(database: Database, userId: string) {
  const write = async (sql: string, ...values: (string | number | null)[]): Promise<void> => {
    await database.run((sqlite) => sqlite.runAsync(sql, values));
  };

  return {
    ready: database.ready,

    all: () => readItems(database, `${ITEMS} where user_id = ? order by position`, userId),

    add: ({ id, kind, payload, attempts, createdAt }: OutboxItem) =>
      write(ADD, id, userId, kind, JSON.stringify(payload), attempts, createdAt),

    update: ({ id, attempts, refusal }: OutboxItem) =>
      write(
        'update outbox_items set attempts = ?, refusal = ? where id = ?',
        attempts,
        refusal && JSON.stringify(refusal),
        id,
      ),

    remove: (id: string) => write('delete from outbox_items where id = ?', id),

    clear: () => write('delete from outbox_items where user_id = ?', userId),
  };
}
