import { useTranslation } from 'react-i18next';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Notice } from '@/components/ui/Notice';
import { refusalOf } from '@/lib/problems';

/** A wait is counted down on its button and not here, where each tick would be read aloud. */
export function SignInFailure({ error, step }: { error: Error | null; step: 'send' | 'verify' }) {
  const { t } = useTranslation();
  if (!refusalOf(error)?.retryAt) return <FailureNotice error={error} />;
  return (
    <Notice
      role="alert"
      tone="amber"
      icon="hourglass-outline"
      title={t('signIn.paused.title')}
      text={t(`signIn.paused.${step}`)}
    />
  );
}
