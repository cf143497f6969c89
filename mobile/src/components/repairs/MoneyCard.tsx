import type { Repair } from '@mendlane/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/lib/money';
import { ESTIMATE_LOOKS, estimateState } from '@/lib/repairs/estimates';
import { AmountRow } from './AmountRow';
import { BalanceRow, BillRows, ExcessWarning } from './BillRows';

export function EstimateRow({ repair }: { repair: Repair }) {
  const { t } = useTranslation();
  if (repair.estimateMinor === null) return null;
  const state = estimateState(repair);
  return (
    <AmountRow
      label={t('bill.estimate')}
      amount={formatMoney(repair.estimateMinor, repair.currency)}
    >
      <Pill tone={ESTIMATE_LOOKS[state].tone} label={t(`bill.estimateStates.${state}`)} />
    </AmountRow>
  );
}

interface Props {
  repair: Repair;
  /** What staff can do about it. */
  children?: ReactNode;
}

/** An open repair's estimate, bill and payments. */
export function MoneyCard({ repair, children }: Props) {
  const { t } = useTranslation();
  const { estimateMinor, totalMinor, payments } = repair;
  const isEmpty = totalMinor === null && payments.length === 0;
  if (isEmpty && !children) return null;
  return (
    <Section title={t('bill.money')}>
      <Card className="gap-2">
        <EstimateRow repair={repair} />
        {estimateMinor !== null && totalMinor !== null && <View className="h-px bg-hairline" />}
        {estimateMinor === null && isEmpty && <Text variant="meta">{t('bill.none')}</Text>}
        <BillRows repair={repair} />
        <BalanceRow repair={repair} when="open" />
        <ExcessWarning {...repair} />
        {children}
      </Card>
    </Section>
  );
}
