import { useTranslation } from 'react-i18next';
import { Column } from '@/components/layout/Column';
import { Notice } from '@/components/ui/Notice';
import { useEndedSession } from '@/hooks/account/useAccount';
import { translateProblem } from '@/lib/problems';

export function EndedSessionNotice() {
  const { t } = useTranslation();
  const ended = useEndedSession();
  if (!ended) return null;
  return (
    <Column className="pt-3.5">
      <Notice
        role="alert"
        tone="amber"
        icon="log-out-outline"
        title={t('signIn.ended')}
        text={translateProblem(ended.why)}
      />
    </Column>
  );
}
