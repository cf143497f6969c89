import type { Booking, Device, Shop } from '@mendlane/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSession } from '@context/SessionContext';
import { BookingGate } from '@/components/booking/BookingGate';
import { BookingReview } from '@/components/booking/BookingReview';
import { DuplicateSheet } from '@/components/booking/DuplicateSheet';
import { SameDeviceSheet } from '@/components/booking/SameDeviceSheet';
import { IconLine } from '@/components/ui/IconLine';
import { useSignInPurpose } from '@/hooks/account/useSignInPurpose';
import { useBookingDraft } from '@/hooks/booking/useBookingDraft';
import { isRefused } from '@/hooks/booking/useEarlierBooking';
import { useReviewedBooking } from '@/hooks/booking/useReviewedBooking';
import { useSubmitBooking } from '@/hooks/booking/useSubmitBooking';
import { useSubmittedPrice } from '@/hooks/booking/useSubmittedDraft';

/** A serial that was typed is kept, where the saved device has none. */
const withSavedDevice = (booking: Booking, saved: Device): Booking => ({
  ...booking,
  device: { ...saved, serial: saved.serial ?? booking.device.serial },
  saveDevice: 'never',
});

function VisitorReview({ shop }: { shop: Shop }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft } = useBookingDraft();
  const [, setPurpose] = useSignInPurpose();
  const [, setSubmittedPrice] = useSubmittedPrice();
  const booking = useReviewedBooking(shop);
  if (!booking) return null;

  const signIn = () => {
    setSubmittedPrice(booking.shownPrice);
    setPurpose({ kind: 'booking', shopId: shop.id, shopName: shop.name, draft });
    navigation.navigate('Email');
  };
  return (
    <BookingReview shop={shop} booking={booking} onSubmit={signIn}>
      <IconLine icon="mail-outline" text={t('booking.review.signInNext')} />
    </BookingReview>
  );
}

function CustomerReview({ shop }: { shop: Shop }) {
  const { booking, error, busy, first, alike, submit, send, dismiss } = useSubmitBooking(shop);
  if (!booking) return null;

  return (
    <BookingReview
      shop={shop}
      booking={booking}
      busy={busy}
      error={error}
      onSubmit={() => submit(booking)}
    >
      {first && (
        <DuplicateSheet
          first={first}
          onConfirm={() =>
            send(
              isRefused(first) ? { ...booking, id: first.id } : { ...booking, unlessBooked: false },
            )
          }
          onClose={dismiss}
        />
      )}
      {alike.length > 0 && (
        <SameDeviceSheet
          typed={booking.device}
          alike={alike}
          onSubmit={(saved) => send(saved ? withSavedDevice(booking, saved) : booking)}
          onClose={dismiss}
        />
      )}
    </BookingReview>
  );
}

export function BookReviewScreen() {
  return <BookingGate step={useSession().user ? CustomerReview : VisitorReview} />;
}
