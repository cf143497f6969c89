import { currencyDecimals, toMajorUnits } from '@mendlane/domain';
import type { facts } from '@mendlane/domain/locales/en/facts';
import type { TFunction } from 'i18next';

/** With the currency's code, so that a reader in any country reads it the same way. */
export function moneyIn(t: TFunction, currency: string): (minor: number) => string {
  const digits = currencyDecimals(currency);
  const amounts = new Intl.NumberFormat(t('language'), {
    style: 'currency',
    currency,
    currencyDisplay: 'code',
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });
  return (minor) => amounts.format(toMajorUnits(minor, currency));
}

/** Takes a date like 2027-12-25. As a `day`, it has its weekday too. */
export const formatDate = (t: TFunction, date: string, form: 'date' | 'day' = 'date'): string =>
  t(form, { date: new Date(date), formatParams: { date: { timeZone: 'UTC' } } });

export type Facts = { [Key in keyof typeof facts]?: string | null };

/** Labels each value, and leaves out those with none. */
export const knownFacts = (t: TFunction, ...groups: Facts[]): { label: string; value: string }[] =>
  groups
    .flatMap((values) => Object.entries(values))
    .flatMap(([key, value]) => (value ? { label: t(`facts.${key as keyof Facts}`), value } : []));
