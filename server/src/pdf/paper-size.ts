import { countryOfZone } from '../zone-country';
import type { SheetSize } from './content';

// From CLDR's paper sizes.
const LETTER_COUNTRIES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export const paperSizeIn = (timezone: string): SheetSize =>
  LETTER_COUNTRIES.includes(countryOfZone(timezone) ?? '') ? 'LETTER' : 'A4';
