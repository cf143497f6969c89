import type { Repair, Role } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { BalanceRow, BillRows, ExcessWarning } from '@/components/repairs/BillRows';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/lib/money';

/** What was charged, beside what was agreed. */
export function RecordCharges({ record, side }: { record: Repair; side: Role }) {
  const { t } = useTranslation();
  const { status, totalMinor, approvedMinor, estimateMinor, estimateDecision } = record;
  const { payments, receiptNumber } = record;
  if (status !== 'collected' && estimateMinor === null && payments.length === 0) return null;

  const money = (minor: number) => formatMoney(minor, record.currency);
  const onlyEstimated = totalMinor === null && estimateMinor !== null;
  return (
    <Card className="gap-2.5">
      <Text variant="overline" headingLevel={2}>
        {t(onlyEstimated ? 'record.charges.estimated' : 'record.charges.title')}
      </Text>
      {totalMinor === null && <Text>{t('record.charges.none')}</Text>}
      <BillRows repair={record} />
      {/* A record from before receipts says nothing of whether it was paid. */}
      {receiptNumber !== null && <BalanceRow repair={record} when="closed" />}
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
      <ExcessWarning {...record} />
      {receiptNumber !== null && (
        <Text variant="meta">{t('record.charges.receipt', { number: receiptNumber })}</Text>
      )}
    </Card>
  );
}
