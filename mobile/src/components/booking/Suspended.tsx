import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useAbout } from '@/hooks/useAbout';
import { writeTo } from '@/lib/contact';

export function Suspended({ reason }: { reason: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const about = useAbout();
  return (
    <Screen title={t('booking.title')}>
      <EmptyState
        tone="rose"
        icon="hand-left-outline"
        title={t('booking.suspended.title')}
        text={t('booking.suspended.text')}
      >
        <Notice
          role="status"
          tone="rose"
          icon="information-circle"
          title={t('booking.suspended.reason')}
          text={reason}
        />
        <Button
          label={t('booking.limitAction')}
          icon="arrow-forward"
          onPress={() => navigation.navigate('CustomerHome', { screen: 'Repairs' }, { pop: true })}
        />
        {about && (
          <Button
            look="secondary"
            leadingIcon="mail-outline"
            label={about.supportEmail}
            onPress={() => writeTo(about.supportEmail, t('booking.suspended.subject'))}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
