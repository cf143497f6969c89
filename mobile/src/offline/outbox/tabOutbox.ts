import { photosOf, type OutboxItem } from './item';
import type { SavedOutbox } from './savedOutbox';

const KEY = 'mendlane.outbox';

type ByAccount = Record<string, OutboxItem[]>;

const readAll = (storage: Storage) => JSON.parse(storage.getItem(KEY) ?? '{}') as ByAccount;

export const photosQueuedIn = (storage: Storage): string[] =>
  Object.values(readAll(storage)).flat().flatMap(photosOf);

/** One account's unsent items on a borrowed computer, where they outlast a reload but not the tab. */
export function tabOutbox(storage: Storage, userId: string): SavedOutbox {
  const revise = (revision: (items: OutboxItem[]) => OutboxItem[]) =>
    new Promise<void>((resolve) => {
      const all = readAll(storage);
      storage.setItem(KEY, JSON.stringify({ ...all, [userId]: revision(all[userId] ?? []) }));
      resolve();
    });

  return {
    ready: Promise.resolve(),
    all: () => Promise.resolve(readAll(storage)[userId] ?? []),
    add: (item) => revise((items) => [...items.filter(({ id }) => id !== item.id), item]),
    update: ({ id, attempts, refusal }) =>
      revise((items) =>
        items.map((item) => (item.id === id ? { ...item, attempts, refusal } : item)),
      ),
    remove: (id) => revise((items) => items.filter((item) => item.id !== id)),
    clear: () => revise(() => []),
  };
}
