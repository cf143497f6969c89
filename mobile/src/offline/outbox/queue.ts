import { createStore } from 'zustand/vanilla';
import { repairIdOf, type OutboxItem } from './item';
import type { SavedOutbox } from './savedOutbox';

export type Queue = ReturnType<typeof createQueue>;

/** The unsent items in memory, oldest first, with each change passed on to the disk. */
export function createQueue(saved: SavedOutbox) {
  const store = createStore<{ items: OutboxItem[]; restored: boolean }>(() => ({
    items: [],
    restored: false,
  }));
  const all = () => store.getState().items;
  const without = (id: string) => all().filter((item) => item.id !== id);
  const forget = (id: string) => store.setState({ items: without(id) });

  const find = (id: string) => all().find((item) => item.id === id);
  const firstRead = saved.all();

  async function readAgain() {
    await saved.ready;
    const earlier = await saved.all().catch(() => []);
    store.setState({ items: [...earlier.filter(({ id }) => !find(id)), ...all()] });
  }

  return {
    store,
    all,
    forget,
    find,

    restoring: firstRead.catch(() => []).then((items) => store.setState({ items, restored: true })),

    /** A browser that failed to download SQLite gets an earlier visit's items once it has. */
    recovering: firstRead.catch(readAgain),

    /** Whether an edit has taken this item's place. */
    isReplaced: ({ id, payload }: OutboxItem) =>
      all().some((held) => held.id === id && held.payload !== payload),

    waitingFor: (repairId: string) =>
      all().filter((item) => !item.refusal && repairIdOf(item) === repairId),

    append(item: OutboxItem): Promise<void> {
      store.setState({ items: [...without(item.id), item] });
      return saved.add(item);
    },

    /** If the disk misses this, the item is only tried again after a restart. */
    update(item: OutboxItem): void {
      store.setState({ items: all().map((held) => (held.id === item.id ? item : held)) });
      saved.update(item).catch(() => undefined);
    },

    remove(id: string): Promise<void> {
      forget(id);
      return saved.remove(id);
    },
  };
}
