import type { Repair, Role } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { IconLine } from '@/components/ui/IconLine';
import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/lib/money';
import { useTextRoom } from '@/theme/useTextRoom';

/** What was charged, beside what was agreed. */
export function RecordCharges({ record, side }: { record: Repair; side: Role }) {
  const { t } = useTranslation();
  const room = useTextRoom(112);
  const { status, lines, totalMinor, approvedMinor, estimateMinor, estimateDecision } = record;
  if (status !== 'collected' && estimateMinor === null) return null;

  const money = (minor: number) => formatMoney(minor, record.currency);
  const excess = totalMinor === null || approvedMinor === null ? 0 : totalMinor - approvedMinor;
  return (
    <Card className="gap-2.5">
      <Text variant="overline" headingLevel={2}>
        {t('record.charges.title')}
      </Text>
      {lines.map(({ kind, description, amountMinor }, position) => (
        <View key={position} accessible className="flex-row flex-wrap justify-end gap-x-4">
          <View style={room}>
            <Text variant="note">{description}</Text>
            <Text variant="caption">{t(`chargeKinds.${kind}`)}</Text>
          </View>
          <Text variant="label">{money(amountMinor)}</Text>
        </View>
      ))}
      {totalMinor === null ? (
        <Text>{t('record.charges.none')}</Text>
      ) : (
        <View
          accessible
          className="flex-row flex-wrap items-baseline justify-between gap-x-4 border-t border-hairline pt-2.5"
        >
          <Text variant="rowTitle">{t('record.charges.total')}</Text>
          <Text variant="lead" weight="extrabold">
            {money(totalMinor)}
          </Text>
        </View>
      )}
      {approvedMinor !== null && (
        <DetailRow label={t(`record.charges.approved.${side}`)} value={money(approvedMinor)} />
      )}
      {estimateMinor !== null && estimateDecision !== 'approved' && (
        <DetailRow
          label={t(`record.charges.${estimateDecision ?? 'unanswered'}`)}
          value={money(estimateMinor)}
          valueColor="muted"
        />
      )}
      {excess > 0 && (
        <IconLine
          icon="alert-circle-outline"
          color="amber-text"
          text={t('record.charges.over', { amount: money(excess) })}
        />
      )}
    </Card>
  );
}
