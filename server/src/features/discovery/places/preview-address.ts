import type { GeocodeQuery, Geocoding } from '@mendlane/domain';
import countryToCurrency from 'country-to-currency';
import type { Db } from '../../../db/database';
import { checkedCurrency } from './currency';
import { geocode } from './geocode';
import { surroundingsOf } from './surroundings';
import { timezonesOf } from './timezones';

const CURRENCIES_IN_USE = [...new Set(Object.values(countryToCurrency))].sort();

export async function previewAddress(db: Db, query: GeocodeQuery): Promise<Geocoding> {
  const { addressText, country, lat, lng } = query;
  const currency = checkedCurrency(country, undefined);
  const result = await geocode(db, addressText, country);
  const found = 'position' in result ? { ...result.position, precision: result.precision } : null;
  const position = lat !== undefined && lng !== undefined ? { lat, lng } : found;
  return {
    found,
    choices: 'choices' in result ? result.choices : [],
    timezone: position && (await surroundingsOf(db, position, country)).timezone,
    timezones: await timezonesOf(db, country),
    currency,
    currencies: CURRENCIES_IN_USE,
  };
}
