import type { Device } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyClaim } from '@/components/layout/EmptyClaim';
import { ListPane } from '@/components/layout/ListPane';
import { ListRow } from '@/components/layout/ListRow';
import { LoadState } from '@/components/layout/LoadState';
import { Screen } from '@/components/layout/Screen';
import { DeviceCard } from '@/components/records/DeviceCard';
import { DeviceSheet } from '@/components/records/DeviceSheet';
import { StatusPill } from '@/components/repairs/StatusPill';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconLine } from '@/components/ui/IconLine';
import { Pill } from '@/components/ui/Pill';
import { useDeviceRepairs } from '@/hooks/records/useDeviceRepairs';
import { useDevices } from '@/hooks/records/useDevices';
import type { ScreenProps } from '@/navigation/routes';

export function DevicesScreen({ navigation }: ScreenProps<'Devices'>) {
  const { t } = useTranslation();
  const devices = useDevices();
  const { source: repairs, repairsOf, doublesOf } = useDeviceRepairs();
  const [adding, setAdding] = useState(false);

  const renderDevice = (device: Device) => {
    const { open, records } = repairsOf(device.id);
    return (
      <ListRow key={device.id} opens={device.id}>
        <DeviceCard
          device={device}
          onPress={() => navigation.navigate('Device', { deviceId: device.id })}
        >
          {repairs.data && (
            <View className="flex-row flex-wrap items-center justify-between gap-2">
              <IconLine
                icon="document-text-outline"
                text={t('devices.records', { count: records.length })}
              />
              {doublesOf(device).length > 0 && (
                <Pill tone="amber" icon="copy-outline" label={t('devices.merge.title')} />
              )}
              {open[0] && <StatusPill status={open[0].status} />}
            </View>
          )}
        </DeviceCard>
      </ListRow>
    );
  };

  return (
    <ListPane of="devices">
      <Screen
        title={t('devices.title')}
        footer={<Button label={t('devices.add')} icon="add" onPress={() => setAdding(true)} />}
      >
        {devices.data ? devices.data.map(renderDevice) : <LoadState source={devices} />}
        {devices.data?.length === 0 && (
          <EmptyClaim source={devices}>
            <EmptyState
              icon="hardware-chip-outline"
              title={t('devices.empty')}
              text={t('devices.emptyHelp')}
            />
          </EmptyClaim>
        )}
        {adding && <DeviceSheet onClose={() => setAdding(false)} />}
      </Screen>
    </ListPane>
  );
}
