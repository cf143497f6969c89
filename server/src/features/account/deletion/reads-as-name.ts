import { wordsOf } from './spellings';

export type Span = [start: number, end: number];

const ADDRESSED = /\b(?:mrs?|ms|miss|dr|dear|hi|hello|thanks|ask|tell|told|call|rang),?\.? $/i;
const ACTS = /^(?:['’]s\b| (?:called|rang|phoned|said|says|asked|wants|agreed|approved|paid)\b)/i;
const OPENS_SENTENCE = /(?:^|[.!?:\n])[\s"“(]*$/;
const AS_SUBJECT = /^(?:,|\s*$| (?:will|dropped|brought|collected|picked)\b)/;

const namesDevice = (typed: string, deviceName: string) =>
  wordsOf(typed).every((word) => wordsOf(deviceName).includes(word));

/** Tells "ask Will" and "Will called" from "it will" and "Will not charge". */
export function readsAsName(text: string, [start, end]: Span, deviceName: string): boolean {
  const [before, word, after] = [text.slice(0, start), text.slice(start, end), text.slice(end)];
  if (/^['’]t\b/.test(after) || /\b(?:the|an?|my|your|its|no) $/i.test(before)) return false;
  if (ADDRESSED.test(before) || ACTS.test(after)) return true;
  if (namesDevice(word, deviceName) || !/^\p{Lu}\p{Ll}/u.test(word)) return false;
  return !OPENS_SENTENCE.test(before) || (text !== word && AS_SUBJECT.test(after));
}

/** Tells "Mark Glass" from "Cracked glass", so that no choice of name blanks other people's records. */
export function readsAsFullName(text: string, [start, end]: Span, deviceName: string): boolean {
  const typed = text.slice(start, end);
  return /^\p{Lu}.*\p{Lu}/su.test(typed) && !namesDevice(typed, deviceName);
}
