import { addedEntry, deviceName, wordEntry } from '@mendlane/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { Pill } from '@/components/ui/Pill';
import type { AddedToDevice } from '@/lib/records/addedRepairFilters';
import { historyReader } from '@/lib/records/historyReader';

/** Each opens its device, where it can be edited. */
export function AddedRepairRows({ repairs }: { repairs: AddedToDevice[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (repairs.length === 0) return null;
  return (
    <Menu title={t('addedRepair.section')}>
      {repairs.map((repair) => {
        const { title, facts, source } = wordEntry(addedEntry(repair), historyReader(t));
        return (
          <MenuRow
            key={repair.id}
            icon="person-outline"
            tone="amber"
            title={deviceName(repair.device)}
            subtitle={[title, ...facts].join(' · ')}
            onPress={() => navigation.navigate('Device', { deviceId: repair.deviceId })}
          >
            <View className="mt-1.5 flex-row">
              <Pill tone="amber" label={source} />
            </View>
          </MenuRow>
        );
      })}
    </Menu>
  );
}
