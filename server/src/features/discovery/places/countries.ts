import countryToCurrency from 'country-to-currency';
import { keyOf } from './fold';

const CURRENCY_BY_COUNTRY = new Map<string, string>(Object.entries(countryToCurrency));
const CURRENCIES = new Set([
  ...CURRENCY_BY_COUNTRY.values(),
  ...Intl.supportedValuesOf('currency'),
]);
const SHORT_NAMES: Record<string, string[]> = {
  US: ['usa', 'unitedstatesofamerica'],
  GB: ['uk', 'greatbritain'],
  AE: ['uae'],
};
const TERRITORIES: Record<string, string[]> = {
  US: ['PR', 'VI', 'GU', 'AS', 'MP'],
  FR: ['GP', 'MQ', 'GF', 'RE', 'YT'],
};
const englishNames = new Intl.DisplayNames('en', { type: 'region' });

/** Undefined for a code that is no country's. */
export const currencyOf = (country: string): string | undefined => CURRENCY_BY_COUNTRY.get(country);

export const isCurrency = (code: string): boolean => CURRENCIES.has(code);

export const countryName = (country: string): string => englishNames.of(country) ?? country;

/** Some territories have a code of their own, yet addresses there name the larger country. */
export const belongsTo = (place: { country: string }, country: string): boolean =>
  place.country === country || (TERRITORIES[country]?.includes(place.country) ?? false);

const BY_ENGLISH_NAME = new Map(
  [...CURRENCY_BY_COUNTRY.keys()].map((country) => [keyOf(countryName(country)), [country]]),
);

export const countriesNamed = (key: string): string[] => BY_ENGLISH_NAME.get(key) ?? [];

const knownKeys = new Map<string, string[]>();

/** The ways that a country is written after a town: its code, in English and in its own language. */
export function countryKeys(country: string): string[] {
  let keys = knownKeys.get(country);
  if (!keys) {
    const { language } = new Intl.Locale('und', { region: country }).maximize();
    const ownName = new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(country);
    const names = [country, countryName(country), ownName ?? country];
    keys = [...names.map(keyOf), ...(SHORT_NAMES[country] ?? [])];
    knownKeys.set(country, keys);
  }
  return keys;
}
