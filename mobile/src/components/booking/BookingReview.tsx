import { deviceName, type Booking, type Shop } from '@mendlane/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Photos } from '@/components/repairs/photos/Photos';
import { ReachPhoneRow } from '@/components/repairs/ReachPhoneRow';
import { DraftReachPhoneSheet } from '@/components/repairs/ReachPhoneSheet';
import { Menu } from '@/components/ui/Menu';
import { Notice } from '@/components/ui/Notice';
import { useBookingDraft } from '@/hooks/booking/useBookingDraft';
import { useDraftPrice } from '@/hooks/booking/useDraftPrice';
import { usePreparingPhotos } from '@/hooks/repairs/usePhotoPicker';
import { describeShopPrice } from '@/lib/discovery/need';
import { formatSlot } from '@/lib/shopTime';
import type { ScreenProps } from '@/navigation/routes';
import { KIND_ICONS } from '@/theme/icons';
import { BookingStep } from './BookingStep';
import { LinkNotice } from './LinkNotice';
import { ReviewRow } from './ReviewRow';

interface Props {
  shop: Shop;
  booking: Booking;
  busy?: boolean;
  error?: Error | null;
  onSubmit: () => void;
  children?: ReactNode;
}

export function BookingReview({ shop, booking, busy = false, error, onSubmit, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'BookReview'>['navigation']>();
  const { params, update } = useBookingDraft();
  const preparingPhotos = usePreparingPhotos();
  const { service, price } = useDraftPrice(shop);
  const editIssue = () => navigation.popTo('BookIssue', params);

  return (
    <BookingStep
      name="review"
      error={error}
      action={{
        label: t('booking.review.submit'),
        icon: 'checkmark',
        busy: busy || preparingPhotos,
        onPress: onSubmit,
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
        {service && (
          <ReviewRow
            icon="pricetag-outline"
            label={t(`services.${service}`)}
            value={price ? describeShopPrice(price, shop) : t('prices.ask')}
            detail={t(price ? 'need.notBinding' : 'need.unpriced')}
          />
        )}
        <ReviewRow
          icon="calendar-outline"
          label={t('booking.issue.slot')}
          value={formatSlot(booking.preferredSlot ?? null, shop.timezone)}
          onEdit={editIssue}
        />
      </Menu>
      <ReachPhoneRow
        phone={booking.reachPhone}
        renderSheet={(onClose) => (
          <DraftReachPhoneSheet
            saved={booking.reachPhone}
            country={shop.country}
            onChange={(reachPhone) => update({ reachPhone })}
            onClose={onClose}
          />
        )}
      />
      <Notice icon="information-circle-outline" text={t('booking.review.next')} />
      {children}
    </BookingStep>
  );
}
