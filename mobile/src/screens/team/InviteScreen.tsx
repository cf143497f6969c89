import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '@context/SessionContext';
import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAcceptedInvite, useReceivedInvites } from '@/hooks/useInvites';
import type { ScreenProps } from '@/navigation/routes';
import { JoinOffer } from './JoinOffer';

/** Where an invite's link leads someone whose account is already set up. */
export function InviteScreen({ navigation, route }: ScreenProps<'Invite'>) {
  const { t } = useTranslation();
  const { inviteId } = route.params;
  const { email } = useUser();
  const invites = useReceivedInvites();
  const accepted = useAcceptedInvite()[0] === inviteId;

  // Joining starts the staff's navigator, which opens on the same link.
  useEffect(() => {
    if (accepted) navigation.goBack();
  }, [accepted, navigation]);

  if (accepted) return null;
  if (!invites.data) return <LoadingScreen title={t('join.title')} source={invites} />;
  const invite = invites.data.find(({ id }) => id === inviteId);
  const back = () => navigation.goBack();
  if (invite) return <JoinOffer invite={invite} onPass={back} />;
  return (
    <Screen title={t('join.title')}>
      <EmptyState
        icon="mail-open-outline"
        title={t('join.gone.title')}
        text={t('join.gone.text', { email })}
      >
        <Button look="secondary" label={t('common.continue')} onPress={back} />
      </EmptyState>
    </Screen>
  );
}
