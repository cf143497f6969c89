import { useTranslation } from 'react-i18next';
import { Menu } from '@/components/ui/Menu';
import { Section } from '@/components/ui/Section';
import { formatCount } from '@/lib/discovery/rating';
import { namePeriod } from '@/lib/shop/periods';
import { formatTurnaround } from '@/lib/shop/reportWords';
import { ComparedRow } from './ComparedRow';
import type { ReportProps } from './reportProps';

// Each of these two adds up to all the repairs closed.
const SOURCES = ['online', 'walkIns'] as const;
const ENDINGS = ['collected', 'noShows', 'cancelled', 'declined'] as const;

export function RepairFigures({ report, today }: ReportProps) {
  const { t } = useTranslation();
  const { previous } = report;
  const row = (name: (typeof SOURCES | typeof ENDINGS)[number] | 'warrantyReturns') => (
    <ComparedRow
      key={name}
      label={t(`reports.repairs.${name}`)}
      value={formatCount(report[name])}
      was={formatCount(previous[name])}
    />
  );
  return (
    <Section
      title={t('reports.repairs.title')}
      aside={t('reports.against', { period: namePeriod(previous, today) })}
    >
      <Menu>{SOURCES.map(row)}</Menu>
      <Menu>{ENDINGS.map(row)}</Menu>
      <Menu>
        {row('warrantyReturns')}
        <ComparedRow
          label={t('reports.repairs.turnaround')}
          value={formatTurnaround(report.turnaroundMinutes)}
          was={formatTurnaround(previous.turnaroundMinutes)}
        />
      </Menu>
    </Section>
  );
}
