import { bookingSchema, deviceName, type Booking, type Shop } from '@mendlane/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingGate } from '@/components/booking/BookingGate';
import { BookingStep } from '@/components/booking/BookingStep';
import { DuplicateSheet } from '@/components/booking/DuplicateSheet';
import { LinkNotice } from '@/components/booking/LinkNotice';
import { ReviewRow } from '@/components/booking/ReviewRow';
import { Photos } from '@/components/repairs/photos/Photos';
import { Menu } from '@/components/ui/Menu';
import { Notice } from '@/components/ui/Notice';
import { useBookingDraft, useStoredDraft } from '@/hooks/booking/useBookingDraft';
import { useFreshBooking } from '@/hooks/booking/useCelebration';
import {
  isRefused,
  useEarlierBooking,
  type EarlierBooking,
} from '@/hooks/booking/useEarlierBooking';
import { useDevices } from '@/hooks/records/useDevices';
import { usePreparingPhotos } from '@/hooks/repairs/usePhotoPicker';
import { useOutboxActions, useQueueBooking } from '@/hooks/useOutbox';
import { linkOf, withoutEditOf } from '@/lib/booking/bookingDraft';
import { deviceFormSchema } from '@/lib/records/deviceForm';
import { formatSlot } from '@/lib/shopTime';
import type { ScreenProps } from '@/navigation/routes';
import { KIND_ICONS } from '@/theme/icons';

const reviewSchema = bookingSchema.extend({ device: deviceFormSchema });

function ReviewStep({ shop }: { shop: Shop }) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'BookReview'>['navigation']>();
  const { draft, finish, params } = useBookingDraft();
  const edits = useStoredDraft('unsent');
  const book = useQueueBooking();
  const preparingPhotos = usePreparingPhotos();
  const outbox = useOutboxActions();
  const [, setFreshBooking] = useFreshBooking();
  const saved = useDevices().data?.find(({ id }) => id === draft.device?.id);
  const { duplicateOf, canReplace } = useEarlierBooking();
  const [first, setFirst] = useState<EarlierBooking>();
  const booking = reviewSchema.safeParse({
    ...draft,
    // An edit keeps its booking's id, so that the two versions can never both exist.
    id: draft.replaces && canReplace(draft.replaces, shop.id) ? draft.replaces : draft.id,
    device: saved ?? draft.device,
    saveDevice: saved ? 'never' : 'if_new',
    unlessBooked: true,
    shopId: shop.id,
    follows: linkOf(draft),
  }).data;

  // A link can lead here before the earlier steps are filled in.
  const incomplete = !booking && book.isIdle;
  useEffect(() => {
    if (incomplete) navigation.popTo('BookDevice', params);
  }, [incomplete, navigation, params]);
  if (!booking) return null;

  const show = (repairId: string) => {
    setFreshBooking(repairId);
    if (draft.replaces && draft.replaces !== repairId) void outbox.discard(draft.replaces);
    navigation.reset({
      routes: [
        { name: 'CustomerHome', params: { screen: 'Repairs' } },
        { name: 'Repair', params: { repairId } },
      ],
    });
    edits.replace(withoutEditOf(repairId, edits.draft));
    finish();
  };
  const send = (sent: Booking) =>
    book.mutate(
      { booking: sent, shop, edited: sent.id !== draft.id },
      { onSuccess: () => show(sent.id) },
    );
  const submit = () => {
    const duplicate = duplicateOf(booking);
    if (duplicate) setFirst(duplicate);
    else send(booking);
  };
  const editIssue = () => navigation.popTo('BookIssue', params);

  return (
    <BookingStep
      name="review"
      error={book.error}
      action={{
        label: t('booking.review.submit'),
        icon: 'checkmark',
        busy: book.isPending || preparingPhotos,
        onPress: submit,
      }}
    >
      <LinkNotice />
      <Menu>
        <ReviewRow
          icon="storefront-outline"
          label={t('booking.review.shop')}
          value={shop.name}
          detail={shop.addressText}
        />
        <ReviewRow
          icon={KIND_ICONS[booking.device.kind]}
          label={t('booking.review.device')}
          value={deviceName(booking.device)}
          detail={booking.device.serial}
          onEdit={() => navigation.popTo('BookDevice', params)}
        />
        <ReviewRow
          icon="chatbox-ellipses-outline"
          label={t('booking.review.issue')}
          value={booking.issue}
          onEdit={editIssue}
        >
          {booking.photoPaths?.length ? <Photos paths={booking.photoPaths} size={48} /> : null}
        </ReviewRow>
        <ReviewRow
          icon="calendar-outline"
          label={t('booking.issue.slot')}
          value={formatSlot(booking.preferredSlot ?? null, shop.timezone)}
          onEdit={editIssue}
        />
      </Menu>
      <Notice icon="information-circle-outline" text={t('booking.review.next')} />
      {first && (
        <DuplicateSheet
          first={first}
          onConfirm={() =>
            send(
              isRefused(first) ? { ...booking, id: first.id } : { ...booking, unlessBooked: false },
            )
          }
          onClose={() => setFirst(undefined)}
        />
      )}
    </BookingStep>
  );
}

export function BookReviewScreen() {
  return <BookingGate step={ReviewStep} />;
}
