import type { Text } from './content';
import { FAMILY_OF_SCRIPT, type FAMILIES } from './font-files';

export const PLACEHOLDER = '\ufffd';

const SCRIPTS = [
  ...Object.keys(FAMILY_OF_SCRIPT),
  ...['Common', 'Inherited', 'Han', 'Hiragana', 'Katakana', 'Hangul', 'Bopomofo'],
];
const UNPRINTABLE = new RegExp(`[^${SCRIPTS.map((name) => `\\p{sc=${name}}`).join('')}]`, 'gu');

const LINE_END = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;

/** Unicode's rule: the first letter sets a paragraph's direction. */
function rightToLeftFamily(line: string) {
  const [letter = ''] = /\p{L}/u.exec(line) ?? [];
  if (/\p{sc=Arabic}/u.test(letter)) return FAMILY_OF_SCRIPT.Arabic;
  return /\p{sc=Hebrew}/u.test(letter) ? FAMILY_OF_SCRIPT.Hebrew : undefined;
}

type HanForms = keyof typeof FAMILIES.han;

const FORMS_IN_ZONE: Partial<Record<string, HanForms>> = {
  'Asia/Tokyo': 'japanese',
  'Asia/Seoul': 'korean',
  'Asia/Shanghai': 'simplified',
  'Asia/Singapore': 'simplified',
  'Asia/Taipei': 'traditional',
  'Asia/Hong_Kong': 'traditional',
  'Asia/Macau': 'traditional',
};

function formsShownBy(words: string): HanForms | undefined {
  if (/[\p{sc=Hiragana}\p{sc=Katakana}]/u.test(words)) return 'japanese';
  if (/\p{sc=Hangul}/u.test(words)) return 'korean';
  return /\p{sc=Bopomofo}/u.test(words) ? 'traditional' : undefined;
}

/** For Han characters alone, such as a name: by where the shop is, or else by the rest of the document. */
export const usualHanForms = (allWords: string, timezone = 'UTC'): HanForms =>
  FORMS_IN_ZONE[timezone] ?? formsShownBy(allWords) ?? 'simplified';

export const isPrintable = (words: string): boolean => words.search(UNPRINTABLE) < 0;

export const countLines = (words: string): number => words.split(LINE_END).length;

const COSTLY = /\S{14,}|\P{ASCII}/gu;
const COSTLY_FACTOR = 7;

/** In characters of plain English. Long words and other scripts can take Typst far more memory. */
export function settingCost(words: string): number {
  const plain = words.replace(COSTLY, '').length;
  return plain + (words.length - plain) * COSTLY_FACTOR;
}

export const onOneLine = ([style, words]: Text): Text => [style, words?.split(LINE_END).join(' ')];

/** Typst shapes and orders the letters, once told each paragraph's direction and fonts. */
export const paragraphsOf = ([style, words]: Text, usualForms: HanForms) =>
  (words ? words.split(LINE_END) : []).map((line) => ({
    style,
    words: line.replace(/\p{Cc}/gu, ' ').replace(UNPRINTABLE, PLACEHOLDER),
    rightToLeftFamily: rightToLeftFamily(line),
    han: formsShownBy(line) ?? usualForms,
  }));
