import { intlZoneName } from '@mendlane/domain';
import type { SheetSize } from './content';

// From CLDR's paper sizes.
const LETTER_COUNTRIES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

// A property in Node 20, and a method in later versions.
type ZonedLocale = Intl.Locale & {
  timeZones?: string[];
  getTimeZones?: () => string[] | undefined;
};

const LETTER_ZONES = new Set(
  LETTER_COUNTRIES.flatMap((region) => {
    const locale: ZonedLocale = new Intl.Locale('en', { region });
    return locale.getTimeZones?.() ?? locale.timeZones;
  }),
);

/** By time zone, which a record keeps for good, while a shop's country can be edited. */
export const paperSizeIn = (timezone: string): SheetSize =>
  LETTER_ZONES.has(intlZoneName(timezone)) ? 'LETTER' : 'A4';
