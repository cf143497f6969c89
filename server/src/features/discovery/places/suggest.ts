import type { Place, PlaceQuery } from '@mendlane/domain';
import type { Db } from '../../../db/database';
import { isCode } from './address';
import { countryKeys } from './countries';
import { foldWords, hasDigit, keyOf, keyOfWords, MOST_NAME_WORDS } from './fold';
import { toChoices } from './labels';
import { couldServe, postcodeKeys } from './postcodes';
import {
  findDeadEnd,
  postcodesKeyed,
  postcodesStarting,
  townsNamed,
  townsStarting,
  type Postcode,
  type Town,
} from './queries';
import { oneEditAway } from './typos';

const SHORTEST_QUERY = 2;
const ENOUGH_WITHOUT_TYPOS = 3;
const TYPO_DISCOUNT = 1000;

async function findPostcodes(db: Db, words: string[], country: string | null): Promise<Postcode[]> {
  const typed = words.slice(words.findIndex(hasDigit));
  const longestFirst = await postcodesKeyed(db, { keys: postcodeKeys(typed) });
  const whole = longestFirst.filter(
    (one) => one === longestFirst.find((first) => first.country === one.country),
  );
  const atHome = (postcode: Postcode) => postcode.country === country;
  if (whole.some(atHome)) return [...whole.filter(atHome), ...whole];

  const begun = await postcodesStarting(db, { prefix: words.join(''), country });
  return whole.length > 0 ? [...begun.filter(atHome), ...whole] : begun;
}

/** What may follow a town's name: its region, its country, or both. */
function qualifiersOf({ region, abbreviation, country }: Town): string[] {
  const countries = ['', ...countryKeys(country)];
  return [keyOf(region), keyOf(abbreviation), ''].flatMap((first) =>
    countries.map((last) => first + last),
  );
}

/** Reads "Portland, ME" with or without its comma, by trying each word as the name's last. */
async function findQualified(
  db: Db,
  words: string[],
  country: string | null,
  misspell?: (name: string) => string[],
): Promise<Town[]> {
  const lengths = words.slice(1, MOST_NAME_WORDS + 1).map((_, at) => at + 1);
  // The longest name is the likeliest, but has the most misspellings to look up.
  for (const length of misspell ? lengths : lengths.toReversed()) {
    const name = keyOfWords(words.slice(0, length));
    const keys = misspell?.(name) ?? [name];
    const typed = keyOfWords(words.slice(length));
    const towns = (await townsNamed(db, { keys, country })).filter((town) =>
      qualifiersOf(town).some((qualifier) => qualifier.startsWith(typed)),
    );
    if (towns.length > 0)
      return [...towns.filter((town) => qualifiersOf(town).includes(typed)), ...towns];
  }
  return [];
}

async function findTowns(db: Db, text: string, country: string | null): Promise<Town[]> {
  const words = foldWords(text).filter((word) => !hasDigit(word));
  const key = keyOfWords(words);
  if (key.length < SHORTEST_QUERY) return [];

  const [beforeComma = '', ...afterComma] = text.split(',');
  const hasComma = afterComma.length > 0;
  const [named, begun, qualified] = await Promise.all([
    townsNamed(db, { keys: [key], country }),
    townsStarting(db, { prefix: key, country }),
    findQualified(db, words, country),
  ]);
  const towns = [...named, ...begun];
  if (!hasComma && qualified.length === 0 && towns.length < ENOUGH_WITHOUT_TYPOS) {
    const keys = oneEditAway(key, await findDeadEnd(db, key));
    const mistyped = await townsNamed(db, { keys, country });
    towns.push(...mistyped.map((town) => ({ ...town, weight: town.weight / TYPO_DISCOUNT })));
  }
  towns.sort((a, b) => b.weight - a.weight);

  const found = hasComma ? [...qualified, ...towns] : [...towns, ...qualified];
  if (found.length > 0) return found;

  const deadEnd = await findDeadEnd(db, key);
  const mistyped = await findQualified(db, words, country, (name) => oneEditAway(name, deadEnd));
  // The table has no counties and no regions' local names, so an unknown one is passed over.
  return mistyped.length === 0 && hasComma ? findTowns(db, beforeComma, country) : mistyped;
}

/** The towns or postcodes that typed text could mean, best first. */
export async function suggestPlaces(db: Db, query: PlaceQuery): Promise<Place[]> {
  const country = query.country ?? null;
  const words = foldWords(query.q);
  if (words.join('').length < SHORTEST_QUERY) return [];
  const postcodes = words.some(hasDigit) ? await findPostcodes(db, words, country) : [];
  if (postcodes.length > 0 && words.every(isCode)) return toChoices(postcodes);

  // In "10115 Berlin" the town rules out New York's 10115.
  const towns = await findTowns(db, query.q, country);
  const agreeing = postcodes.filter(
    (postcode) => towns.length === 0 || towns.some((town) => couldServe(postcode, town)),
  );
  return toChoices(agreeing.length > 0 ? agreeing : towns);
}
