import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { BackToShopButton } from './BackToShopButton';

/** What a technician gets for following a link to one of the owner's screens. */
export function OwnerOnly({ title, text }: { title: string; text?: string }) {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <EmptyState icon="lock-closed-outline" title={text ?? t('ownShop.ownerOnly')}>
        <BackToShopButton />
      </EmptyState>
    </Screen>
  );
}
