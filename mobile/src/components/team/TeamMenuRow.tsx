import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/ui/Menu';
import { useTeam } from '@/hooks/team/useTeam';
import { useOpensScreen } from '@/hooks/usePane';

export function TeamMenuRow() {
  const { t } = useTranslation();
  const opens = useOpensScreen();
  const team = useTeam().data;
  const people = team ? t('ownShop.people', { count: team.members.length }) : t('ownShop.teamHelp');
  const invites = team?.invites.length;
  return (
    <MenuRow
      icon="people-outline"
      tone="violet"
      title={t('ownShop.team')}
      subtitle={invites ? t('ownShop.invited', { people, invites }) : people}
      {...opens('Team')}
    />
  );
}
