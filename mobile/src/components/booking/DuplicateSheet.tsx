import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { QueuedCard } from '@/components/repairs/QueuedCard';
import { RepairCard } from '@/components/repairs/RepairCard';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { isRefused, type EarlierBooking } from '@/hooks/booking/useEarlierBooking';
import { useNow } from '@/hooks/useNow';

interface Props {
  first: EarlierBooking;
  onConfirm: () => void;
  onClose: () => void;
}

/** Shows the booking that a device already has, before a second is sent. */
export function DuplicateSheet({ first, onConfirm, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const words = isRefused(first) ? 'booking.duplicateUnsent' : 'booking.duplicate';
  const show = () => {
    onClose();
    navigation.dispatch(StackActions.push('Repair', { repairId: first.id }));
  };
  return (
    <ConfirmSheet
      title={t(`${words}.title`)}
      subtitle={t(`${words}.help`)}
      confirmLabel={t(`${words}.confirm`)}
      onConfirm={() => {
        onClose();
        onConfirm();
      }}
      onClose={onClose}
    >
      {'booking' in first ? (
        <QueuedCard queued={first} onPress={show} />
      ) : (
        <RepairCard repair={first} now={now} onPress={show} />
      )}
    </ConfirmSheet>
  );
}
