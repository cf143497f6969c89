import { formatEmail, TEAM, type Invite } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Sheet } from '@/components/ui/Sheet';
import { useResendInvite, useRevokeInvite } from '@/hooks/team/useTeam';
import { useNow } from '@/hooks/useNow';
import { isRefusal } from '@/lib/problems';
import { ageInSentence } from '@/lib/relativeTime';
import { toastThen } from '@/lib/toast';

export function SentInviteSheet({ invite, onClose }: { invite: Invite; onClose: () => void }) {
  const { t } = useTranslation();
  const email = formatEmail(invite.email);
  const age = ageInSentence(invite.sentAt, useNow());
  const changes = { revoke: useRevokeInvite(), resend: useResendInvite() };
  const error = changes.revoke.error ?? changes.resend.error;
  if (isRefusal(error, 'not_found')) {
    return <Sheet title={email} subtitle={t('invite.answered')} onClose={onClose} />;
  }

  const action = (step: keyof typeof changes) => {
    const onSuccess = toastThen(t(`invite.${step}.done`), onClose);
    return {
      label: t(`invite.${step}.action`),
      busy: changes[step].isPending,
      onPress: () => changes[step].mutate(invite.id, { onSuccess }),
    };
  };
  return (
    <Sheet
      title={email}
      subtitle={t('invite.lastSent', { ...age, days: TEAM.inviteDays })}
      onClose={onClose}
      actions={
        <>
          <FailureNotice error={error} />
          <ButtonRow>
            <Button look="caution" {...action('revoke')} />
            <Button {...action('resend')} />
          </ButtonRow>
        </>
      }
    />
  );
}
