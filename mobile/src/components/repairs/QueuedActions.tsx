import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { SheetButton } from '@/components/ui/SheetButton';
import { useStoredBookingDraft } from '@/hooks/booking/useBookingDraft';
import { useHistory } from '@/hooks/repairs/useRepairs';
import { useOutboxActions, type QueuedBooking } from '@/hooks/useOutbox';
import { draftFromUnsent } from '@/lib/booking/bookingDraft';
import { toastFailure } from '@/lib/toast';

export function QueuedActions({ queued }: { queued: QueuedBooking }) {
  const { id, booking, reason, changeable } = queued;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const outbox = useOutboxActions();
  const records = useHistory().data ?? [];
  const { draft, replace } = useStoredBookingDraft('unsent');

  // The booking stays in the outbox as it is, until the edit is submitted.
  const edit = () => {
    replace(draftFromUnsent(booking, records, draft));
    const step = reason?.fields.preferredSlot ? 'BookIssue' : 'BookDevice';
    navigation.navigate(step, { shopId: booking.shopId, from: 'unsent' });
  };
  const discard = (close: () => void) => {
    close();
    navigation.navigate('CustomerHome', { screen: 'Repairs' }, { pop: true });
    outbox.discard(id).then(
      (removed) => {
        if (!removed) toastFailure(t('queued.tooLate'));
      },
      () => toastFailure(t('failure.unexpected')),
    );
  };

  return (
    <ButtonRow>
      {changeable && (
        <SheetButton
          look="caution"
          leadingIcon="trash-outline"
          label={t('queued.discard')}
          renderSheet={(close) => (
            <ConfirmSheet
              destructive
              title={t('queued.discardQuestion')}
              subtitle={t('queued.discardHelp')}
              keepLabel={t('repair.cancel.keep')}
              confirmLabel={t('queued.discard')}
              onConfirm={() => discard(close)}
              onClose={close}
            />
          )}
        />
      )}
      <Button
        look={reason ? 'primary' : 'secondary'}
        label={t('common.edit')}
        icon="create-outline"
        onPress={edit}
      />
    </ButtonRow>
  );
}
