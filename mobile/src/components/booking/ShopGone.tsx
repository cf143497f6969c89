import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { WrittenClaimSheet } from '@/components/records/WrittenClaimSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SheetButton } from '@/components/ui/SheetButton';
import { useBookingDraft } from '@/hooks/booking/useBookingDraft';
import { useFindShopFor } from '@/hooks/booking/useTryAnotherShop';
import { useRepair } from '@/hooks/repairs/useRepairs';
import { linkOf } from '@/lib/booking/bookingDraft';

function ClaimInWriting({ recordId, text }: { recordId: string; text?: string }) {
  const { t } = useTranslation();
  const record = useRepair(recordId).data;
  if (!record) return null;
  return (
    <SheetButton
      look="secondary"
      label={t('writtenClaim.instead')}
      renderSheet={(close) => (
        <WrittenClaimSheet
          record={record}
          obstacle={record.otherSideGone ? 'closed' : 'unlisted'}
          text={text}
          onClose={close}
        />
      )}
    />
  );
}

export function ShopGone() {
  const { t } = useTranslation();
  const { draft } = useBookingDraft();
  const findShopFor = useFindShopFor();
  const link = linkOf(draft);
  return (
    <Screen title={t('booking.title')}>
      <EmptyState
        tone="amber"
        icon="storefront-outline"
        title={t('booking.gone.title')}
        text={t('booking.gone.text')}
      >
        <Button
          label={t('booking.gone.action')}
          icon="arrow-forward"

          onPress={() => findShopFor(draft)}
        />
        {link?.reason === 'warranty' && (
          <ClaimInWriting recordId={link.repairId} text={draft.issue} />
        )}
      </EmptyState>
    </Screen>
  );
}
