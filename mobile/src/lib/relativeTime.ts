import { dateInZone, DAY_MS, HOUR_MS, MINUTE_MS } from '@mendlane/domain';
import { t } from 'i18next';
import { region } from '@/platform/region';
import { formatInstant } from './dates';

const WEEK_DAYS = 7;

/** By days ahead: the days that have sentences of their own. */
export const NAMED_DAYS = ['today', 'tomorrow'] as const;

/** Calendar days from today: 0 today, 1 tomorrow, -1 yesterday. */
export const daysAhead = (instant: Date, now: Date, zone = region.timezone): number =>
  (Date.parse(dateInZone(instant, zone)) - Date.parse(dateInZone(now, zone))) / DAY_MS;

/** "today", "yesterday", "Fri", "18 Dec" or, in another year, the whole date. */
export function formatDay(instant: Date, now: Date, zone = region.timezone): string {
  const days = daysAhead(instant, now, zone);
  if (days === 0) return t('time.today');
  if (days === 1) return t('time.tomorrow');
  if (days === -1) return t('time.yesterday');
  if (Math.abs(days) < WEEK_DAYS) return formatInstant(instant, 'weekday', zone);
  const sameYear = dateInZone(instant, zone).slice(0, 4) === dateInZone(now, zone).slice(0, 4);
  return formatInstant(instant, sameYear ? 'dayMonth' : 'date', zone);
}

/** The same where it stands alone: "Today". */
export function formatDayHeading(instant: Date, now: Date): string {
  const days = daysAhead(instant, now);
  if (days === 0) return t('updates.today');
  return days === -1 ? t('updates.yesterday') : formatDay(instant, now);
}

/** "just now", "5 min ago", "3 h ago", then the day. */
export function formatAge(instant: Date | string, now: Date): string {
  const then = new Date(instant);
  const age = now.getTime() - then.getTime();
  if (age < MINUTE_MS) return t('time.justNow');
  if (age < HOUR_MS) return t('time.minutesAgo', { count: Math.floor(age / MINUTE_MS) });
  if (daysAhead(then, now) === 0) return t('time.hoursAgo', { count: Math.floor(age / HOUR_MS) });
  return formatDay(then, now);
}

/**
 * i18next's `context`. A sentence is written for a date, and a language adds `_relative` or
 * `_weekday` where those need other words: "Vence el 18 dic", but "Vence mañana".
 */
function sentenceForm(days: number): string | undefined {
  if (Math.abs(days) <= 1) return 'relative';
  return Math.abs(days) < WEEK_DAYS ? 'weekday' : undefined;
}

/** For a sentence with `{{day}}`. */
export const dayInSentence = (instant: Date, now: Date, zone = region.timezone) => ({
  day: formatDay(instant, now, zone),
  context: sentenceForm(daysAhead(instant, now, zone)),
});

/** For a sentence with `{{age}}`. */
export const ageInSentence = (instant: Date | string, now: Date) => ({
  age: formatAge(instant, now),
  context: sentenceForm(daysAhead(new Date(instant), now)),
});

/** The time alone today, and with its day otherwise. */
export function formatMoment(instant: string, now: Date): string {
  const then = new Date(instant);
  const time = formatInstant(then, 'time');
  return daysAhead(then, now) === 0
    ? time
    : t('time.dayAndTime', { day: formatDay(then, now), time });
}
