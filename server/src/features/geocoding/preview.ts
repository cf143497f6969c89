import type { GeocodeQuery, Geocoding } from '@mendlane/domain';
import countryToCurrency from 'country-to-currency';
import type { Db } from '../../db/database';
import { geocode } from '../places/geocode';
import { surroundingsOf } from '../places/surroundings';
import { checkedCurrency } from '../shops/fields';
import { timezonesOf } from './queries';

const CURRENCIES_IN_USE = [...new Set(Object.values(countryToCurrency))].sort();

export async function previewAddress(db: Db, query: GeocodeQuery): Promise<Geocoding> {
  const { addressText, country, lat, lng } = query;
  const currency = checkedCurrency(country, undefined);
  const result = await geocode(db, addressText, country);
  const found = 'position' in result ? result.position : null;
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
