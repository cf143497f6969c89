import { haversineKm, type Point } from '@mendlane/domain';
import { foldWords, hasDigit } from './fold';

const REACH_KM = 50;

export const couldServe = (postcode: Point, town: Point): boolean =>
  haversineKm(postcode, town) <= REACH_KM;

/** Starts at the first word with a digit, as look-ups do, so "L-1009" is found with or without its L. */
export function storedKey(code: string): string {
  const words = foldWords(code);
  return words.slice(Math.max(0, words.findIndex(hasDigit))).join('');
}

// Tables often hold only a code's area: ZIP+4 and Dutch codes, then British, Canadian, Irish ones.
const AREAS = [
  /^(\d{5})\d{4}$/,
  /^(\d{4})[a-z]{2}$/,
  /^([a-z]{1,2}\d[a-z\d]?)\d[a-z][a-z\d]$/,
  /^([a-z]\d\d)[a-z][a-z\d]{3}$/,
];

/** The keys that a postcode beginning at the first of these words could be stored under. */
export function postcodeKeys([first = '', second]: string[]): string[] {
  const areas = AREAS.flatMap((shape) => shape.exec(first)?.[1] ?? []);
  // "N1 1" is a British code half typed, and not the area N11.
  const joins = second && !/^[a-z]{1,2}\d \d$/.test(`${first} ${second}`);
  return joins ? [first + second, first, ...areas] : [first, ...areas];
}
