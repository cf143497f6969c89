import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { useReceivedInvites } from '@/hooks/team/useInvites';
import { useLeftShop } from '@/hooks/team/useTeam';
import { useSessionValue } from '@/hooks/useSessionValue';
import { InviteGone } from './InviteGone';
import { JoinOffer } from './JoinOffer';
import { LeftShop } from './LeftShop';

interface Props {
  /** The invite that a link named, which is offered first. */
  inviteId?: string;
  children: ReactNode;
}

/** Stands in for a setup screen while there is news of a team: a place lost, or one offered. */
export function TeamNewsGate({ inviteId, children }: Props) {
  const { t } = useTranslation();
  const [left, setLeft] = useLeftShop();
  const invites = useReceivedInvites();
  const [passed, setPassed] = useSessionValue<string[]>('passedInvites');
  const pass = (id: string) => setPassed([...(passed ?? []), id]);

  async function moveOn() {
    await invites.refresh();
    // A phone still holds the link that they once joined by.
    if (inviteId && !invites.data?.some(({ id }) => id === inviteId)) pass(inviteId);
    setLeft(false);
  }

  if (left) return <LeftShop onContinue={moveOn} />;
  // Setup need not wait for invites that failed to load, unless a link named one.
  if (!invites.asked || (inviteId && !invites.data)) {
    return <LoadingScreen title={t('common.appName')} source={invites} />;
  }
  if (!invites.data) return children;

  const isNews = (id: string) => !passed?.includes(id);
  const offered = invites.data.filter(({ id }) => isNews(id));
  const invite =
    offered.find(({ id }) => id === inviteId) ?? offered.find(({ obstacle }) => !obstacle);
  if (invite) return <JoinOffer key={invite.id} invite={invite} onPass={() => pass(invite.id)} />;
  if (inviteId && isNews(inviteId)) return <InviteGone onContinue={() => pass(inviteId)} />;
  return children;
}
