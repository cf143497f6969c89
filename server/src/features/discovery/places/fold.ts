import anyAscii from 'any-ascii';

const SPELT_OUT = new Map([
  ['st', 'saint'],
  ['sankt', 'saint'],
  ['ste', 'sainte'],
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['co', 'county'],
]);
const UNSPACED = /([\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}ー])/u;
// "City" and "ward", which those scripts add to a name or leave off at will.
const TOWN_SUFFIX = /(?<=.)[市区區시구군]+$/u;

/** Text in any script as plain lower-case words. */
export const foldWords = (text: string): string[] =>
  anyAscii(text)
    .toLowerCase()
    .replace(/['`]/g, '')
    .match(/[a-z\d]+/g) ?? [];

/** Chinese, Japanese and Korean, in which one name may run straight into the next. */
export const isUnspaced = (text: string): boolean => UNSPACED.test(text);

/** Each unspaced character stays as a word of its own: in Latin letters 渋谷 would be Ségou. */
export function placeWords(text: string): string[] {
  const plain = text.normalize('NFKC');
  if (!isUnspaced(plain)) return foldWords(plain);
  return plain.split(UNSPACED).flatMap((piece) => (isUnspaced(piece) ? piece : foldWords(piece)));
}

/** What names are compared by. A last word stays as it is, since it may be half typed. */
export const keyOfWords = (words: string[]): string =>
  words
    .map((word, at) => (at < words.length - 1 ? (SPELT_OUT.get(word) ?? word) : word))
    .join('')
    .replace(TOWN_SUFFIX, '');

export const keyOf = (text: string): string => keyOfWords(placeWords(text));

export const hasDigit = (word: string): boolean => /\d/.test(word);
