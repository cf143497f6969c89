import type { Message, Repair } from '@mendlane/domain';
import { isEqual } from '@/lib/objects';
import { createDispatcher, type Clock } from './dispatcher';
import { canTakeBack, idOf, photosOf, repairIdOf, type OutboxItem, type Outgoing } from './item';
import { createQueue } from './queue';
import type { SavedOutbox } from './savedOutbox';
import { createSender, type SenderParts } from './sender';

export interface SendingParts extends SenderParts {
  clock: Clock;
  hasNetwork: () => Promise<boolean>;
}

interface Parts extends SendingParts {
  saved: SavedOutbox;
  /** Takes the server's copy before the item leaves, so that one of the two always shows. */
  accept: (copies: { repairs?: Repair[]; messages?: Message[] }) => void;
  lifetime: AbortSignal;
}

type Outcome = 'delivered' | { error: unknown };

/** Holds bookings and messages, with their photos, until the server has them. */
export function createOutbox(parts: Parts) {
  const { saved, accept, photos, clock, lifetime } = parts;
  const queue = createQueue(saved);
  const deliver = createSender(parts);
  const watchers = new Map<string, (outcome: Outcome) => void>();

  const dispatcher = createDispatcher({
    ...parts,
    queue,
    onFailure: (items, error) => items.forEach(({ id }) => watchers.get(id)?.({ error })),
    async deliver(item) {
      accept(await deliver(item, lifetime));
      if (queue.isReplaced(item)) return;
      watchers.get(item.id)?.('delivered');
      // A row that stays behind is sent again after a restart, and the server knows a repeat.
      queue
        .remove(item.id)
        .then(() => discardPhotos(photosOf(item)))
        .catch(() => undefined);
    },
  });

  function discardPhotos(paths: readonly string[]) {
    const needed = queue.all().flatMap(photosOf);
    return photos.discard(paths.filter((path) => !needed.includes(path)));
  }

  /**
   * Resolves once the item is safe: on disk or, if the disk won't take it, on the server.
   * When it rejects, the outbox holds nothing, and the caller keeps what was typed.
   * It takes the place of any item with its id, of which the server stores only the first to arrive.
   */
  async function add(outgoing: Outgoing): Promise<void> {
    if (!queue.store.getState().restored) await queue.restoring;
    const id = idOf(outgoing);
    const pending = queue.waitingFor(repairIdOf(outgoing)).find((held) => held.id === id);
    if (isEqual(pending?.payload, outgoing.payload)) return;

    const firstTry = new Promise<Outcome>((resolve) => watchers.set(id, resolve));
    const attempts = pending?.attempts ?? 0;
    const item = { ...outgoing, id, attempts, createdAt: clock.now(), refusal: null };
    const storing = queue.append(item);
    dispatcher.start();
    try {
      await storing;
    } catch {
      dispatcher.skipBackoff();
      const outcome = await firstTry;
      if (outcome === 'delivered') return;
      queue.forget(id);
      throw outcome.error;
    } finally {
      watchers.delete(id);
    }
  }

  /** Removes an item for editing, so its photos stay. Gives nothing if it is too late for that. */
  async function takeBack(id: string): Promise<OutboxItem | undefined> {
    const item = queue.find(id);
    if (!item || !canTakeBack(item)) return undefined;
    // Its words matter more than a row that the disk won't let go of.
    await queue.remove(id).catch(() => undefined);
    return item;
  }

  async function discard(id: string): Promise<OutboxItem | undefined> {
    const item = await takeBack(id);
    if (item) await discardPhotos(photosOf(item));
    return item;
  }

  void Promise.all([queue.restoring, queue.recovering]).then(dispatcher.start);

  return {
    store: queue.store,
    add,
    takeBack,
    discard,
    discardPhotos,
    skipBackoff: dispatcher.skipBackoff,
  };
}
