import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useBookingDraft } from '@/hooks/useBookingDraft';
import { useTryAnotherShop } from '@/hooks/useTryAnotherShop';

export function ShopGone() {
  const { t } = useTranslation();
  const { draft } = useBookingDraft();
  const tryAnotherShop = useTryAnotherShop();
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
          busy={tryAnotherShop.isPending}
          onPress={() => tryAnotherShop.mutate(draft)}
        />
      </EmptyState>
    </Screen>
  );
}
