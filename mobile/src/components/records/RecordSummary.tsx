import { deviceName, warrantyDaysLeft, type Repair } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusPill } from '@/components/repairs/StatusPill';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { IconTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/lib/dates';
import { formatClosing } from '@/lib/records/recordFacts';
import { KIND_ICONS } from '@/theme/icons';

interface Props {
  record: Repair;
  now: Date;
}

function WarrantyRow({ record, now }: Props) {
  const { t } = useTranslation();
  const running = warrantyDaysLeft(record, now) !== null;
  const date = record.warrantyUntil && formatDate(record.warrantyUntil, 'date');
  const state = running ? 'until' : 'ended';
  return (
    <DetailRow
      label={t('record.warranty.title')}
      value={date ? t(`record.warranty.${state}`, { date }) : t('record.warranty.none')}
      valueColor={running ? 'emerald-text' : undefined}
    />
  );
}

/** The device, its owner and the shop, as they were when the repair closed. */
export function RecordSummary({ record, now }: Props) {
  const { t } = useTranslation();
  const { device, shop, status, outcome, reference, pickupCodeChecked } = record;
  const { serial } = device;
  const collected = status === 'collected';
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <IconTile icon={KIND_ICONS[device.kind]} tone={collected ? 'blue' : 'grey'} />
        <View className="flex-1">
          <Text variant="heading" headingLevel={2}>
            {deviceName(device)}
          </Text>
          <Text selectable variant="meta">
            {serial ? t('record.referenceAndSerial', { reference, serial }) : reference}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {outcome ? (
          <Pill
            tone={outcome === 'repaired' ? 'emerald' : 'amber'}
            label={t(`outcomes.${outcome}`)}
          />
        ) : (
          <StatusPill status={status} />
        )}
        <Pill tone="grey" icon="lock-closed" label={t('record.readOnly')} />
        {record.addenda.length > 0 && (
          <Pill
            tone="blue"
            icon="attach"
            label={t('record.addenda.count', { count: record.addenda.length })}
          />
        )}
      </View>
      <DetailRow label={t('record.owner')} value={record.customer.name} />
      <DetailRow label={t('record.shop')} value={shop.name} />
      <DetailRow label={t('record.address')} value={shop.addressText} />
      <DetailRow label={t(`status.${status}`)} value={formatClosing(record, 'date')} />
      {collected && (
        <>
          <DetailRow
            label={t('record.handover.title')}
            value={t(pickupCodeChecked ? 'record.handover.checked' : 'record.handover.unchecked')}
          />
          <WarrantyRow record={record} now={now} />
        </>
      )}
    </Card>
  );
}
