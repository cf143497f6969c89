import { bookingSchema, type Booking, type Shop } from '@mendlane/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDevices } from '@/hooks/records/useDevices';
import { linkOf } from '@/lib/booking/bookingDraft';
import { deviceFormSchema } from '@/lib/records/deviceForm';
import type { ScreenProps } from '@/navigation/routes';
import { useBookingDraft } from './useBookingDraft';

const reviewSchema = bookingSchema.extend({ device: deviceFormSchema });

/** The draft as a booking. Unless it has just been sent, one that is not whole goes back to step 1. */
export function useReviewedBooking(shop: Shop, sent = false): Booking | undefined {
  const navigation = useNavigation<ScreenProps<'BookReview'>['navigation']>();
  const { draft, params } = useBookingDraft();
  const saved = useDevices().data?.find(({ id }) => id === draft.device?.id);
  const booking = reviewSchema.safeParse({
    ...draft,
    device: saved ?? draft.device,
    saveDevice: saved ? 'never' : 'if_new',
    unlessBooked: true,
    shopId: shop.id,
    follows: linkOf(draft),
  }).data;

  // A link can lead here before the earlier steps are filled in.
  const incomplete = !booking && !sent;
  useEffect(() => {
    if (incomplete) navigation.popTo('BookDevice', params);
  }, [incomplete, navigation, params]);
  return booking;
}
