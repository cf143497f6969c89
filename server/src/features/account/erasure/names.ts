import { foldText } from '@mendlane/domain';
import type { Target } from './redact';

const WORDS = /[\p{L}\p{M}\p{N}]+/gu;
const BETWEEN_PARTS = /[^\p{L}\p{M}\p{N}'’]+/u;
const GAP = String.raw`[\s\p{Pd}.,_/()']{0,3}`;
// Scripts without capitals may run their words together, so their letters bound nothing.
const BOUNDING = String.raw`[\p{Ll}\p{N}]`;
const EDGE = `(?!(?<=${BOUNDING})${BOUNDING})`;
const INITIAL = new RegExp(`^${BOUNDING}?$`, 'u');

const wordsOf = (text: string): string[] => foldText(text).match(WORDS) ?? [];
const isMoreThanInitial = (words: string[]) => !INITIAL.test(words.join(''));
const whole = (source: string) => new RegExp(EDGE + source + EDGE, 'gu');

const isLowerCase = (typed: string) =>
  /\p{Changes_When_Titlecased}/u.test(typed) && typed === typed.toLowerCase();

/** With an initial it needs its gaps, or Sam E would take "same" with him. */
const joined = (words: string[]) =>
  words.join(words.some((word) => INITIAL.test(word)) ? "[ .,']{1,2}" : GAP);

/** Whole, without its middle, or as in a directory. */
function fullSpellings(name: string): string[] {
  const words = wordsOf(name);
  if (!isMoreThanInitial(words)) return [];
  const [first = '', ...rest] = words;
  const last = rest.at(-1);
  return last ? [joined(words), joined([first, last]), `${last}, ?${first}`] : [first];
}

/** O'Neil is one part. */
const partSpellings = (name: string): string[] =>
  name
    .split(BETWEEN_PARTS)
    .map(wordsOf)
    .filter(isMoreThanInitial)
    .map((words) => words.join(GAP));

/** Full names in any case, and each part of one unless it is written in lower case. */
export const nameTargets = (names: string[]): Target[] => [
  ...[...new Set(names.flatMap(fullSpellings))].map((source) => ({ pattern: whole(source) })),
  ...[...new Set(names.flatMap(partSpellings))].map((source) => ({
    pattern: whole(source),
    when: (typed: string) => !isLowerCase(typed),
  })),
];

/** False for what people type when they have no serial, like "n/a" or "not sure". */
function isCode(serial: string): boolean {
  const words = wordsOf(serial);
  const { length } = words.join('');
  if (words.some((word) => /\d/.test(word))) return length >= 4;
  return length >= 8 && (words.length === 1 || serial === serial.toUpperCase());
}

/** Only those that a text may hold, since a pattern for each of a thousand devices is too slow. */
export function serialTargetsFor(serials: string[]): (text: string) => Target[] {
  const codes = serials.filter(isCode).map((serial) => wordsOf(serial).join(''));
  return (text) => {
    const letters = wordsOf(text).join('');
    return codes
      .filter((code) => letters.includes(code))
      .map((code) => {
        const source = Array.from(code).join(GAP);
        // A long one is unmistakable, even straight after "SN".
        return { pattern: code.length >= 8 ? new RegExp(source, 'gu') : whole(source) };
      });
  };
}
