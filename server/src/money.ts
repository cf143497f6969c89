import { currencyDecimals, toMajorUnits } from '@mendlane/domain';

/** With the currency's code, so that a reader in any country reads it the same way. */
export function moneyIn(currency: string): (minor: number) => string {
  const digits = currencyDecimals(currency);
  const amounts = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay: 'code',
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });
  return (minor) => amounts.format(toMajorUnits(minor, currency));
}
