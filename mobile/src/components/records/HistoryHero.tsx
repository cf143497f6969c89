import type { Repair } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { Hero } from '@/components/ui/Hero';
import { formatMoney } from '@/lib/money';
import { totalsOf } from '@/lib/records/recordTotals';
import { region } from '@/platform/region';

export function HistoryHero({ records, now }: { records: Repair[]; now: Date }) {
  const { t } = useTranslation();
  const { spend, inWarranty } = totalsOf(records, now);
  const sums = spend.map(({ minor, currency }) => formatMoney(minor, currency));
  const count = records.length;
  return (
    <Hero
      figures={[
        {
          value: count.toLocaleString(region.locale),
          label: t('history.summary.repairs', { count }),
        },
        {
          value: sums.join('\n') || t('history.summary.nothing'),
          label: t('history.summary.spent'),
        },
        { value: inWarranty.toLocaleString(region.locale), label: t('history.summary.inWarranty') },
      ]}
    />
  );
}
