import { formatEmail } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { useUser } from '@context/SessionContext';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function InviteGone({ onContinue }: { onContinue: () => void }) {
  const { t } = useTranslation();
  const email = formatEmail(useUser().email);
  return (
    <Screen title={t('join.title')}>
      <EmptyState
        icon="mail-open-outline"
        title={t('join.gone.title')}
        text={t('join.gone.text', { email })}
      >
        <Button look="secondary" label={t('common.continue')} onPress={onContinue} />
      </EmptyState>
    </Screen>
  );
}
