import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { useEndedSession } from '@/hooks/account/useAccount';
import { translateProblem } from '@/lib/problems';

export function EndedSessionNotice() {
  const { t } = useTranslation();
  const ended = useEndedSession();
  if (!ended) return null;
  return (
    <View className="px-6 pb-5">
      <Notice
        role="alert"
        tone="amber"
        icon="log-out-outline"
        title={t('signIn.ended')}
        text={translateProblem(ended.why)}
      />
    </View>
  );
}
