import { intlZoneName } from '@mendlane/domain';
import countryToCurrency from 'country-to-currency';

// A property in Node 20, and a method in later versions.
type ZonedLocale = Intl.Locale & {
  timeZones?: string[];
  getTimeZones?: () => string[] | undefined;
};

function zonesOf(country: string) {
  const locale: ZonedLocale = new Intl.Locale('en', { region: country });
  return (locale.getTimeZones?.() ?? locale.timeZones ?? []).map(
    (zone) => [zone, country] as const,
  );
}

let known: Map<string, string | undefined> | undefined;

/** Places a shop by its time zone, which a record keeps for good, while its country can be edited. */
export function countryOfZone(zone: string): string | undefined {
  known ??= new Map(Object.keys(countryToCurrency).flatMap(zonesOf));
  if (!known.has(zone)) known.set(zone, known.get(intlZoneName(zone)));
  return known.get(zone);
}
