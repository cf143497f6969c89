import { brandName, brandsAgree, modelKey, squashModel } from '@mendlane/domain';
import type { ListedModel } from './queries';

const MOST_WORDS = 12;
/** A shorter start of a name could be that of almost anything. */
const TELLING_CHARS = 3;

// Also where a script without spaces meets a model's name, as in "iPhone13画面".
const BETWEEN_WORDS = /[^\p{L}\p{M}\p{N}+]+|(?<=[a-z\d])(?=\p{Lo})|(?<=\p{Lo})(?=[a-z\d])/iu;
const WITHIN_WORDS = /(?<=\p{Ll})(?=\p{Lu})|(?<=\p{L})(?=\p{N})|(?<=\p{N})(?=\p{L})|(?=\+)/gu;

export const wordsOf = (text: string): string[] =>
  text.split(BETWEEN_WORDS).map(squashModel).filter(Boolean).slice(0, MOST_WORDS);

export const isBrand = (word: string): boolean => brandName(word) !== undefined;

/** The key of every run of neighbouring words. A bare number names a model only beside a brand. */
export function keysIn(words: string[]): string[] {
  const runs = words.flatMap((_, from) =>
    words.slice(from).map((_word, more) => modelKey(words.slice(from, from + more + 1).join(''))),
  );
  return [...new Set(runs)].filter((key) => /\D/.test(key) || words.some(isBrand));
}

/** Whether a typed word is the model's brand, or reads on from where any part of its name begins. */
export function partOf(listed: ListedModel): (word: string) => boolean {
  const parts = wordsOf(listed.model.replace(WITHIN_WORDS, ' '));
  const endings = parts.map((_, from) => parts.slice(from).join(''));
  return (word) =>
    endings.some((ending) => ending.startsWith(word)) ||
    (isBrand(word) && brandsAgree(word, listed.brandKey));
}

/** A brand that was typed before a model stays with it, though the price list leaves it out. */
export function withTypedBrand(listed: ListedModel, words: string[]): string {
  const brand = words.find(
    (word, at) => isBrand(word) && listed.modelKey.startsWith(words[at + 1] ?? ' '),
  );
  if (!brand || listed.brandKey) return listed.model;
  const whole = [brandName(brand), listed.model].join(' ');
  return modelKey(whole) === listed.modelKey ? whole : listed.model;
}

export interface Naming<Value> {
  /** Those that the most words name. */
  values: Value[];
  /** The words that name the first of them. */
  used: string[];
  rest: string[];
}

const isUnspaced = (word: string) => /^\p{Lo}/u.test(word);

/** Starts a new word at each of these names in a script without spaces, as in "スマホの画面修理". */
export function splitterAtNames(names: string[]): (words: string[]) => string[] {
  const longestFirst = names
    .flatMap(wordsOf)
    .filter((name) => isUnspaced(name) && name.length > 1)
    .sort((a, b) => b.length - a.length);
  // These hold only letters and digits, so none can be read as a pattern.
  const anyName = new RegExp([...longestFirst, '$'].join('|'), 'gu');
  return (words) => wordsOf(words.join(' ').replace(anyName, ' $&'));
}

interface Name {
  name: string;
  /** Whether the start of any of its words is enough. */
  byStart: boolean;
}

/** Gives those of the typed words that say this name. */
function nameReader({ name, byStart }: Name) {
  const parts = wordsOf(name);
  const whole = parts.join('');
  const runsOn = byStart || isUnspaced(whole);
  const starts = byStart ? [whole, ...parts] : [];
  return (words: string[], leastChars: number) => {
    const names = (word: string) =>
      (runsOn ? word.startsWith(whole) : word === whole) ||
      (word.length >= leastChars && starts.some((part) => part.startsWith(word)));
    const isNamed = words.some(names) || parts.every((part) => words.includes(part));
    return isNamed ? words.filter((word) => names(word) || parts.includes(word)) : [];
  };
}

/** Finds values by their names, as far as those have been typed. */
export function valueFinder<Value>(values: readonly Value[], namesOf: (value: Value) => Name[]) {
  const labels = values.map((value) => ({ value, readers: namesOf(value).map(nameReader) }));
  return (words: string[], leastChars = TELLING_CHARS): Naming<Value> => {
    const named = labels.map(({ value, readers }) => {
      const said = readers.flatMap((read) => read(words, leastChars));
      return { value, used: words.filter((word) => said.includes(word)) };
    });
    const most = Math.max(1, ...named.map(({ used }) => used.length));
    const best = named.filter(({ used }) => used.length === most);
    const used = best[0]?.used ?? [];
    const rest = words.filter((word) => !used.includes(word));
    return { values: best.map(({ value }) => value), used, rest };
  };
}
