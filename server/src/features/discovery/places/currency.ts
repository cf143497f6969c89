import { problem } from '@mendlane/domain';
import { invalidField } from '../../../http/refusal';
import { currencyOf, isCurrency } from './countries';

/** The chosen currency, or else the country's. Refuses either code if it is unknown. */
export function checkedCurrency(country: string, chosen: string | undefined): string {
  const usual = currencyOf(country);
  if (!usual) throw invalidField('country', problem('country_unknown', { country }));
  if (chosen && !isCurrency(chosen)) {
    throw invalidField('currency', problem('currency_unknown', { currency: chosen, usual }));
  }
  return chosen ?? usual;
}
