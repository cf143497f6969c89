import type { GeocodeQuery, Geocoding } from '@mendlane/domain';
import countryToCurrency from 'country-to-currency';
import type { Db } from '../../../db/database';
import { checkedCurrency } from './currency';
import { geocode } from './geocode';
import { surroundingsOf } from './surroundings';
import { timezonesOf } from './timezones';

const CURRENCIES_IN_USE = [...new Set(Object.values(countryToCurrency))].sort();

async function locate(db: Db, { addressText, country, lat, lng }: GeocodeQuery) {
  const result = await geocode(db, addressText, country);
  const found = 'position' in result ? { ...result.position, precision: result.precision } : null;
  const position = lat !== undefined && lng !== undefined ? { lat, lng } : found;
  return {
    found,
    choices: 'choices' in result ? result.choices : [],
    timezone: position && (await surroundingsOf(db, position, country)).timezone,
  };
}

export async function previewAddress(db: Db, query: GeocodeQuery): Promise<Geocoding> {
  const currency = checkedCurrency(query.country, undefined);
  const [place, timezones] = await Promise.all([locate(db, query), timezonesOf(db, query.country)]);
  return { ...place, timezones, currency, currencies: CURRENCIES_IN_USE };
}
