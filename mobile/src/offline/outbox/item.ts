import type { Booking, ErrorBody, NewMessage, Shop } from '@mendlane/domain';

export interface BookingPayload {
  booking: Booking;
  shop: Pick<Shop, 'name' | 'addressText' | 'timezone'>;
  /** It took the place of an earlier version, which the server may hold. */
  edited?: boolean;
}

export type Outgoing =
  | { kind: 'booking'; payload: BookingPayload }
  | { kind: 'message'; payload: { repairId: string; message: NewMessage } };

export type OutboxItem = Outgoing & {
  /** That of its booking or message, by which the server knows a repeat. */
  id: string;
  attempts: number;
  createdAt: number;
  refusal: ErrorBody['error'] | null;
};

export const idOf = ({ kind, payload }: Outgoing): string =>
  kind === 'booking' ? payload.booking.id : payload.message.id;

export const repairIdOf = ({ kind, payload }: Outgoing): string =>
  kind === 'booking' ? payload.booking.id : payload.repairId;

export function photosOf({ kind, payload }: Outgoing): string[] {
  if (kind === 'booking') return payload.booking.photoPaths ?? [];
  return payload.message.photoPath ? [payload.message.photoPath] : [];
}

/** After a try with no clear answer, the server may already hold the item. */
export const canTakeBack = ({ attempts, refusal }: OutboxItem): boolean =>
  attempts === 0 || refusal !== null;
