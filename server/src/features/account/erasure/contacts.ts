import { foldText, formatEmail } from '@mendlane/domain';
import { parsePhone } from '@mendlane/domain/phone';
import type { Target } from './redact';

/** A local number, without its area code. */
const FEWEST_DIGITS = 7;
const SURE_DIGITS = 9;

const DIGIT_RUN = String.raw`(?:\((?=\+?\d{1,5}\)))?(?:\+ ?)?\d(?:[ \p{Pd}./()]{0,3}\d)*`;
const NUMBERS = new RegExp(DIGIT_RUN, 'gu');

const YEAR = String.raw`(?:19|20)\d\d`;
const OTHER_FIGURES = [
  String.raw`${YEAR}([-./])\d\d?\1\d\d?`,
  String.raw`\d\d?([-./])\d\d?\2(?:${YEAR}|\d\d)`,
  String.raw`${YEAR} ?[\p{Pd}/] ?${YEAR}`,
  String.raw`\d\d?:\d\d`,
  String.raw`\d{1,3}(?:[.,]\d{3})+(?:[.,]\d\d)?`,
  String.raw`\d+[.,]\d\d`,
  String.raw`\p{Sc} ?\d+(?: \d{3})*`,
  String.raw`\d{1,3}(?: ?\d{3}){0,4} ?\p{Sc}`,
];
/** Dates, spans of years, times and amounts, unless they are a piece of a longer number. */
const NO_PHONE = new RegExp(
  String.raw`(?<!\d[-./]?)(?:${OTHER_FIGURES.join('|')})(?![-./]?\d)`,
  'gu',
);

const digitsOf = (text: string) => foldText(text).replace(/\D/g, '');

/** A short one must be grouped like a phone number, or be one in the shop's country. */
function isPhone(typed: string, country: string): boolean {
  const { length } = digitsOf(typed);
  if (length < FEWEST_DIGITS) return false;
  return (
    length >= SURE_DIGITS || /\D\d{2,4}$/.test(foldText(typed)) || parsePhone(typed, country).ok
  );
}

export const anyPhone = (country: string): Target => ({
  pattern: NUMBERS,
  except: NO_PHONE,
  when: (typed) => isPhone(typed, country),
});

/** With or without their country and area codes, and even where they look like an amount. */
export function thesePhones(phones: string[]): Target {
  const endings = phones.map((phone) => digitsOf(phone).slice(-FEWEST_DIGITS));
  return {
    pattern: NUMBERS,
    when: (typed) => endings.some((ending) => digitsOf(typed).includes(ending)),
  };
}

// A run is of one kind of script, or an address would take a whole Japanese sentence with it.
const LOCAL = String.raw`[\p{Ll}\p{N}._%+&'=-]`;
const CASELESS = String.raw`[\p{Lo}\p{M}]`;
const LABEL = String.raw`(?:[\p{Ll}\p{N}-]+|${CASELESS}+)`;

export const ANY_EMAIL: Target = {
  pattern: new RegExp(
    String.raw`(?:(?<!${LOCAL})${LOCAL}+|(?<!${CASELESS})${CASELESS}+)@${LABEL}(?:\.(?!\d+\b(?!\.\p{L}))${LABEL})+`,
    'gu',
  ),
};

const escaped = (text: string) => text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');

/** With its domain in either form, and whatever stands for its @. */
export function thisEmail(email: string): Target {
  const sources = [email, formatEmail(email)].map((spelling) =>
    foldText(spelling).split('@').map(escaped).join('.{1,6}'),
  );
  return { pattern: new RegExp(`(?<!${LOCAL})(?:${sources.join('|')})`, 'gu') };
}
