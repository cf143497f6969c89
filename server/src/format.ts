import { currencyDecimals, toMajorUnits, wallClock } from '@mendlane/domain';
import type { facts } from '@mendlane/domain/locales/en/facts';
import type { TFunction } from 'i18next';
import { LRUCache } from 'lru-cache';
import { countryOfZone } from './zone-country';

export function moneyIn(t: TFunction, currency: string): (minor: number) => string {
  const digits = currencyDecimals(currency);
  const formatParams = {
    amount: { currency, minimumFractionDigits: digits, maximumFractionDigits: digits },
  };
  return (minor) => t('money', { amount: toMajorUnits(minor, currency), formatParams });
}

export const percentIn =
  (t: TFunction) =>
  (percent: number): string =>
    percent.toLocaleString(t('language'), {
      style: 'unit',
      unit: 'percent',
      maximumSignificantDigits: 15,
    });

const hasOwnEnglish = new Map<string, boolean>();

/** Intl would give American English to every country that it has no English for. */
function englishOf(country = 'GB'): string {
  const locale = `en-${country}`;
  if (!hasOwnEnglish.has(country)) {
    hasOwnEnglish.set(country, new Intl.DateTimeFormat(locale).resolvedOptions().locale === locale);
  }
  return hasOwnEnglish.get(country) ? locale : 'en-GB';
}

/** English differs by country in its order and its clock, and takes those of the shop's. */
function asWrittenIn(t: TFunction, zone: string) {
  const language: string = t('language');
  return { locale: language === 'en' ? englishOf(countryOfZone(zone)) : language, timeZone: 'UTC' };
}

export const formatTime = (t: TFunction, instant: Date, zone: string): string =>
  t('time', { time: wallClock(instant, zone), formatParams: { time: asWrittenIn(t, zone) } });

// i18next reads a date's format anew each time, which is half the cost of a long history.
const writtenDates = new LRUCache<string, string>({ max: 2000 });

/** Takes a date like 2027-12-25. As a `day`, it has its weekday too. */
export function formatDate(
  t: TFunction,
  date: string,
  zone: string,
  form: 'date' | 'day' = 'date',
): string {
  const style = asWrittenIn(t, zone);
  const key = `${style.locale} ${form} ${date}`;
  const written =
    writtenDates.get(key) ?? t(form, { date: new Date(date), formatParams: { date: style } });
  writtenDates.set(key, written);
  return written;
}

export type Facts = { [Key in keyof typeof facts]?: string | null };

/** Labels each value, and leaves out those with none. */
export const knownFacts = (t: TFunction, ...groups: Facts[]): { label: string; value: string }[] =>
  groups
    .flatMap((values) => Object.entries(values))
    .flatMap(([key, value]) => (value ? { label: t(`facts.${key as keyof Facts}`), value } : []));
