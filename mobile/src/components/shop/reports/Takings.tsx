import { currencyDecimals, type PeriodStep } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountRow } from '@/components/repairs/AmountRow';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { formatDate } from '@/lib/dates';
import { formatMoney, formatPrice } from '@/lib/money';
import { namePeriod } from '@/lib/shop/periods';
import { withNeutral } from '@/lib/tolerant';
import { BarChart, type Bar } from './BarChart';
import type { ReportProps } from './reportProps';

const FOOT_STYLES = withNeutral<PeriodStep, Parameters<typeof formatDate>[1]>('dayMonth', {
  day: 'weekday',
  week: 'dayMonth',
  month: 'shortMonth',
  year: 'year',
});

export function Takings({ report: { step }, money: { currency, takings }, today }: ReportProps) {
  const { t } = useTranslation();
  const [listed, setListed] = useState(false);
  const unit = 10 ** currencyDecimals(currency);
  const bars = takings.map(({ takenMinor, ...days }): Bar & { label: string; amount: string } => {
    const [label, amount] = [namePeriod(days, today), formatMoney(takenMinor, currency)];
    return {
      label,
      amount,
      value: days.from > today && takenMinor === 0 ? null : takenMinor,
      top: formatPrice(Math.round(takenMinor / unit) * unit, currency),
      foot: formatDate(days.from, FOOT_STYLES[step]),
      spoken: t('reports.figure', { label, value: amount }),
    };
  });
  if (bars.length === 1 || bars.every(({ value }) => !value)) return null;

  const highest = Math.max(1, ...takings.map(({ takenMinor }) => takenMinor));
  const best = bars.find(({ value }) => value === highest);
  return (
    <Section title={t(`reports.chart.${step}`)}>
      <Card className="gap-2">
        {listed ? (
          bars
            .filter(({ value }) => value !== null)
            .map(({ label, amount }) => <AmountRow key={label} label={label} amount={amount} />)
        ) : (
          <BarChart bars={bars} />
        )}
        <View className="-mb-2.5 flex-row flex-wrap items-center justify-between gap-x-3">
          {best && (
            <Text variant="caption" className="shrink">
              {t('reports.best', { period: best.label, amount: best.top })}
            </Text>
          )}
          <TextLink
            label={t(listed ? 'reports.showChart' : 'reports.showList')}
            onPress={() => setListed(!listed)}
          />
        </View>
      </Card>
    </Section>
  );
}
