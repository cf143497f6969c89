import type { Db } from '../../../../db/database';
import { countriesNamed, countryKeys } from '../countries';
import { hasDigit, isUnspaced, keyOf } from '../fold';
import type { Area, Found, Known, Town } from '../known';
import { areasNamed, townsNamed, townsStarting } from '../queries';
import { isBreak, lengthOf, wordAfter, wordBefore, type Phrase, type Text } from './text';

/** A place that some words of the text could name. */
export interface Mention extends Phrase {
  place: Known;
  match: 'exact' | 'begun' | 'mistyped';
  /** Found by another name than the one that it is shown by. */
  alias?: boolean;
}

export const mentionOf = (
  { words, key, start, end }: Phrase,
  place: Known & { alias?: boolean },
  match: Mention['match'] = 'exact',
): Mention => ({ words, key, start, end, place, match, alias: place.alias });

const area = (country: string, regionCode = ''): Area => ({
  kind: 'area',
  country,
  regionCode,
  county: false,
});

const matching = (phrases: Phrase[], found: Found<Known>[]) =>
  phrases.flatMap((phrase) =>
    found.filter(({ key }) => key === phrase.key).map((place) => mentionOf(phrase, place)),
  );

/** Two letters or one character amid other words are some town's name too often by chance. */
const couldNameTown = (text: Text, phrase: Phrase) =>
  lengthOf(phrase) === text.words.length ||
  (isUnspaced(phrase.key) ? lengthOf(phrase) > 1 : phrase.key.length > 2);

export const isAbbreviation = (key: string): boolean => /^[a-z]{1,3}$/.test(key);

/** An abbreviation only says where something else is. The 北 of 北1条 is not the ward 北区. */
const couldNameArea = (text: Text, phrase: Phrase) =>
  isUnspaced(phrase.key)
    ? lengthOf(phrase) > 1 || !wordBefore(text, phrase) || !wordAfter(text, phrase)
    : text.words.length > 1 || !isAbbreviation(phrase.key);

/** Every town, region and county that is named in full. */
export async function findNames(db: Db, text: Text): Promise<Mention[]> {
  const names = text.phrases.filter(({ key }) => /\D/.test(key));
  if (names.length === 0) return [];
  const ofAreas = names.filter((phrase) => couldNameArea(text, phrase));
  const ofTowns = names.filter((phrase) => couldNameTown(text, phrase));
  const [towns, areas] = await Promise.all([
    townsNamed(db, { keys: ofTowns.map(({ key }) => key) }),
    ofAreas.length > 0 ? areasNamed(db, { keys: ofAreas.map(({ key }) => key) }) : [],
  ]);
  return [...matching(ofTowns, towns), ...matching(ofAreas, areas)];
}

/** The likeliest towns whose names start as the text ends. */
export async function findBegunTowns(db: Db, text: Text, home: string | null): Promise<Mention[]> {
  const last = text.phrases.findLast(
    (phrase) => phrase.end === text.words.length && isBreak(wordBefore(text, phrase)),
  );
  if (!last || last.key.length < 2 || hasDigit(last.key)) return [];
  const towns = await townsStarting(db, { prefix: last.key, country: home });
  return towns.map((town) => mentionOf(last, town, 'begun'));
}

/** Any country by its English name, and those of the places found in the other ways too. */
export function findCountries(text: Text, found: Mention[]): Mention[] {
  if (text.words.length === 1) return [];
  const countries = [...new Set(found.map(({ place }) => place.country))];
  return text.phrases.flatMap((phrase) => {
    const own = countries.filter((country) => countryKeys(country).includes(phrase.key));
    const named = new Set([...own, ...countriesNamed(phrase.key)]);
    return [...named].map((country) => mentionOf(phrase, area(country)));
  });
}

/** The regions and countries of the towns found whose names start as the text ends. */
export function findBegunAreas(text: Text, found: Mention[]): Mention[] {
  const followed = found.filter(({ end }) => end < text.words.length);
  const towns = followed.map(({ place }) => place).filter((place) => place.kind === 'town');
  const onePer = (group: (town: Town) => string) => [
    ...new Map(towns.map((town) => [group(town), town])).values(),
  ];
  const areas = [
    ...onePer(({ country }) => country).map(({ country }) => ({
      place: area(country),
      keys: countryKeys(country),
    })),
    ...onePer(({ country, regionCode }) => country + regionCode).map((town) => ({
      place: area(town.country, town.regionCode),
      keys: [keyOf(town.region)],
    })),
  ];
  return text.phrases
    .filter(({ start, end }) => start > 0 && end === text.words.length)
    .flatMap((last) =>
      areas
        .filter(({ keys }) => keys.some((key) => key.startsWith(last.key)))
        .map(({ place }) => mentionOf(last, place, 'begun')),
    );
}
