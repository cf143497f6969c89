import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Hero } from '@/components/ui/Hero';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/discovery/rating';
import { formatMoney } from '@/lib/money';
import { namePeriod, periodKind } from '@/lib/shop/periods';
import { describeChange, formatTurnaround } from '@/lib/shop/reportWords';
import type { ReportProps } from './reportProps';

const DISPLAY_CHARS = 11;

export function ReportHero({ report, money, moneyBefore, today }: ReportProps) {
  const { t } = useTranslation();
  const { currency, takenMinor, dueMinor } = money;
  const { collected: count, turnaroundMinutes, previous } = report;
  const taken = formatMoney(takenMinor, currency);
  const before = moneyBefore?.takenMinor ?? 0;
  return (
    <Hero
      figures={[
        { value: formatCount(count), label: t('reports.collected', { count }) },
        { value: formatTurnaround(turnaroundMinutes), label: t('reports.typical') },
        { value: formatMoney(dueMinor, currency), label: t('reports.stillDue') },
      ]}
    >
      <View accessible className="gap-0.5">
        <Text variant="meta" color="frost">
          {t(`reports.taken.${periodKind(report)}`, { period: namePeriod(report, today) })}
        </Text>
        <Text
          variant={taken.length > DISPLAY_CHARS ? 'heading' : 'display'}
          color="white"
          growth="slight"
        >
          {taken}
        </Text>
        <Text variant="meta" color="frost">
          {describeChange(takenMinor, before, currency, namePeriod(previous, today))}
        </Text>
      </View>
    </Hero>
  );
}
