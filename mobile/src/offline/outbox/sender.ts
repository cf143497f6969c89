import type { Booking, Message, NewMessage, Repair } from '@mendlane/domain';
import { isRefusal } from '@/api/ApiError';
import { photosOf, type Outgoing } from './item';

export interface SenderParts {
  book: (booking: Booking, signal: AbortSignal) => Promise<Repair>;
  send: (repairId: string, message: NewMessage, signal: AbortSignal) => Promise<Message>;
  photos: {
    upload: (path: string, signal: AbortSignal) => Promise<unknown>;
    discard: (paths: string[]) => Promise<unknown>;
  };
}

/** Makes one try at an item, photos first, and gives the server's copy of it. */
export function createSender({ book, send, photos }: SenderParts) {
  const uploaded = new Set<string>();

  async function deliver(outgoing: Outgoing, signal: AbortSignal) {
    for (const path of photosOf(outgoing)) {
      if (!uploaded.has(path)) await photos.upload(path, signal);
      uploaded.add(path);
    }
    // By now the token may be another account's.
    if (signal.aborted) throw new Error('The outbox is closed.');

    const { kind, payload } = outgoing;
    try {
      return kind === 'booking'
        ? { repairs: [await book(payload.booking, signal)] }
        : { messages: [await send(payload.repairId, payload.message, signal)] };
    } catch (error) {
      if (isRefusal(error, 'photo_missing'))
        photosOf(outgoing).forEach((path) => uploaded.delete(path));
      throw error;
    }
  }

  // The server clears photos that nothing has claimed, so after a long wait they go up again.
  return (outgoing: Outgoing, signal: AbortSignal) =>
    deliver(outgoing, signal).catch((error: unknown) => {
      if (!isRefusal(error, 'photo_missing')) throw error;
      return deliver(outgoing, signal);
    });
}
