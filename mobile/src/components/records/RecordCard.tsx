import { isWarrantyEnding, warrantyDaysLeft, type Repair, type Role } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RepairHeadline } from '@/components/repairs/RepairHeadline';
import { RepairRow } from '@/components/repairs/RepairRow';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { Text } from '@/components/ui/Text';
import { useListPane } from '@/hooks/usePane';
import { formatDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { formatClosing, summaryOf } from '@/lib/records/recordFacts';

interface Props {
  record: Repair;
  now: Date;
  onPress: () => void;
  side?: Role;
}

export function RecordCard({ record, now, onPress, side = 'customer' }: Props) {
  const { t } = useTranslation();
  const { status, totalMinor, currency } = record;
  const otherSide = side === 'customer' ? record.shop : record.customer;
  const coveredUntil = warrantyDaysLeft(record, now) === null ? null : record.warrantyUntil;
  const tone = status === 'collected' ? 'blue' : 'grey';
  if (useListPane()) {
    const subtitle = `${formatClosing(record, 'date')} · ${otherSide.name}`;
    return <RepairRow repair={record} subtitle={subtitle} tone={tone} onPress={onPress} />;
  }
  return (
    <Card onPress={onPress} className="gap-2.5">
      <RepairHeadline repair={record} tone={tone} subtitle={otherSide.name} />
      <Text variant="note" numberOfLines={1}>
        <Text variant="label">{formatClosing(record, 'dayMonth')}</Text> · {summaryOf(record, side)}
      </Text>
      {(coveredUntil !== null || totalMinor !== null) && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 border-t border-hairline pt-2.5">
          {coveredUntil ? (
            <IconLine
              icon="shield-checkmark-outline"
              color={isWarrantyEnding(record, now) ? 'amber-text' : 'emerald-text'}
              text={t('record.warranty.runsUntil', { date: formatDate(coveredUntil, 'date') })}
            />
          ) : (
            <IconLine icon="document-text-outline" text={record.reference} />
          )}
          {totalMinor !== null && <Text variant="strong">{formatMoney(totalMinor, currency)}</Text>}
        </View>
      )}
    </Card>
  );
}
