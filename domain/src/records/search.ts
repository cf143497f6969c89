import type { Repair } from '../repairs/repair';
import type { Role } from '../repairs/statuses';
import { foldText } from '../text';

const PUNCTUATION = /[^\p{L}\p{N}\p{M}]+/gu;
const BETWEEN_WORDS = /[\s,;、。]+/;
const SPACED_NUMBER = /^(?:\d[ ./-]*){8,}$/;
const SHORT_WORD = /^[a-z\d]{1,2}$/;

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
  'reference' | 'customer' | 'shop' | 'device' | 'issue' | 'workDone' | 'lines'
>;

/** What a side finds a record by, which leaves out its own name. Make it once a record. */
export function recordSearchText(record: SearchedRecord, side: Role): string {
  const { device } = record;
  return searchableWords(
    record.reference,
    (side === 'staff' ? record.customer : record.shop).name,
    device.kind === 'other' ? null : device.kind,
    device.brand,
    ...[device.model, device.serial].map((code) => (code ? `${code} ${runTogether(code)}` : null)),
    record.issue,
    record.workDone,
    ...record.lines.map((line) => line.description),
  );
}

/**
 * The pieces that a record's text must all contain. A word matches anywhere, which finds the end
 * of a serial and scripts without spaces; one or two Latin characters must start a word, or
 * "iPhone 13" would find every iPhone with a 13 inside its serial.
 */
export function searchTerms(typed: string): string[] {
  const folded = foldText(typed);
  const words = SPACED_NUMBER.test(folded) ? [folded] : folded.split(BETWEEN_WORDS);
  return [...new Set(words.map(runTogether))]
    .filter(Boolean)
    .map((word) => (SHORT_WORD.test(word) ? ` ${word}` : word));
}

export const matchesSearch = (text: string, terms: string[]): boolean =>
  terms.every((term) => text.includes(term));
