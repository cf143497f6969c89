import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { unparsed, type Parsed } from './problem';
import { tidyNumber } from './text';

/** Reads a number as people type it into E.164. `country` places one without a country code. */
export function parsePhone(text: string, country?: string | null): Parsed<string> {
  const home = country && isSupportedCountry(country) ? country : undefined;
  const typed = tidyNumber(text);
  // People write 00 for + everywhere, but some countries' own prefix, like 0011, starts that way.
  const international = typed.replace(/^00/, '+');
  const asDialled = parsePhoneNumberFromString(typed, home);
  const number = asDialled?.isValid() ? asDialled : parsePhoneNumberFromString(international, home);
  if (number?.ext) return unparsed('phone_extension');
  if (number?.isPossible()) return { ok: true, value: number.number };
  return unparsed(
    home || international.includes('+') ? 'phone_incomplete' : 'phone_without_country',
  );
}

export const formatPhone = (e164: string): string =>
  parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
