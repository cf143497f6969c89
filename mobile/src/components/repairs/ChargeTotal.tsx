import type { Repair } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailRow } from '@/components/ui/DetailRow';
import { IconLine } from '@/components/ui/IconLine';
import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/lib/money';

interface Props {
  repair: Repair;
  label: string;
  totalMinor: number;
}

/** A total beside the estimate that was approved, saying so when it is more. */
export function ChargeTotal({ repair: { approvedMinor, currency }, label, totalMinor }: Props) {
  const { t } = useTranslation();
  const excess = totalMinor - (approvedMinor ?? totalMinor);
  return (
    <View className="gap-1.5">
      <View accessible className="flex-row flex-wrap items-baseline justify-between gap-x-4">
        <Text variant="rowTitle">{label}</Text>
        <Text variant="lead" weight="extrabold">
          {formatMoney(totalMinor, currency)}
        </Text>
      </View>
      {approvedMinor !== null && (
        <DetailRow label={t('work.approved')} value={formatMoney(approvedMinor, currency)} />
      )}
      {excess > 0 && (
        <IconLine
          icon="alert-circle-outline"
          color="amber-text"
          text={t('work.excess', { amount: formatMoney(excess, currency) })}
        />
      )}
    </View>
  );
}
