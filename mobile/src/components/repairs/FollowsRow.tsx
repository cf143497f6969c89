import type { Repair } from '@mendlane/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { useRepair } from '@/hooks/repairs/useRepairs';
import { isRefusal } from '@/lib/problems';
import { LINK_ICONS } from './FollowsLine';

function LinkRow({ repairId, reason, reference }: NonNullable<Repair['follows']>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const elsewhere = isRefusal(useRepair(repairId).error, 'not_found');
  // Navigating would swap this repair for the earlier one, leaving no way back to it.
  const open = () => navigation.dispatch(StackActions.push('Repair', { repairId }));
  return (
    <Menu>
      <MenuRow
        icon={LINK_ICONS[reason]}
        title={t(`follows.${reason}`, { reference })}
        subtitle={t(elsewhere ? 'follows.elsewhere' : 'follows.open')}
        onPress={elsewhere ? undefined : open}
      />
    </Menu>
  );
}

/** Leads to the earlier record that a repair was booked from, if there is one. */
export function FollowsRow({ repair }: { repair: Repair }) {
  return repair.follows && <LinkRow {...repair.follows} />;
}
