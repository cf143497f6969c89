import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { useReceivedInvites } from '@/hooks/useInvites';
import { useSessionValue } from '@/hooks/useSessionValue';
import { useLeftShop } from '@/hooks/useTeam';
import { JoinOffer } from './JoinOffer';
import { LeftShop } from './LeftShop';

interface Props {
  /** The invite that a link named, which is offered first. */
  inviteId?: string;
  children: ReactNode;
}

/** Stands in for a setup screen while there is news of a team: a place lost, or one offered. */
export function BeforeSetup({ inviteId, children }: Props) {
  const { t } = useTranslation();
  const [left, setLeft] = useLeftShop();
  const invites = useReceivedInvites();
  const [passed, setPassed] = useSessionValue<string[]>('passedInvites');
  if (left) return <LeftShop onContinue={() => invites.refresh().then(() => setLeft(false))} />;
  if (!invites.asked) return <LoadingScreen title={t('common.appName')} source={invites} />;

  const offered = invites.data?.filter(({ id }) => !passed?.includes(id)) ?? [];
  const invite =
    offered.find(({ id }) => id === inviteId) ?? offered.find(({ obstacle }) => !obstacle);
  if (!invite) return children;
  return (
    <JoinOffer
      key={invite.id}
      invite={invite}
      onPass={() => setPassed([...(passed ?? []), invite.id])}
    />
  );
}
