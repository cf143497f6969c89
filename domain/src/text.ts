// Unicode counts the empty Braille cell as a symbol, but it too draws nothing.
const HIDDEN = /[\p{Default_Ignorable_Code_Point}\u2800]/gu;

/** Drops direction marks and zero-width characters. Prose keeps them: Persian and emoji need some. */
export const withoutHidden = (text: string): string => text.replace(HIDDEN, '');

export const isBlank = (text: string): boolean => withoutHidden(text).trim() === '';

/** Text as it is stored: one kind of line end, composed accents, no outer space. */
export const tidyText = (text: string): string =>
  isBlank(text) ? '' : text.replace(/\r\n?/g, '\n').normalize('NFC').trim();

/** The length that limits and counters use, so an emoji counts once. */
export const countCharacters = (text: string): number => Array.from(tidyText(text)).length;

const DIGITS = /\p{Nd}/gu;
const isDigit = (code: number): boolean => String.fromCodePoint(code).search(DIGITS) === 0;

/** Writes the digits of any script as 0 to 9, one for one, and leaves all else as it is. */
export const foldDigits = (text: string): string =>
  text.replace(DIGITS, (digit) => {
    if (digit <= '9') return digit;
    // Unicode keeps each script's digits together, in order from zero.
    const code = digit.codePointAt(0) ?? 0;
    let before = 0;
    while (isDigit(code - before - 1)) before++;
    return String(before % 10);
  });

/** A code, amount or phone number as a plain keyboard would have typed it. */
export const tidyNumber = (text: string): string =>
  foldDigits(withoutHidden(text).normalize('NFKC')).trim();

/** With no spaces or dashes. The last is what a Japanese keyboard's dash key gives. */
export const withoutGaps = (text: string): string =>
  text.replace(/[\s\u002d\u2010-\u2015\u2212\u30fc]/g, '');

// Letters that carry their accent in the letter itself, so decomposing leaves them as they are.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};

const foldLetters = (text: string): string =>
  foldDigits(withoutHidden(text))
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);

/** Text as a search compares it: with plain digits, and no case, accents or spare spaces. */
export const foldText = (text: string): string =>
  (/[^ -~]/.test(text) ? foldLetters(text) : text.toLowerCase()).replace(/\s+/g, ' ').trim();

/** Names in these scripts put the family first, often with no space after it. */
export const isFamilyNameFirst = (name: string): boolean =>
  /^[\u3005-\u3007\u3041-\u30fa\u3400-\u9fff\uac00-\ud7a3\uf900-\ufaff\u{20000}-\u{3ffff}]/u.test(
    name,
  ) && !name.includes('・');

/** Facts in a line, without those that are missing. */
export const dotted = (...facts: (string | false | null | undefined)[]): string =>
  facts.filter(Boolean).join(' · ');
