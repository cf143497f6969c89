import { isSameDevice, type Booking, type Repair } from '@mendlane/domain';
import { useRepairs } from '@/hooks/repairs/useRepairs';
import { useQueuedBookings, type QueuedBooking } from '@/hooks/useOutbox';

export type EarlierBooking = Repair | QueuedBooking;

export const isRefused = (earlier: EarlierBooking): boolean =>
  'booking' in earlier && earlier.state === 'refused';

const requestOf = (earlier: EarlierBooking) => ('booking' in earlier ? earlier.booking : earlier);

/** Looks among the open repairs and the bookings that are still on this device. */
export function useEarlierBooking() {
  const all: EarlierBooking[] = [...(useRepairs().data ?? []), ...useQueuedBookings()];
  return {
    /** Another booking of the same device: one that stands, if there is one. */
    duplicateOf: ({ id, device }: Booking) => {
      const same = all.filter(
        (each) => each.id !== id && isSameDevice(requestOf(each).device, device),
      );
      return same.find((each) => !isRefused(each)) ?? same[0];
    },
    /** Whether an edit can keep that booking's id. One that another shop may hold cannot. */
    canReplace: (id: string, shopId: string) =>
      all.some((each) => each.id === id && (isRefused(each) || requestOf(each).shopId === shopId)),
  };
}
