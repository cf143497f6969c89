import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useBookingDraft } from '@/hooks/booking/useBookingDraft';
import { useFindShopFor } from '@/hooks/booking/useTryAnotherShop';

export function ShopGone() {
  const { t } = useTranslation();
  const { draft } = useBookingDraft();
  const findShopFor = useFindShopFor();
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
      </EmptyState>
    </Screen>
  );
}
