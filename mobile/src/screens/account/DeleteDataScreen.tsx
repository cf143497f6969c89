import { formatEmail } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { useSession } from '@context/SessionContext';
import { PrivacyRow, SupportRow } from '@/components/account/AccountRows';
import { ConfirmDeletion } from '@/components/account/ConfirmDeletion';
import { DeletionTerms } from '@/components/account/DeletionTerms';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Menu } from '@/components/ui/Menu';
import { Question } from '@/components/ui/Question';
import { useSignInPurpose } from '@/hooks/account/useSignInPurpose';
import type { ScreenProps } from '@/navigation/routes';

export function DeleteDataScreen({ navigation }: ScreenProps<'DeleteData'>) {
  const { t } = useTranslation();
  const { user } = useSession();
  const [, setPurpose] = useSignInPurpose();
  const signIn = () => {
    setPurpose({ kind: 'deletion' });
    navigation.navigate('Email');
  };
  const leave = () => {
    const [home] = navigation.getState().routeNames;
    if (navigation.canGoBack()) navigation.goBack();
    else if (home) navigation.reset({ routes: [{ name: home }] });
  };

  if (user) return <ConfirmDeletion email={formatEmail(user.email)} onKeep={leave} />;
  return (
    <Screen
      title={t('deletion.title')}
      footer={<Button label={t('deletion.signIn')} icon="arrow-forward" onPress={signIn} />}
    >
      <Question title={t('deletion.heading')} text={t('deletion.signInHelp')} />
      <DeletionTerms title={t('deletion.whatHappens')} />
      <Menu>
        <PrivacyRow />
        <SupportRow />
      </Menu>
    </Screen>
  );
}
