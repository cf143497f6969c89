import { currencyDecimals, toMajorUnits } from '@mendlane/domain';
import { t } from 'i18next';
import { region } from '@/platform/region';

export function formatMoney(minor: number, currency: string): string {
  const decimals = currencyDecimals(currency);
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
