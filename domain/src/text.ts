/** Text as it is stored: one kind of line end, composed accents, no outer space. */
export const tidyText = (text: string): string =>
  text.replace(/\r\n?/g, '\n').normalize('NFC').trim();

/** The length that limits and counters use, so an emoji counts once. */
export const countCharacters = (text: string): number => Array.from(tidyText(text)).length;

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

/** Text as a search compares it: without case, accents or spare spaces. */
export const foldText = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
