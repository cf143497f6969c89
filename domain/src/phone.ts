import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';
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

/** As it is dialled in its own country. */
export const nationalDigits = (e164: string): string =>
  (parsePhoneNumberFromString(e164)?.formatNational() ?? e164).replace(/\D/g, '');

const ENDING_DIGITS = 4;

/** What a stored number must contain to match a whole or partly typed one. Null for a name. */
export function phoneSearchDigits(text: string, country: string): string | null {
  const typed = tidyNumber(text);
  const digits = typed.replace(/\D/g, '');
  if (!digits || /\p{L}/u.test(typed)) return null;
  if (digits.length <= ENDING_DIGITS) return digits;
  const whole = parsePhone(typed, country);
  const national = whole.ok && parsePhoneNumberFromString(whole.value)?.nationalNumber;
  // A dialling prefix is no part of the stored number.
  return national || digits.replace(/^0+(?=\d{3})/, '');
}
