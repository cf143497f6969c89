import { baseLanguage, MINUTE_MS, toMinutes, wallClock } from '@mendlane/domain';
import i18next from 'i18next';
import { region } from '@/platform/region';
import './i18n';

const TIME = { hour: 'numeric', minute: '2-digit' } as const;
const DAY_MONTH = { day: 'numeric', month: 'short' } as const;

const STYLES = {
  hour: { hour: 'numeric' },
  time: TIME,
  day: { day: 'numeric' },
  weekday: { weekday: 'short' },
  dayMonth: DAY_MONTH,
  weekdayDate: { weekday: 'short', ...DAY_MONTH },
  longDate: { weekday: 'long', day: 'numeric', month: 'long' },
  date: { ...DAY_MONTH, year: 'numeric' },
  dateTime: { ...DAY_MONTH, year: 'numeric', ...TIME },
  appointment: { weekday: 'short', ...DAY_MONTH, ...TIME },
  month: { month: 'long', year: 'numeric' },
  monthName: { month: 'long' },
  shortMonth: { month: 'short' },
  year: { year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type Style = keyof typeof STYLES;

// Making a formatter costs milliseconds on a phone; using one does not.
const formatters = new Map<string, Intl.DateTimeFormat>();

const usesTwelveHours =
  new Intl.DateTimeFormat(region.locale, TIME).resolvedOptions().hour12 === true;

/** The words are the language's, and the clock is the region's. */
function makeFormatter(style: Style, language: string): Intl.DateTimeFormat {
  // Always in UTC, since the device's rules for any other zone may be old or missing.
  const options = { ...STYLES[style], timeZone: 'UTC' };
  if (language === baseLanguage(region.locale))
    return new Intl.DateTimeFormat(region.locale, options);
  const locale = region.country ? `${language}-${region.country}` : language;
  return new Intl.DateTimeFormat(locale, {
    ...options,
    hourCycle: usesTwelveHours ? 'h12' : 'h23',
  });
}

function formatterFor(style: Style): Intl.DateTimeFormat {
  const key = `${i18next.language} ${style}`;
  const formatter = formatters.get(key) ?? makeFormatter(style, baseLanguage(i18next.language));
  formatters.set(key, formatter);
  return formatter;
}

export const formatInstant = (
  instant: Date | string,
  style: Style,
  zone = region.timezone,
): string => formatterFor(style).format(wallClock(new Date(instant), zone));

/** For a YYYY-MM-DD date, which belongs to no zone. */
export const formatDate = (date: string, style: Style): string => formatInstant(date, style, 'UTC');

/** For an HH:mm time: "9 AM", "9:30 AM" or "09:00". */
export function formatClock(time: string): string {
  const minutes = time === '23:59' ? 0 : toMinutes(time);
  const style = usesTwelveHours && minutes % 60 === 0 ? 'hour' : 'time';
  return formatInstant(new Date(minutes * MINUTE_MS), style, 'UTC');
}

/** A written time for a sentence, whose words may agree with its hour: "a la 1:00", "a las 2:00". */
export const timeInSentence = (time: string) => ({ time, count: Number(/\d+/.exec(time)) });
