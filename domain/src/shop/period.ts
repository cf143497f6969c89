import * as z from 'zod';
import { dateField } from '../api/fields';
import { LIMITS } from '../limits';
import { problem } from '../problem';
import { addDaysToDate, addMonthsToDate, DAY_MS } from '../time/zones';
import { weekdayOf, WEEKDAYS } from './hours';

export const PERIOD_STEPS = ['day', 'week', 'month', 'year'] as const;
export type PeriodStep = (typeof PERIOD_STEPS)[number];

/** Days of a shop's calendar, with both ends included. */
export interface Period {
  from: string;
  to: string;
}

const dayField = dateField.refine((date) => date.startsWith('2'), problem('period_year'));

export const periodSchema = z
  .object({ from: dayField, to: dayField.describe('The last day, which is included') })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: problem('period_reversed'),
    when: ({ issues }) => issues.length === 0,
  })
  .refine(({ from, to }) => to < addMonthsToDate(from, 12 * LIMITS.reportYears), {
    path: ['to'],
    error: problem('period_too_long', { count: LIMITS.reportYears }),
    when: ({ issues }) => issues.length === 0,
  });

const daysIn = ({ from, to }: Period) => (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
const dayBefore = (date: string) => addDaysToDate(date, -1);

/** The day, week, month or year that a date is in. A week runs from Monday, as opening hours do. */
export function periodAround(date: string, step: PeriodStep): Period {
  if (step === 'day') return { from: date, to: date };
  if (step === 'week') {
    const from = addDaysToDate(date, -WEEKDAYS.indexOf(weekdayOf(date)));
    return { from, to: addDaysToDate(from, 6) };
  }
  const from = step === 'month' ? `${date.slice(0, 7)}-01` : `${date.slice(0, 4)}-01-01`;
  return { from, to: dayBefore(addMonthsToDate(from, step === 'month' ? 1 : 12)) };
}

/** 0 unless the period starts and ends with a month. */
function wholeMonths({ from, to }: Period): number {
  const ordinal = (date: string) => 12 * Number(date.slice(0, 4)) + Number(date.slice(5, 7));
  const isWhole = from.endsWith('-01') && to === periodAround(to, 'month').to;
  return isWhole ? ordinal(to) - ordinal(from) + 1 : 0;
}

/** As many months or days just before. Of a period that is still running, only as much as has run. */
export function periodBefore(period: Period, today: string): Period {
  const months = wholeMonths(period);
  const back = (date: string) =>
    months ? addMonthsToDate(date, -months) : addDaysToDate(date, -daysIn(period));
  const isRunning = period.from <= today && today < period.to;
  return { from: back(period.from), to: isRunning ? back(today) : dayBefore(period.from) };
}

const MOST_DAYS = { day: 14, week: 92, month: 731, year: Infinity };

/** The finest step whose bars still fit a phone. */
export const chartStep = (period: Period): PeriodStep =>
  PERIOD_STEPS.find((step) => daysIn(period) <= MOST_DAYS[step]) ?? 'year';

/** The first and last parts may be short of a whole step. */
export function splitPeriod(period: Period, step: PeriodStep): Period[] {
  const parts: Period[] = [];
  for (let { from } = period; from <= period.to;) {
    const { to } = periodAround(from, step);
    parts.push({ from, to: to < period.to ? to : period.to });
    from = addDaysToDate(to, 1);
  }
  return parts;
}
