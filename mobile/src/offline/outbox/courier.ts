import type { Booking, Message, NewMessage, Repair } from '@mendlane/domain';
import { isRefusal } from '@/api/ApiError';
import { photosOf, type Parcel } from './item';

export interface CourierParts {
  book: (booking: Booking, signal: AbortSignal) => Promise<Repair>;
  send: (repairId: string, message: NewMessage, signal: AbortSignal) => Promise<Message>;
  photos: {
    upload: (path: string, signal: AbortSignal) => Promise<unknown>;
    discard: (paths: string[]) => Promise<unknown>;
  };
}

/** Makes one try at a parcel, photos first, and gives the server's copy of it. */
export function createCourier({ book, send, photos }: CourierParts) {
  const uploaded = new Set<string>();

  async function carry(parcel: Parcel, signal: AbortSignal) {
    for (const path of photosOf(parcel)) {
      if (!uploaded.has(path)) await photos.upload(path, signal);
      uploaded.add(path);
    }
    // By now the token may be another account's.
    if (signal.aborted) throw new Error('The outbox is closed.');

    const { kind, payload } = parcel;
    try {
      return kind === 'booking'
        ? { repairs: [await book(payload.booking, signal)] }
        : { messages: [await send(payload.repairId, payload.message, signal)] };
    } catch (error) {
      if (isRefusal(error, 'photo_missing'))
        photosOf(parcel).forEach((path) => uploaded.delete(path));
      throw error;
    }
  }

  // The server clears photos that nothing has claimed, so after a long wait they go up again.
  return (parcel: Parcel, signal: AbortSignal) =>
    carry(parcel, signal).catch((error: unknown) => {
      if (!isRefusal(error, 'photo_missing')) throw error;
      return carry(parcel, signal);
    });
}
