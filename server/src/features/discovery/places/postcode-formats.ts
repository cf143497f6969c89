import { postcodeValidator, postcodeValidatorExistsForCountry } from 'postcode-validator';
import { foldWords, hasDigit } from './fold';

/** A source that puts this many codes on one point knows only their town. */
export const CODES_ON_A_ROUGH_POINT = 5;

const TOWN_BEFORE_CODE = new Set(
  'AU BD BR CA GB GG ID IE IM IN JE LV NG NP NZ PK PR SG TH US VN ZA'.split(' '),
);

const BRITISH = /^([a-z]{1,2}\d[a-z\d]?)\d[a-z]{2}$/;
/** The start of a code that names its area, which is all that many tables hold. */
const AREAS: Record<string, RegExp> = {
  BR: /^(\d{5})\d{3}$/,
  CA: /^([a-z]\d[a-z])\d[a-z]\d$/,
  GB: BRITISH,
  GG: BRITISH,
  IE: /^([a-z]\d[\dw])[a-z][a-z\d]{3}$/,
  IM: BRITISH,
  JE: BRITISH,
  JP: /^(\d{3})\d{4}$/,
  NL: /^(\d{4})[a-z]{2}$/,
  PT: /^(\d{4})\d{3}$/,
  US: /^(\d{5})\d{4}$/,
};

/** As in "10115 Berlin", against "Boston, MA 02134". */
export const writesCodeFirst = (country: string): boolean => !TOWN_BEFORE_CODE.has(country);

export const areaOf = (key: string, country: string): string | undefined =>
  AREAS[country]?.exec(key)?.[1];

/** The code's area by every country's rule. */
export const possibleAreas = (key: string): string[] =>
  Object.keys(AREAS).flatMap((country) => areaOf(key, country) ?? []);

/** Whether folded words have the form of one of the country's postcodes. */
export function fitsFormat(words: string[], country: string): boolean {
  if (!postcodeValidatorExistsForCountry(country)) return false;
  // People put a space into a long number, as in India's "560 001".
  const joints = words.every((word) => word.length >= 3) ? [' ', '-', ''] : [' ', '-'];
  return joints.some((joint) => postcodeValidator(words.join(joint).toUpperCase(), country));
}

/** Starts at the first word with a digit, as look-ups do, so "L-1009" is found with or without its L. */
export function storedKey(code: string): string {
  const words = foldWords(code);
  return words.slice(Math.max(0, words.findIndex(hasDigit))).join('');
}
