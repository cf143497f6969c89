import type { Session } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useEndSessions } from '@/hooks/account/useSessions';
import { sessionName } from '@/lib/account/sessionName';
import { toastThen } from '@/lib/toast';

interface Props {
  target: Session | 'others';
  onClose: () => void;
}

export function EndSessionsSheet({ target, onClose }: Props) {
  const { t } = useTranslation();
  const end = useEndSessions(target);
  const scope = target === 'others' ? 'others' : 'one';
  const onSuccess = toastThen(t(`sessions.${scope}.done`), onClose);
  return (
    <ConfirmSheet
      destructive
      title={
        target === 'others'
          ? t('sessions.others.question')
          : t('sessions.one.question', { name: sessionName(target) })
      }
      subtitle={t(`sessions.${scope}.help`)}
      confirmLabel={t('profile.signOut')}
      request={end}
      onConfirm={() => end.mutate(undefined, { onSuccess })}
      onClose={onClose}
    />
  );
}
