import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { useEarlierBooking } from '@/hooks/booking/useEarlierBooking';
import { useNow } from '@/hooks/useNow';
import { useQueueBooking, type QueuedBooking } from '@/hooks/useOutbox';
import { RepairCard } from './RepairCard';

/** The repair that this device was booked for elsewhere while its booking waited here. */
export function AlreadyBooked({ queued: { booking, shop } }: { queued: QueuedBooking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const first = useEarlierBooking().duplicateOf(booking);
  const book = useQueueBooking();
  return (
    <>
      {first && !('booking' in first) && (
        <RepairCard
          repair={first}
          now={now}
          onPress={() => navigation.dispatch(StackActions.push('Repair', { repairId: first.id }))}
        />
      )}
      <FailureNotice error={book.error} />
      <Button
        look="secondary"
        label={t('booking.duplicate.confirm')}
        busy={book.isPending}
        onPress={() => book.mutate({ booking: { ...booking, unlessBooked: false }, shop })}
      />
    </>
  );
}
