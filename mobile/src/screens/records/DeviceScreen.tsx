import type { Device } from '@mendlane/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyClaim } from '@/components/layout/EmptyClaim';
import { LoadState } from '@/components/layout/LoadState';
import { Screen } from '@/components/layout/Screen';
import { AddedRepairs } from '@/components/records/AddedRepairs';
import { DeviceActions } from '@/components/records/DeviceActions';
import { DeviceCard } from '@/components/records/DeviceCard';
import { DeviceGate } from '@/components/records/DeviceGate';
import { MergeOffer } from '@/components/records/MergeOffer';
import { RecordCard } from '@/components/records/RecordCard';
import { FindShopButton } from '@/components/repairs/FindShopButton';
import { RepairCard } from '@/components/repairs/RepairCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useAddedRepairs } from '@/hooks/records/useAddedRepairs';
import { useDeviceRepairs } from '@/hooks/records/useDeviceRepairs';
import { useOpenRepair } from '@/hooks/repairs/useOpenRepair';
import { useNow } from '@/hooks/useNow';
import { groupByClosingMonth } from '@/lib/repairs/repairGroups';
import type { ScreenProps } from '@/navigation/routes';

function SavedDevice({ device }: { device: Device }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const show = useOpenRepair();
  const { source, repairsOf, doublesOf } = useDeviceRepairs();
  const { open, records } = repairsOf(device.id);
  const serviced = records.some(({ status }) => status === 'collected');
  const hasAdded = useAddedRepairs().data?.some(({ deviceId }) => deviceId === device.id);
  const share = (
    <>
      <Text variant="meta" className="text-center">
        {t('sharing.actionHelp')}
      </Text>
      <Button
        label={t('sharing.action')}
        icon="share-outline"
        onPress={() => navigation.navigate('ShareHistory', { deviceId: device.id })}
      />
    </>
  );
  return (
    <Screen title={t('devices.one')} footer={(serviced || hasAdded) && share}>
      <DeviceCard device={device}>
        <DeviceActions device={device} />
      </DeviceCard>
      <MergeOffer device={device} doubles={doublesOf(device)} />
      {!source.data && <LoadState source={source} cards={2} />}
      {source.data && !hasAdded && open.length + records.length === 0 && (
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
      <AddedRepairs device={device} />
    </Screen>
  );
}

export function DeviceScreen({ route }: ScreenProps<'Device'>) {
  const { t } = useTranslation();
  return (
    <DeviceGate title={t('devices.one')} deviceId={route.params.deviceId} screen={SavedDevice} />
  );
}
