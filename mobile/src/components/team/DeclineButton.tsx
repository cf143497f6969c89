import type { ReceivedInvite } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useDeclineInvite } from '@/hooks/team/useInvites';

interface Props {
  invite: ReceivedInvite;
  onDeclined: () => void;
}

export function DeclineButton({ invite, onDeclined }: Props) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const decline = useDeclineInvite(invite.id, onDeclined);
  const label = t('join.decline.action');
  return (
    <>
      <Button look="caution" label={label} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          destructive
          title={t('join.decline.question')}
          subtitle={t('join.decline.help', { shop: invite.shopName })}
          confirmLabel={label}
          busy={decline.isPending}
          error={decline.error}
          onConfirm={() => decline.mutate()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
