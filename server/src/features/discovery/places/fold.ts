import anyAscii from 'any-ascii';

export const MOST_NAME_WORDS = 6;

const SPELT_OUT = new Map([
  ['st', 'saint'],
  ['sankt', 'saint'],
  ['ste', 'sainte'],
  ['ft', 'fort'],
  ['mt', 'mount'],
]);

/** Text in any script as plain lower-case words. */
export const foldWords = (text: string): string[] =>
  anyAscii(text)
    .toLowerCase()
    .replace(/['`]/g, '')
    .match(/[a-z\d]+/g) ?? [];

/** What names are compared by. A last word stays as it is, since it may be half typed. */
export const keyOfWords = (words: string[]): string =>
  words.map((word, at) => (at < words.length - 1 ? (SPELT_OUT.get(word) ?? word) : word)).join('');

export const keyOf = (text: string): string => keyOfWords(foldWords(text));

export const hasDigit = (word: string): boolean => /\d/.test(word);
