import { countryField, distanceUnitFor, type DecimalMark } from '@mendlane/domain';
import { getCalendars, getLocales } from 'expo-localization';

const [locale] = getLocales();
const [calendar] = getCalendars();
const decimalMark: DecimalMark = locale.decimalSeparator === ',' ? ',' : '.';

export const region = {
  locale: locale.languageTag,
  /** A region need not be a country: Latin America is 419. */
  country: countryField.safeParse(locale.regionCode).data,
  timezone: calendar.timeZone ?? 'UTC',
  distanceUnit: distanceUnitFor(locale.regionCode),
  decimalMark,
};
