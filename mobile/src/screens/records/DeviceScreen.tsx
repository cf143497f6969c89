import type { Device } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { EmptyClaim } from '@/components/layout/EmptyClaim';
import { LoadState } from '@/components/layout/LoadState';
import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { Screen } from '@/components/layout/Screen';
import { DeviceActions } from '@/components/records/DeviceActions';
import { DeviceCard } from '@/components/records/DeviceCard';
import { RecordCard } from '@/components/records/RecordCard';
import { ResaleExport } from '@/components/records/ResaleExport';
import { FindShopButton } from '@/components/repairs/FindShopButton';
import { RepairCard } from '@/components/repairs/RepairCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { useDeviceRepairs } from '@/hooks/records/useDeviceRepairs';
import { useDevices } from '@/hooks/records/useDevices';
import { useOpenRepair } from '@/hooks/repairs/useOpenRepair';
import { useNow } from '@/hooks/useNow';
import { groupByClosingMonth } from '@/lib/repairs/repairGroups';
import type { ScreenProps } from '@/navigation/routes';

function SavedDevice({ device }: { device: Device }) {
  const { t } = useTranslation();
  const now = useNow();
  const show = useOpenRepair();
  const { source, repairsOf } = useDeviceRepairs();
  const { open, records } = repairsOf(device.id);
  const serviced = records.some(({ status }) => status === 'collected');
  return (
    <Screen title={t('devices.one')} footer={serviced && <ResaleExport device={device} />}>
      <DeviceCard device={device}>
        <DeviceActions device={device} />
      </DeviceCard>
      {!source.data && <LoadState source={source} cards={2} />}
      {source.data && open.length + records.length === 0 && (
        <EmptyClaim source={source}>
          <EmptyState
            icon="document-text-outline"
            title={t('devices.noHistory')}
            text={t('devices.noHistoryHelp')}
          >
            <FindShopButton />
          </EmptyState>
        </EmptyClaim>
      )}
      {open.length > 0 && (
        <Section title={t('devices.open')}>
          {open.map((repair) => (
            <RepairCard key={repair.id} repair={repair} now={now} onPress={() => show(repair.id)} />
          ))}
        </Section>
      )}
      {groupByClosingMonth(records).map(({ title = '', items }) => (
        <Section key={title} title={title}>
          {items.map((record) => (
            <RecordCard key={record.id} record={record} now={now} onPress={() => show(record.id)} />
          ))}
        </Section>
      ))}
    </Screen>
  );
}

export function DeviceScreen({ route }: ScreenProps<'Device'>) {
  const { t } = useTranslation();
  const devices = useDevices();
  if (!devices.data) return <LoadingScreen title={t('devices.one')} source={devices} />;
  const device = devices.data.find(({ id }) => id === route.params.deviceId);
  if (device) return <SavedDevice device={device} />;
  return (
    <Screen title={t('devices.one')}>
      <EmptyClaim source={devices}>
        <EmptyState
          tone="grey"
          icon="hardware-chip-outline"
          title={t('devices.gone')}
          text={t('devices.goneHelp')}
        />
      </EmptyClaim>
    </Screen>
  );
}
