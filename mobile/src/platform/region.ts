import { distanceUnitFor, type DecimalMark } from '@mendlane/domain';
import { getCalendars, getLocales } from 'expo-localization';

const [locale] = getLocales();
const [calendar] = getCalendars();
const decimalMark: DecimalMark = locale.decimalSeparator === ',' ? ',' : '.';

export const region = {
  locale: locale.languageTag,
  country: locale.regionCode,
  timezone: calendar.timeZone ?? 'UTC',
  distanceUnit: distanceUnitFor(locale.regionCode),
  decimalMark,
};
