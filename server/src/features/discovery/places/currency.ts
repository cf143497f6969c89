import { invalidField } from '../../../http/refusal';
import { currencyOf, isCurrency } from './countries';

/** The chosen currency, or else the country's. Refuses either code if it is unknown. */
export function checkedCurrency(country: string, chosen: string | undefined): string {
  const usual = currencyOf(country);
  if (!usual)
    throw invalidField('country', `“${country}” isn’t a country code. Use one like US or GB.`);
  if (chosen && !isCurrency(chosen)) {
    throw invalidField('currency', `“${chosen}” isn’t a currency code. Use one like ${usual}.`);
  }
  return chosen ?? usual;
}
