import { useTranslation } from 'react-i18next';
import { AmountRow } from '@/components/repairs/AmountRow';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { Menu } from '@/components/ui/Menu';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { formatMoney } from '@/lib/money';
import { ComparedRow } from './ComparedRow';
import type { ReportProps } from './reportProps';

const WITHIN_TAKEN = ['refundedMinor', 'onOpenMinor'] as const;
const OF_BILLS = ['billedMinor', 'taxMinor', 'dueMinor', 'toRefundMinor'] as const;

export function MoneyFigures({ report, money, moneyBefore }: ReportProps) {
  const { t } = useTranslation();
  const amount = (minor = 0) => formatMoney(minor, money.currency);
  return (
    <Section title={t('reports.money.title')}>
      <Card className="gap-2">
        {money.methods.map(({ method, takenMinor }) => (
          <AmountRow
            key={method}
            label={t(`paymentMethods.${method}`)}
            amount={amount(takenMinor)}
          />
        ))}
        <AmountRow
          look="sum"
          label={t('reports.money.takenMinor')}
          amount={amount(money.takenMinor)}
        />
        {WITHIN_TAKEN.filter((name) => money[name] !== 0).map((name) => (
          <AmountRow
            key={name}
            look="quiet"
            label={t(`reports.money.${name}`)}
            amount={amount(money[name])}
          />
        ))}
      </Card>
      {money.leftOnCancelledMinor > 0 && (
        <Notice
          tone="amber"
          icon="cash-outline"
          text={t('reports.money.leftOnCancelled', { amount: amount(money.leftOnCancelledMinor) })}
        />
      )}
      <Menu>
        {OF_BILLS.filter(
          (name) => name === 'billedMinor' || money[name] > 0 || moneyBefore?.[name],
        ).map((name) => (
          <ComparedRow
            key={name}
            label={t(`reports.money.${name}`)}
            value={amount(money[name])}
            was={amount(moneyBefore?.[name])}
          />
        ))}
      </Menu>
      {report.dueOnReady.map(({ currency, dueMinor }) => (
        <IconLine
          key={currency}
          icon="bag-check-outline"
          text={t('reports.money.dueOnReady', { amount: formatMoney(dueMinor, currency) })}
        />
      ))}
    </Section>
  );
}
