import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '@context/SessionContext';
import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { Screen } from '@/components/layout/Screen';
import { InviteList } from '@/components/team/InviteList';
import { LeaveSheet } from '@/components/team/LeaveSheet';
import { MemberList } from '@/components/team/MemberList';
import { NewInviteSheet } from '@/components/team/NewInviteSheet';
import { TeamHero } from '@/components/team/TeamHero';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useTeam } from '@/hooks/team/useTeam';
import { useIsCurrent } from '@/hooks/useConnection';
import { useOwnShop } from '@/hooks/useShops';

export function TeamScreen() {
  const { t } = useTranslation();
  const owns = useUser().shopRole === 'owner';
  const shop = useOwnShop();
  const team = useTeam({ watching: true });
  const isCurrent = useIsCurrent(team);
  const [sheet, setSheet] = useState<'invite' | 'leave' | null>(null);
  if (!team.data) return <LoadingScreen title={t('team.title')} source={team} />;

  const { members, invites } = team.data;
  const close = () => setSheet(null);
  return (
    <Screen
      title={t('team.title')}
      footer={
        owns ? (
          <Button
            leadingIcon="person-add-outline"
            label={t('invite.action')}
            onPress={() => setSheet('invite')}
          />
        ) : (
          <Button
            look="caution"
            leadingIcon="exit-outline"
            label={t('team.leave.action')}
            onPress={() => setSheet('leave')}
          />
        )
      }
    >
      <TeamHero
        label={shop.data?.name}
        title={t('team.size', { count: members.length })}
        text={t(owns ? 'team.help.owner' : 'team.help.tech')}
      />
      <MemberList members={members} />
      <InviteList invites={invites} />
      {isCurrent && members.length + invites.length === 1 && (
        <EmptyState
          icon="people-outline"
          title={t('team.alone.title')}
          text={t('team.alone.text')}
        />
      )}
      {sheet === 'invite' && <NewInviteSheet invites={invites} onClose={close} />}
      {sheet === 'leave' && <LeaveSheet onClose={close} />}
    </Screen>
  );
}
