import { compareAsc } from 'date-fns/compareAsc';
import { LIMITS } from '../limits';
import { addDaysToDate, dateInZone, instantInZone } from '../time/zones';
import { spanMinutes, weekdayOf, type Schedule, type Span } from './hours';

export interface OpenRange {
  opens: Date;
  closes: Date;
}

/** The spans that open on a date. An overnight span belongs to the day on which it opens. */
export const spansOn = ({ hours, closures }: Schedule, date: string): Span[] =>
  closures.some(({ from, to }) => from <= date && date <= to) ? [] : hours[weekdayOf(date)];

/** Every span that touches the window, whole and in order. */
export function openRanges(schedule: Schedule, from: Date, until: Date): OpenRange[] {
  const { timezone } = schedule;
  const lastDate = dateInZone(until, timezone);
  const ranges: OpenRange[] = [];
  let date = addDaysToDate(dateInZone(from, timezone), -1);
  for (; date <= lastDate; date = addDaysToDate(date, 1)) {
    for (const [open, close] of spansOn(schedule, date).map(spanMinutes)) {
      const opens = instantInZone(date, open, timezone);
      const closes = instantInZone(date, close, timezone);
      if (opens < closes && closes > from && opens <= until) ranges.push({ opens, closes });
    }
  }
  return ranges.sort((a, b) => compareAsc(a.opens, b.opens));
}

/** The last moment of the last bookable day, by the shop's calendar. */
export function bookingHorizon({ timezone }: Pick<Schedule, 'timezone'>, now: Date): Date {
  const dayAfter = addDaysToDate(dateInZone(now, timezone), LIMITS.bookingDays + 1);
  return new Date(instantInZone(dayAfter, 0, timezone).getTime() - 1);
}

export interface OpenState {
  open: boolean;
  /** When it next closes or opens; null if that is beyond the booking horizon. */
  changesAt: Date | null;
}

export function openState(schedule: Schedule, now: Date): OpenState {
  const horizon = bookingHorizon(schedule, now);
  const [first, ...later] = openRanges(schedule, now, horizon);
  if (!first || first.opens > now) return { open: false, changesAt: first?.opens ?? null };

  const closes = later.reduce(
    (end, range) => (range.opens <= end && range.closes > end ? range.closes : end),
    first.closes,
  );
  return { open: true, changesAt: closes > horizon ? null : closes };
}
