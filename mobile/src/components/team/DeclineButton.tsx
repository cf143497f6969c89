import type { ReceivedInvite } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { useDeclineInvite } from '@/hooks/team/useInvites';

interface Props {
  invite: ReceivedInvite;
  onDeclined: () => void;
}

export function DeclineButton({ invite, onDeclined }: Props) {
  const { t } = useTranslation();
  const decline = useDeclineInvite(invite.id, onDeclined);
  const label = t('join.decline.action');
  return (
    <ConfirmButton
      button={{ label }}
      destructive
      title={t('join.decline.question')}
      subtitle={t('join.decline.help', { shop: invite.shopName })}
      confirmLabel={label}
      busy={decline.isPending}
      error={decline.error}
      onConfirm={() => decline.mutate()}
    />
  );
}
