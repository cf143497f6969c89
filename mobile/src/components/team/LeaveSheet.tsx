import { useTranslation } from 'react-i18next';
import { useUser } from '@context/SessionContext';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useLeaveShop } from '@/hooks/team/useTeam';
import { useUnsentItems } from '@/hooks/useOutbox';

export function LeaveSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { id } = useUser();
  const leave = useLeaveShop();
  const hasUnsent = useUnsentItems().length > 0;
  return (
    <ConfirmSheet
      destructive
      title={t('team.leave.question')}
      subtitle={t('team.leave.help')}
      confirmLabel={t('team.leave.confirm')}
      request={leave}
      onConfirm={() => leave.mutate(id)}
      onClose={onClose}
    >
      {hasUnsent && <Notice tone="amber" icon="warning-outline" text={t('team.leave.unsent')} />}
    </ConfirmSheet>
  );
}
