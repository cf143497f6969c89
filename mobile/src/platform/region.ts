import { countryField, distanceUnitFor, type DecimalMark } from '@mendlane/domain';
import { getCalendars, getLocales } from 'expo-localization';
import { regionalLocale } from '@/lib/regionalLocale';

export { useLocales as useDeviceLocales } from 'expo-localization';

export const deviceLanguages = (): string[] => getLocales().map(({ languageTag }) => languageTag);

const [locale] = getLocales();
const [calendar] = getCalendars();
const regional = regionalLocale(locale.languageTag, locale.regionCode);
const separator =
  regional === locale.languageTag ? locale.decimalSeparator : (1.5).toLocaleString(regional)[1];
const decimalMark: DecimalMark = separator === ',' ? ',' : '.';

export const region = {
  /** For numbers, money and the clock, whatever the app's language. */
  locale: regional,
  /** A region need not be a country: Latin America is 419. */
  country: countryField.safeParse(locale.regionCode).data,
  timezone: calendar.timeZone ?? 'UTC',
  distanceUnit: distanceUnitFor(locale.regionCode),
  decimalMark,
};
