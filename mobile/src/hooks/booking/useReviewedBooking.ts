import { bookingSchema, serviceField, type Booking, type Shop } from '@mendlane/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDevices } from '@/hooks/records/useDevices';
import { linkOf } from '@/lib/booking/bookingDraft';
import { deviceFormSchema } from '@/lib/records/deviceForm';
import { tolerant } from '@/lib/tolerant';
import type { ScreenProps } from '@/navigation/routes';
import { useBookingDraft } from './useBookingDraft';
import { useDraftPrice } from './useDraftPrice';

const reviewSchema = bookingSchema.extend({
  device: deviceFormSchema,
  service: tolerant(serviceField).optional(),
});

/** The draft as a booking. Unless it has just been sent, one that is not whole goes back to step 1. */
export function useReviewedBooking(shop: Shop, sent = false): Booking | undefined {
  const navigation = useNavigation<ScreenProps<'BookReview'>['navigation']>();
  const { draft, params } = useBookingDraft();
  const saved = useDevices().data?.find(({ id }) => id === draft.device?.id);
  const { service, price } = useDraftPrice(shop);
  const booking = reviewSchema.safeParse({
    ...draft,
    device: saved ?? draft.device,
    service,
    shownPrice: service && (price ? { fromMinor: price.fromMinor, currency: shop.currency } : null),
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
