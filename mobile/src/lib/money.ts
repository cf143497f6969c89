import { currencyDecimals, toMajorUnits } from '@mendlane/domain';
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

/** As on a price tag: "$119", but "$119.50". */
export const formatPrice = (minor: number, currency: string): string =>
  Number.isInteger(toMajorUnits(minor, currency))
    ? withDecimals(0, minor, currency)
    : formatMoney(minor, currency);
