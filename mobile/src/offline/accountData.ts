import type { Message, User } from '@mendlane/domain';
import { openCache } from './cache';
import type { Database } from './database';
import { createOutbox, type SendingParts } from './outbox/outbox';
import type { SavedOutbox } from './outbox/savedOutbox';
import { createReplica } from './replica';
import { savedRepairs } from './savedRepairs';
import { savedShops } from './savedShops';
import { createSync, type FetchFeed } from './sync';

export type AccountData = ReturnType<typeof openAccountData>;

interface Parts {
  database: Database | null;
  savedOutbox: SavedOutbox;
  fetchFeed: FetchFeed;
  fetchThread: (repairId: string, signal: AbortSignal) => Promise<Message[]>;
  sending: SendingParts;
}

/** Whose repairs a person sees. Nothing carries over from one scope to another. */
export const scopeOf = ({ id, role, shopId }: User): string => [id, role, shopId].join('/');

/** All that the device holds for one scope. Once closed, it neither saves nor asks for anything. */
export function openAccountData(
  user: User,
  { database, savedOutbox, fetchFeed, fetchThread, sending }: Parts,
) {
  const lifetime = new AbortController();
  const cache = openCache(database, scopeOf(user));
  const replica = createReplica({
    saved: savedRepairs(cache, user.role),
    fetchThread: (repairId) => fetchThread(repairId, lifetime.signal),
  });
  const sync = createSync(replica, fetchFeed);
  const outbox = createOutbox({
    ...sending,
    saved: savedOutbox,
    accept: replica.accept,
    lifetime: lifetime.signal,
  });
  const hasFeed = user.role === 'customer' || user.shopId !== null;

  return {
    replica,
    outbox,
    shops: savedShops(cache),
    syncStatus: sync.store,
    pause: sync.pause,
    skipBackoff: () => {
      sync.skipBackoff();
      outbox.skipBackoff();
    },
    refresh: async () => {
      outbox.skipBackoff();
      if (hasFeed && !lifetime.signal.aborted) await sync.resume();
    },
    close: () => {
      lifetime.abort();
      sync.pause();
      cache.close();
    },
  };
}
