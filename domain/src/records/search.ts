import { currencyDecimals, editableMoney } from '../money';
import { nationalDigits } from '../phone';
import type { Repair } from '../repairs/repair';
import type { Role } from '../repairs/statuses';
import { foldText } from '../text';
import type { AddedRepair } from './added-repair';
import type { Device } from './device';

const PUNCTUATION = /[^\p{L}\p{N}\p{M}]+/gu;
// A comma between digits is part of an amount.
const BETWEEN_WORDS = /[\s;、。]+|(?<!\d),|,(?!\d)/;
const SHORT_WORD = /^[a-z\d]{1,2}$/;
const CURRENCY_SIGN = /^[a-z]{1,3}\$|[$¢-¥\u20a0-\u20bf]/g;
const AMOUNT = /^(\d+|\d{1,3}(?:[.,']\d{2,3})*[.,']\d{3})(?:[.,](\d{0,2}))?$/;
const LONG_NUMBER = /^\d{8,}$/;
/** What is dialled before a country code or an area code, and is no part of the number. */
const DIALLING_PREFIX = /^(?:0011|01[01]|810|0+)(?=\d{8})/;

const runTogether = (text: string): string => text.replace(PUNCTUATION, '');

/** Each word once, after a space. "Wi-Fi" counts as "wifi", "wi" and "fi". */
function searchableWords(...texts: (string | null)[]): string {
  const words = new Set(['']);
  for (const word of foldText(texts.join(' ')).split(BETWEEN_WORDS)) {
    if (word.search(PUNCTUATION) < 0) words.add(word);
    else for (const form of [runTogether(word), ...word.split(PUNCTUATION)]) words.add(form);
  }
  return [...words].join(' ');
}

export type SearchedRecord = Pick<
  Repair,
  | ('reference' | 'customer' | 'reachPhone' | 'shop' | 'device' | 'issue' | 'workDone' | 'addenda')
  | ('currency' | 'lines' | 'estimateMinor' | 'totalMinor' | 'payments')
>;

// Amounts and phone numbers follow a sign, not a space, so "iPhone 13" is not found by a $139 bill.

function amountsOf({ currency, totalMinor, estimateMinor, lines, payments }: SearchedRecord) {
  const parts = [...lines, ...payments].map(({ amountMinor }) => amountMinor);
  return [totalMinor ?? estimateMinor, ...parts].flatMap((minor) => {
    if (minor === null) return [];
    const decimals = currencyDecimals(currency);
    return [
      ` ${currency.toLowerCase()}`,
      decimals > 0 ? `=${editableMoney(minor, currency)}` : '',
      // Three typed decimals read as thousands.
      decimals === 2 ? '' : `=${minor}.`,
    ];
  });
}

const phonesOf = ({ customer, reachPhone }: SearchedRecord) =>
  [customer.phone, reachPhone].flatMap((phone) => {
    if (!phone) return [];
    const national = nationalDigits(phone);
    return phone.endsWith(national) ? [phone] : [phone, `+${national}`];
  });

const namesOf = ({ kind, brand, model, serial }: Device) => [
  kind === 'other' ? null : kind,
  brand,
  ...[model, serial].map((code) => (code ? `${code} ${runTogether(code)}` : null)),
];

export const addedRepairSearchText = (
  { device, shopName, summary }: AddedRepair & { device: Device },
  serviceNames: string[],
): string => searchableWords(...namesOf(device), shopName, summary, ...serviceNames);

/** What a side finds a record by, which leaves out its own name. Make it once a record. */
export function recordSearchText(record: SearchedRecord, side: Role): string {
  const words = searchableWords(
    record.reference,
    (side === 'staff' ? record.customer : record.shop).name,
    ...namesOf(record.device),
    record.issue,
    record.workDone,
    ...record.lines.map((line) => line.description),
    ...record.addenda.map((addendum) => addendum.body),
  );
  const figures = new Set([...amountsOf(record), ...(side === 'staff' ? phonesOf(record) : [])]);
  return [words, ...figures].join('');
}

function asAmount(figure: string): string[] {
  const [, whole, fraction = ''] = AMOUNT.exec(figure) ?? [];
  return whole ? [`=${runTogether(whole).replace(/^0+(?=\d)/, '')}.${fraction}`] : [];
}

const withoutSign = (word: string): string => word.replace(CURRENCY_SIGN, '');

/**
 * A word matches anywhere, which finds the end of a serial and scripts without spaces. One or two
 * Latin characters must start a word, or "iPhone 13" would find every iPhone with a 13 inside its
 * serial. So must what is written as an amount.
 */
function spellingsOf(word: string): string[] {
  const [text, amount] = [runTogether(withoutSign(word)), asAmount(withoutSign(word))];
  const startsWord = SHORT_WORD.test(text) || (amount.length > 0 && word !== text);
  return [startsWord ? ` ${text}` : text, ...amount];
}

/** A spelling that contains another can find nothing more. */
const shortest = (spellings: string[]): string[] =>
  [...new Set(spellings)].filter(
    (spelling) => !spellings.some((other) => other !== spelling && spelling.includes(other)),
  );

/** The spellings of one typed word, the plainest first. Any of them will do. */
export type SearchTerm = string[];

/** The terms that a record's text must all contain. */
export function searchTerms(typed: string): SearchTerm[] {
  const words = foldText(typed)
    .replace('(0)', '')
    .split(BETWEEN_WORDS)
    .filter((word) => runTogether(withoutSign(word)));
  // A serial, an amount or a phone number may be typed with spaces.
  const whole = words.map(withoutSign).join('');
  const run = runTogether(whole);
  if (LONG_NUMBER.test(run)) {
    return [shortest([run.replace(DIALLING_PREFIX, ''), ...asAmount(whole)])];
  }
  const unspaced = words.length > 1 && /\d/.test(run) ? [run, ...asAmount(whole)] : [];
  return [...new Set(words)].map((word) => shortest([...spellingsOf(word), ...unspaced]));
}

export const matchesSearch = (text: string, terms: SearchTerm[]): boolean =>
  terms.every((term) => term.some((spelling) => text.includes(spelling)));
