import { useTranslation } from 'react-i18next';
import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { InviteGone } from '@/components/team/InviteGone';
import { JoinOffer } from '@/components/team/JoinOffer';
import { useReceivedInvites } from '@/hooks/team/useInvites';
import type { ScreenProps } from '@/navigation/routes';

/** Where an invite's link leads someone whose account is already set up. */
export function InviteScreen({ navigation, route }: ScreenProps<'Invite'>) {
  const { t } = useTranslation();
  const { inviteId } = route.params;
  const invites = useReceivedInvites();

  if (!invites.data) return <LoadingScreen title={t('join.title')} source={invites} />;
  const invite = invites.data.find(({ id }) => id === inviteId);
  const back = () => navigation.goBack();
  return invite ? <JoinOffer invite={invite} onPass={back} /> : <InviteGone onContinue={back} />;
}
