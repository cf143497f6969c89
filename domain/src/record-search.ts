import type { Repair } from './api/repair';
import type { Role } from './statuses';
import { foldText } from './text';

const PUNCTUATION = /[^\p{L}\p{N}\p{M}]+/gu;
const BETWEEN_WORDS = /[\s,;、。]+/;
const SPACED_NUMBER = /^(?:\d[ ./-]*){8,}$/;
const SHORT_WORD = /^[a-z\d]{1,2}$/;

const runTogether = (text: string): string => text.replace(PUNCTUATION, '');

/** Each word once, after a space. "Wi-Fi" counts as "wifi", "wi" and "fi". */
export function searchableWords(...texts: (string | null | undefined)[]): string {
  const words = foldText(texts.join(' '))
    .split(BETWEEN_WORDS)
    .flatMap((word) => [runTogether(word), ...word.split(PUNCTUATION)]);
  return ` ${[...new Set(words)].filter(Boolean).join(' ')}`;
}

export type SearchedRecord = Pick<
  Repair,
  'reference' | 'device' | 'intake' | 'issue' | 'workDone' | 'lines'
>;

/** What either side finds a record by. */
export function recordWords({ device, intake, ...record }: SearchedRecord): string {
  return searchableWords(
    record.reference,
    device.kind === 'other' ? null : device.kind,
    device.brand,
    device.model,
    runTogether(device.model),
    runTogether(device.serial ?? ''),
    runTogether(intake?.serial ?? ''),
    record.issue,
    record.workDone,
    ...record.lines.map((line) => line.description),
  );
}

/** Adds the other side's name only, since one's own is on every record. Make it once a record. */
export const recordSearchText = (record: Repair, side: Role): string =>
  recordWords(record) + searchableWords((side === 'staff' ? record.customer : record.shop).name);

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
