import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import type { Parsed } from './parsed';

/** Reads a number as people type it into E.164. `country` places one without a country code. */
export function parsePhone(text: string, country?: string | null): Parsed<string> {
  const home = country && isSupportedCountry(country) ? country : undefined;
  const typed = text.normalize('NFKC').trim();
  // People write 00 for + everywhere, but some countries' own prefix, like 0011, starts that way.
  const international = typed.replace(/^00/, '+');
  const asDialled = parsePhoneNumberFromString(typed, home);
  const number = asDialled?.isValid() ? asDialled : parsePhoneNumberFromString(international, home);
  if (number?.ext) return { ok: false, problem: 'Enter a number without an extension.' };
  if (number?.isPossible()) return { ok: true, value: number.number };
  return {
    ok: false,
    problem:
      home || international.includes('+')
        ? 'That doesn’t look like a full phone number.'
        : 'Start with the country code, like +44.',
  };
}

export const formatPhone = (e164: string): string =>
  parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
