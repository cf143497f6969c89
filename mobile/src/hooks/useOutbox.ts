import { useAccountData } from '@context/SessionContext';
import { isSameDevice, type NewMessage } from '@mendlane/domain';
import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { ApiError } from '@/api/ApiError';
import { canTakeBack, type BookingPayload, type OutboxItem } from '@/offline/outbox/item';

type Queued = {
  id: string;
  /** Whether it can be discarded: it was refused, or has never left the device. */
  changeable: boolean;
} & ({ state: 'pending'; reason: null } | { state: 'refused'; reason: ApiError });

export type QueuedBooking = Queued & BookingPayload;
export type QueuedMessage = Queued & { message: NewMessage };

const describe = (item: OutboxItem): Queued => ({
  id: item.id,
  changeable: canTakeBack(item),
  ...(item.refusal
    ? { state: 'refused', reason: new ApiError({ kind: 'refused', ...item.refusal }) }
    : { state: 'pending', reason: null }),
});

/** After a lost reply, the feed can bring the server's copy of an item that is still queued. */
export function useUnsentItems(): OutboxItem[] {
  const { outbox, replica } = useAccountData();
  const items = useStore(outbox.store, (state) => state.items);
  return useStore(
    replica.store,
    useShallow(({ repairs, threads }) =>
      items.filter(({ id, kind, payload }) =>
        kind === 'booking'
          ? !repairs.has(id)
          : !threads.get(payload.repairId)?.some((message) => message.id === id),
      ),
    ),
  );
}

/** Succeeds once the booking is safely stored. Its id becomes the repair's. */
export function useQueueBooking() {
  const { outbox } = useAccountData();

  /** Both are wanted, so the earlier must not be refused should the later arrive first. */
  async function allowBeside({ id, device }: BookingPayload['booking']) {
    for (const { kind, payload, refusal } of outbox.store.getState().items) {
      if (kind !== 'booking' || refusal || payload.booking.id === id) continue;
      const booking = { ...payload.booking, unlessBooked: false };
      if (isSameDevice(booking.device, device))
        await outbox.add({ kind, payload: { ...payload, booking } });
    }
  }

  return useMutation({
    async mutationFn({ booking, shop: { name, addressText, timezone }, edited }: BookingPayload) {
      if (!booking.unlessBooked) await allowBeside(booking);
      const shop = { name, addressText, timezone };
      await outbox.add({ kind: 'booking', payload: { booking, shop, edited } });
    },
  });
}

/** Bookings that are not yet repairs, oldest first. */
export function useQueuedBookings(): QueuedBooking[] {
  const items = useUnsentItems();
  return useMemo(
    () =>
      items.flatMap((item) =>
        item.kind === 'booking' ? { ...describe(item), ...item.payload } : [],
      ),
    [items],
  );
}

export const useQueuedBooking = (id: string): QueuedBooking | undefined =>
  useQueuedBookings().find((queued) => queued.id === id.toLowerCase());

export const useQueuedMessages = (repairId: string): QueuedMessage[] =>
  useUnsentItems().flatMap((item) =>
    item.kind === 'message' && item.payload.repairId === repairId
      ? { ...describe(item), message: item.payload.message }
      : [],
  );

/** `takeBack` keeps an item's photos, for editing. Each gives the item, or nothing if it has left. */
export const useOutboxActions = () => useAccountData().outbox;
