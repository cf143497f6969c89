import type { Repair } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusPill } from '@/components/repairs/StatusPill';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { IconTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { formatInstant } from '@/lib/dates';
import { deviceName } from '@/lib/deviceName';
import { KIND_ICONS } from '@/theme/icons';

export function RecordSummary({ record }: { record: Repair }) {
  const { t } = useTranslation();
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <IconTile icon={KIND_ICONS[record.device.kind]} />
        <View className="flex-1">
          <Text variant="heading" headingLevel={2}>
            {deviceName(record.device)}
          </Text>
          <Text selectable variant="meta">
            {record.reference}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <StatusPill status={record.status} />
        <Pill tone="grey" icon="lock-closed" label={t('record.readOnly')} />
      </View>
      <DetailRow label={t('record.shop')} value={record.shop.name} />
      <DetailRow label={t('record.owner')} value={record.customer.name} />
      <DetailRow
        label={t(`status.${record.status}`)}
        value={formatInstant(record.updatedAt, 'date')}
      />
    </Card>
  );
}
