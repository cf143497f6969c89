import { haversineKm } from '@mendlane/domain';
import type { Db } from '../../../../db/database';
import { hasDigit, keyOf } from '../fold';
import { areaOf, fitsFormat, possibleAreas } from '../postcode-formats';
import { postcodesKeyed, postcodesStarting, type FoundPostcode } from '../postcode-queries';
import { numbersHouse } from './edges';
import { mentionOf, type Mention } from './mentions';
import { lengthOf, overlaps, type Phrase, type Text } from './text';

/** A shop further than this from where the table has its code has mistyped it. */
const BELIEVABLE_KM = 50;

const possibleCodes = ({ phrases }: Text) =>
  phrases.filter(({ words }) => words.length <= 2 && hasDigit(words[0] ?? ''));

/** The last words with the form of one of the country's postcodes, whether or not it is known. */
export const statedPostcode = (text: Text, country: string): Phrase | undefined =>
  possibleCodes(text)
    .filter((code) => fitsFormat(code.words, country) && !numbersHouse(text, code, country))
    .sort((a, b) => b.end - a.end)[0];

function isTypedAs({ key, country }: FoundPostcode, typed: Phrase): boolean {
  const isOneCode = lengthOf(typed) === 1 || fitsFormat(typed.words, country);
  return (key === typed.key || key === areaOf(typed.key, country)) && isOneCode;
}

const mostExactFirst = (a: FoundPostcode, b: FoundPostcode) =>
  Number(a.rough) - Number(b.rough) ||
  b.key.length - a.key.length ||
  Number(a.learned) - Number(b.learned);

/** Of each country's rows for one typed code, the one that places it best. */
function bestByCountry(rows: FoundPostcode[]): FoundPostcode[] {
  const compatriots = (row: FoundPostcode) => rows.filter(({ country }) => country === row.country);
  const believable = rows
    .filter(
      (row) =>
        !row.learned ||
        compatriots(row).every(
          (other) => other.learned || haversineKm(row, other) <= BELIEVABLE_KM,
        ),
    )
    .sort(mostExactFirst);
  return believable.filter((row) => row === believable.find((one) => one.country === row.country));
}

/** Every known postcode in the text. The name that the post gives it is a mention of it too. */
export async function findPostcodes(db: Db, text: Text): Promise<Mention[]> {
  const codes = possibleCodes(text);
  if (codes.length === 0) return [];
  const keys = codes.flatMap(({ key }) => [key, ...possibleAreas(key)]);
  const rows = await postcodesKeyed(db, { keys });
  const found = codes.flatMap((code) =>
    bestByCountry(rows.filter((row) => isTypedAs(row, code))).map((row) => ({ code, row })),
  );
  // The "1234" of "02134-1234" is no code of its own.
  const isPartOfLonger = (code: Phrase) =>
    found.some((other) => overlaps(other.code, code) && lengthOf(other.code) > lengthOf(code));
  return found
    .filter(({ code }) => !isPartOfLonger(code))
    .flatMap(({ code, row }) => {
      const name = keyOf(row.name);
      const names = text.phrases.filter(({ key }) => key === name && !hasDigit(key));
      return [code, ...names].map((phrase) => mentionOf(phrase, row));
    });
}

/** The first postcodes that start with the whole text. */
export async function findBegunPostcodes(db: Db, text: Text, home: string | null) {
  const whole = possibleCodes(text).find((code) => lengthOf(code) === text.words.length);
  if (!whole) return [];
  const rows = await postcodesStarting(db, { prefix: whole.key, country: home });
  return rows.map((row) => mentionOf(whole, row, 'begun'));
}
