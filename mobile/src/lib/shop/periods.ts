import {
  addDaysToDate,
  addMonthsToDate,
  periodAround,
  periodSchema,
  type Period,
} from '@mendlane/domain';
import { t } from 'i18next';
import * as z from 'zod';
import { formatDate } from '@/lib/dates';
import { isEqual } from '@/lib/objects';

export const USUAL_PERIODS = ['thisMonth', 'lastMonth', 'thisYear'] as const;
export const OTHER_PERIODS = [
  'today',
  'yesterday',
  'thisWeek',
  'lastWeek',
  'twelveMonths',
  'lastYear',
] as const;

/** One that is chosen by name moves on with the calendar. */
export const periodChoiceSchema = z.enum([...USUAL_PERIODS, ...OTHER_PERIODS]).or(periodSchema);
export type PeriodChoice = z.infer<typeof periodChoiceSchema>;

const NAMED: Record<Exclude<PeriodChoice, Period>, (today: string) => Period> = {
  today: (today) => periodAround(today, 'day'),
  yesterday: (today) => periodAround(addDaysToDate(today, -1), 'day'),
  thisWeek: (today) => periodAround(today, 'week'),
  lastWeek: (today) => periodAround(addDaysToDate(today, -7), 'week'),
  thisMonth: (today) => periodAround(today, 'month'),
  lastMonth: (today) => periodAround(addMonthsToDate(today, -1), 'month'),
  thisYear: (today) => periodAround(today, 'year'),
  lastYear: (today) => periodAround(addMonthsToDate(today, -12), 'year'),
  twelveMonths: (today) => ({
    from: periodAround(addMonthsToDate(today, -11), 'month').from,
    to: periodAround(today, 'month').to,
  }),
};

export const periodOf = (choice: PeriodChoice, today: string): Period =>
  typeof choice === 'string' ? NAMED[choice](today) : choice;

export const periodKind = ({ from, to }: Period) =>
  (['day', 'month', 'year'] as const).find((step) =>
    isEqual(periodAround(from, step), { from, to }),
  ) ?? 'range';

/** "Dec 14", "December", "2026" or "Dec 1 – Dec 8". With the year, where that could be in doubt. */
export function namePeriod(period: Period, today: string): string {
  const { from, to } = period;
  const recent = NAMED.twelveMonths(today);
  const isRecent = recent.from <= from && from <= recent.to;
  const isInOneYear = to <= periodAround(from, 'year').to;
  const day = (date: string) => formatDate(date, isRecent && isInOneYear ? 'dayMonth' : 'date');
  const kind = periodKind(period);
  if (kind === 'year') return formatDate(from, 'year');
  if (kind === 'month') return formatDate(from, isRecent ? 'monthName' : 'month');
  return kind === 'day' ? day(from) : t('reports.range', { from: day(from), to: day(to) });
}

export const nameChoice = (choice: PeriodChoice, today: string): string =>
  typeof choice === 'string' && choice !== 'lastMonth'
    ? t(`reports.periods.${choice}`)
    : namePeriod(periodOf(choice, today), today);
