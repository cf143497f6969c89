import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/ui/Menu';
import { useTeam } from '@/hooks/team/useTeam';

export function TeamMenuRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const team = useTeam().data;
  const people = team ? t('ownShop.people', { count: team.members.length }) : t('ownShop.teamHelp');
  const invites = team?.invites.length;
  return (
    <MenuRow
      icon="people-outline"
      tone="violet"
      title={t('ownShop.team')}
      subtitle={invites ? t('ownShop.invited', { people, invites }) : people}
      onPress={() => navigation.navigate('Team')}
    />
  );
}
