import { foldWords, hasDigit, keyOfWords, MOST_NAME_WORDS } from './fold';

const wordSet = (words: string) => new Set(words.split(' '));

const AFTER_STREET_NAME = wordSet(
  'street st road rd avenue ave boulevard blvd drive dr lane ln way highway hwy parkway pkwy pike ' +
    'square sq place plaza mall retail shopping strasse str allee platz weg',
);
const BEFORE_STREET_NAME = wordSet(
  'rue via viale corso piazza calle carrer avenida av paseo rua ul ulica jalan jl',
);
const BEFORE_UNIT_NUMBER = wordSet('unit flat suite ste apt room shop kiosk stall block level');
const PARTICLES = wordSet('de du des del di da do la');

/** A run of words in an address, which may be a name. Positions count words. */
export interface Phrase {
  key: string;
  start: number;
  end: number;
  /** The other words between the same two commas. */
  before: string[];
  after: string[];
}

export interface Address {
  words: string[];
  phrases: Phrase[];
}

// Chinese and Japanese addresses have no spaces: a suffix ends each province and city.
const separateHan = (text: string): string =>
  text
    .replace(/(?<=\p{sc=Han})([市区])[\p{sc=Han}\d]*/gu, ' $1,')
    .replace(/東京都|北海道|[県省府]/g, '$&,');

export function readAddress(text: string): Address {
  const words: string[] = [];
  const phrases: Phrase[] = [];
  for (const part of separateHan(text)
    .split(/[,;/()，、،]| [-–] /)
    .map(foldWords)) {
    for (let from = 0; from < part.length; from++) {
      for (let to = from + 1; to <= Math.min(part.length, from + MOST_NAME_WORDS); to++) {
        phrases.push({
          key: keyOfWords(part.slice(from, to)),
          start: words.length + from,
          end: words.length + to,
          before: part.slice(0, from),
          after: part.slice(to),
        });
      }
    }
    words.push(...part);
  }
  return { words, phrases };
}

/** As in "London Road" or "Rue de Lyon". */
export const namesStreet = ({ key, before, after }: Phrase): boolean =>
  (BEFORE_STREET_NAME.has(key) && after.length > 0) ||
  AFTER_STREET_NAME.has(after[0] ?? '') ||
  BEFORE_STREET_NAME.has(before.findLast((word) => !PARTICLES.has(word)) ?? '');

/** As in "10 Broadway", which is likelier a street than the town of that name. */
export const followsHouseNumber = ({ start, before }: Phrase): boolean =>
  start === before.length &&
  /^\d{1,4}[a-z]?$/.test(before[0] ?? '') &&
  before.slice(1).every((word) => word.length === 1);

/** As in "Unit E4", which is not London's postcode of that name. */
export const numbersUnit = ({ words }: Address, position: number): boolean =>
  BEFORE_UNIT_NUMBER.has(words[position - 1] ?? '');

/** Numbers and short codes, which stand beside a town's name without changing it. */
export const isCode = (word: string): boolean =>
  hasDigit(word) || word.length <= 3 || word === 'cedex';

export const standsAlone = ({ before, after }: Phrase): boolean =>
  before.every((word) => hasDigit(word) || word.length <= 2) && after.every(isCode);
