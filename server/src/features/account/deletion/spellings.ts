import { foldText, formatPhone } from '@mendlane/domain';
import { isEverydayWord } from './everyday-names';

// Each gives patterns over folded text, for the ways in which people type one identifier.

const WORDS = /[\p{L}\p{M}\p{N}]+/gu;
const GAP = String.raw`[\s\p{Pd}.,_/()']{0,3}`;
// Scripts without capitals run their words together, so their letters bound nothing.
const WORD_LETTER = String.raw`[\p{Ll}\p{N}]`;
const INITIAL = /^\p{Ll}$/u;
const SHORTEST_NUMBER = 6;

const escaped = (text: string) => text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');
const spaced = (text: string) => Array.from(text).join(GAP);
export const wordsOf = (text: string): string[] => foldText(text).match(WORDS) ?? [];
const whole = (pattern: string) => `(?<!${WORD_LETTER})${pattern}(?!${WORD_LETTER})`;

export const runTogether = (text: string): string => wordsOf(text).join('');

export const emailSpellings = (email: string): string[] => [
  whole(foldText(email).split('@').map(escaped).join(' ?(?:@|\\(at\\)| at ) ?')),
];

export function phoneParts(phone: string) {
  const [country = '', ...groups] = wordsOf(formatPhone(phone));
  const national = groups.join('') || country;
  const withoutArea = groups.slice(1).join('');
  const local = withoutArea.length >= SHORTEST_NUMBER ? withoutArea : national;
  return { country, national, local };
}

export function phoneSpellings(phone: string): string[] {
  const { country, national, local } = phoneParts(phone);
  const prefix = `(?:\\(?(?:\\+ ?|00 ?|011 ?)?${country}${GAP})?\\(?(?:0${GAP})?`;
  return [`(?<!\\d)(?:${prefix}${spaced(national)}|${spaced(local)})(?!\\d)`];
}

/** None for what people type when they have no serial, like "n/a" or "not sure". */
export function serialSpellings(serial: string): string[] {
  const words = wordsOf(serial);
  const code = words.join('');
  const isCode = /\d/.test(code)
    ? code.length >= 4
    : code.length >= 8 && (words.length === 1 || serial === serial.toUpperCase());
  if (!isCode) return [];
  // A long one is unmistakable, even straight after "SN".
  return [code.length >= 8 ? spaced(code) : whole(spaced(code))];
}

/** A name of several words as it may be written: whole, without its middle, or surname first. */
export function fullNames(name: string): string[][] {
  const words = wordsOf(name);
  const [first, last] = [words[0], words.at(-1)];
  if (words.length < 2 || !first || !last) return [];
  const reversed = [last, first];
  return [words, [first, last], ...(reversed.every(isEverydayWord) ? [] : [reversed])];
}

/** With an initial it needs its gaps, or Sam E would take "same" with him. */
export const fullNameSpelling = (words: string[]): string =>
  whole(words.join(words.some((word) => INITIAL.test(word)) ? '[ .,]{1,2}' : GAP));

/** Each part of a name but an initial, with its pattern. O'Neil is one part. */
export const nameParts = (name: string) =>
  name
    .split(/[\s\p{Pd},.]+/u)
    .map(wordsOf)
    .map((words) => ({ word: words.join(''), spelling: whole(words.join(GAP)) }))
    .filter(({ word }) => word.length > 1);
