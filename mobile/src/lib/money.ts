import {
  currencyDecimals,
  editableMoney,
  LIMITS,
  parseMoney,
  toMajorUnits,
} from '@mendlane/domain';
import { t } from 'i18next';
import { region } from '@/platform/region';

function withDecimals(decimals: number, minor: number, currency: string): string {
  return t('units.money', {
    value: toMajorUnits(minor, currency),
    formatParams: {
      value: {
        locale: region.locale,
        currency,
        minimumFractionDigits: decimals,
        maximumFractionDigits: decimals,
      },
    },
  });
}

export const formatMoney = (minor: number, currency: string): string =>
  withDecimals(currencyDecimals(currency), minor, currency);

export const readMoney = (text: string, currency: string) =>
  parseMoney(text, currency, region.decimalMark);

/** As a field holds it. */
export const typedMoney = (minor: number, currency: string): string =>
  editableMoney(minor, currency, region.decimalMark);

export const formatPercent = (percent: number): string =>
  t('units.percent', {
    value: percent / 100,
    formatParams: { value: { locale: region.locale, maximumFractionDigits: LIMITS.taxDecimals } },
  });

/** As on a price tag: "$119", but "$119.50". */
export const formatPrice = (minor: number, currency: string): string =>
  Number.isInteger(toMajorUnits(minor, currency))
    ? withDecimals(0, minor, currency)
    : formatMoney(minor, currency);
