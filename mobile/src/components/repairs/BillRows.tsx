import { aboveApproved, paidOf, type Repair } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconLine } from '@/components/ui/IconLine';
import { Pill } from '@/components/ui/Pill';
import { formatMoney } from '@/lib/money';
import { balanceOf, describePayment, describeTax } from '@/lib/repairs/bill';
import { AmountRow } from './AmountRow';

type Totals = Pick<Repair, 'discountMinor' | 'tax' | 'taxMinor' | 'currency'> & {
  totalMinor: number;
};

/** What follows a bill's lines. `ruled` draws a line above the total. */
export function TotalRows({ bill, ruled }: { bill: Totals; ruled?: boolean }) {
  const { t } = useTranslation();
  const { discountMinor, tax, taxMinor, totalMinor } = bill;
  const money = (minor: number) => formatMoney(minor, bill.currency);
  return (
    <>
      {discountMinor > 0 && (
        <AmountRow label={t('billRows.discount')} amount={money(-discountMinor)} />
      )}
      {tax && !tax.included && <AmountRow label={describeTax(tax)} amount={money(taxMinor)} />}
      {ruled && <View className="h-px bg-hairline" />}
      <AmountRow look="sum" label={t('billRows.total')} amount={money(totalMinor)} />
      {tax?.included && (
        <AmountRow look="quiet" label={describeTax(tax)} amount={money(taxMinor)} />
      )}
    </>
  );
}

/** The lines, their total and what has been paid, as far as a repair has any. */
export function BillRows({ repair }: { repair: Repair }) {
  const { t } = useTranslation();
  const { lines, totalMinor, payments } = repair;
  const money = (minor: number) => formatMoney(minor, repair.currency);
  // Under a total, a payment is taken off it.
  const sign = totalMinor === null ? 1 : -1;
  return (
    <>
      {lines.map(({ kind, description, amountMinor, origin }, position) => (
        <AmountRow key={position} label={description} amount={money(amountMinor)}>
          {kind === 'part' && (
            <Pill
              tone="grey"
              icon="hardware-chip-outline"
              label={t(origin ? `partOrigins.${origin}` : 'chargeKinds.part')}
            />
          )}
        </AmountRow>
      ))}
      {totalMinor !== null &&
        (lines.length > 0 ? (
          <TotalRows ruled bill={{ ...repair, totalMinor }} />
        ) : (
          <AmountRow look="sum" label={t('billRows.total')} amount={t('billRows.noCharge')} />
        ))}
      {payments.map((payment) => (
        <AmountRow
          key={payment.id}
          label={describePayment(payment, repair)}
          amount={money(sign * paidOf([payment]))}
        />
      ))}
    </>
  );
}

export function BalanceRow({ repair, when }: { repair: Repair; when: 'open' | 'closed' }) {
  const { t } = useTranslation();
  const balance = balanceOf(repair);
  if (!balance) return null;
  const label = t(`bill.balance.${when}.${balance.state}`);
  return balance.state === 'settled' ? (
    <IconLine icon="checkmark-circle" color="emerald-text" text={label} />
  ) : (
    <AmountRow look="sum" label={label} amount={balance.amount} />
  );
}

export function ExcessWarning(bill: Pick<Repair, 'totalMinor' | 'approvedMinor' | 'currency'>) {
  const { t } = useTranslation();
  const excess = aboveApproved(bill.totalMinor, bill.approvedMinor);
  if (excess === 0) return null;
  const text = t('work.excess', { amount: formatMoney(excess, bill.currency) });
  return <IconLine icon="alert-circle-outline" color="amber-text" text={text} />;
}
