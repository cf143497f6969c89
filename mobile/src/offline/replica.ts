import { isClosed, type Feed, type Message, type Repair } from '@mendlane/domain';
import { createStore } from 'zustand/vanilla';
import {
  newerMessages,
  newerRepairs,
  withMessages,
  withRepairs,
  type Repairs,
  type Threads,
} from './merge';
import type { FeedPosition, SavedRepairs } from './savedRepairs';

export type Replica = ReturnType<typeof createReplica>;

interface Contents extends FeedPosition {
  repairs: Repairs;
  threads: Threads;
}

type Thread = Pick<Repair, 'id' | 'messageCount'>;

interface Parts {
  saved: SavedRepairs;
  fetchThread: (repairId: string) => Promise<Message[]>;
}

const NOTHING: Contents = {
  repairs: new Map(),
  threads: new Map(),
  since: undefined,
  syncedAt: null,
};

/** Positions have no gaps, so the last one is in its place only if all before it are held. */
export const isWhole = (threads: Threads, { id, messageCount }: Thread): boolean =>
  messageCount === 0 || threads.get(id)?.[messageCount - 1]?.position === messageCount;

/**
 * An account's repairs and threads in memory, where screens read them. Repairs are read from disk
 * once, then the threads that may soon be opened, and any other when it is wanted. Changes show at
 * once and are saved behind.
 */
export function createReplica({ saved, fetchThread }: Parts) {
  const store = createStore(() => ({ ...NOTHING, restored: false }));
  let resets = 0;

  async function restore() {
    const [copies, position] = await Promise.all([saved.all(), saved.position()]);
    store.setState(({ repairs }) => ({
      ...position,
      repairs: withRepairs(repairs, newerRepairs(repairs, copies)),
      restored: true,
    }));
    void recallThreads(copies.filter(({ status, unread }) => !isClosed(status) || unread > 0));
  }

  /** Brings what is saved of these threads into memory. */
  async function recallThreads(wanted: Thread[]): Promise<void> {
    const lacking = wanted.filter((thread) => !isWhole(store.getState().threads, thread));
    if (lacking.length === 0) return;
    const resetsBefore = resets;
    const copies = await saved.threads(lacking.map(({ id }) => id));
    // A reset may be an erasure, which these copies would undo.
    if (resets !== resetsBefore) return;
    store.setState(({ threads }) => ({
      threads: withMessages(threads, newerMessages(threads, copies)),
    }));
  }

  /** Takes copies from any answer, in any order. */
  function accept(copies: { repairs?: Repair[]; messages?: Message[] }): void {
    const held = store.getState();
    const repairs = newerRepairs(held.repairs, copies.repairs ?? []);
    const messages = newerMessages(held.threads, copies.messages ?? []);
    if (repairs.length + messages.length === 0) return;

    store.setState({
      repairs: withRepairs(held.repairs, repairs),
      threads: withMessages(held.threads, messages),
    });
    void saved.save(repairs, messages);
  }

  async function completeThread(thread: Thread) {
    await recallThreads([thread]);
    if (!isWhole(store.getState().threads, thread))
      accept({ messages: await fetchThread(thread.id) });
  }

  /** The position moves last, so a page that is cut short is read again. */
  async function applyPage(page: Feed, signal: AbortSignal): Promise<void> {
    if (page.reset) {
      resets += 1;
      store.setState(NOTHING);
      void saved.clear();
    }
    accept({ repairs: page.items, messages: page.messages });
    for (const repair of page.items) {
      await completeThread(repair);
      if (signal.aborted) return;
    }

    const syncedAt = page.next ? store.getState().syncedAt : new Date();
    const position = { since: page.since, syncedAt };
    store.setState(position);
    void saved.savePosition(position);
  }

  return {
    store,
    restoring: restore(),
    accept,
    completeThread,
    recallThreads,
    applyPage,
  };
}
