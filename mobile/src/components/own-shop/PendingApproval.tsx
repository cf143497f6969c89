import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';

export function PendingApproval() {
  const { t } = useTranslation();
  return (
    <Notice
      role="status"
      tone="amber"
      icon="hourglass"
      title={t('ownShop.pending')}
      text={t('ownShop.pendingHelp')}
    />
  );
}
