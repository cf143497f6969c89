import { haversineKm } from '@mendlane/domain';
import type { Db } from '../../../db/database';
import { isCode, namesStreet, standsAlone, type Address, type Phrase } from './address';
import { belongsTo, countryKeys } from './countries';
import { keyOf } from './fold';
import { regionsOf, townsNamed, type Town } from './queries';

const SHORTEST_NAME = 3;
const SURROUNDINGS_KM = 60;

/** A town that some words of an address could name. */
export interface Mention extends Phrase {
  town: Town;
  /** Whether the address goes on to name this town's region, another one, or none. */
  region: 'same' | 'other' | 'unnamed';
  /** It stands where a town's name does, not inside a street's or a building's. */
  placed: boolean;
  /** The words may mean a region that this town is not in, as "Washington" may. */
  alsoRegion: boolean;
}

interface Reading {
  /** Likeliest first. */
  mentions: Mention[];
  /** The region that the address closes with. */
  lastRegion: string | undefined;
  /** Whether only codes, a region and the country come from this word on. */
  endsAt: (position: number) => boolean;
}

const standing = ({ region, placed }: Mention): number =>
  Number(placed) + Number(placed && region === 'same');

export async function findMentions(
  db: Db,
  { words, phrases }: Address,
  country: string,
): Promise<Reading> {
  const regions = (await regionsOf(db, country)).flatMap(({ name, abbreviation }) => {
    const keys = [keyOf(name), keyOf(abbreviation)];
    return phrases.filter(({ key }) => keys.includes(key)).map((phrase) => ({ ...phrase, name }));
  });
  const countries = phrases.filter(({ key }) => countryKeys(country).includes(key));
  const areas = [...regions, ...countries];
  const endsAt = (position: number) =>
    words.every(
      (word, at) =>
        at < position || isCode(word) || areas.some(({ start, end }) => start <= at && at < end),
    );

  // "York" in "New York" and "Wales" in "New South Wales" name no town.
  const isPartOfArea = ({ start, end }: Phrase) =>
    areas.some(
      (area) => area.start <= start && end <= area.end && end - start < area.end - area.start,
    );
  const names = phrases.filter(
    (phrase) => phrase.key.length >= SHORTEST_NAME && !namesStreet(phrase) && !isPartOfArea(phrase),
  );
  const towns = await townsNamed(db, { keys: names.map(({ key }) => key), country: null });

  const mentions = names.flatMap((phrase) => {
    const following = regions.filter(({ start }) => start >= phrase.end).map(({ name }) => name);
    const unmatched = following.length > 0 ? 'other' : 'unnamed';
    const namesake = regions.find(({ start, end }) => start === phrase.start && end === phrase.end);
    const placed = standsAlone(phrase) || endsAt(phrase.end);
    return towns
      .filter((town) => town.key === phrase.key && belongsTo(town, country))
      .map((town): Mention => ({
        ...phrase,
        town,
        placed,
        alsoRegion: namesake !== undefined && !town.region.includes(namesake.name),
        region: following.includes(town.region) ? 'same' : unmatched,
      }));
  });
  mentions.sort((a, b) => standing(b) - standing(a) || b.end - a.end || a.start - b.start);
  const closing = regions.findLast(
    (region) => endsAt(region.end) && standsAlone(region) && !isPartOfArea(region),
  );
  return { mentions, lastRegion: closing?.name, endsAt };
}

/** In "Imola, Bologna" the last name is only the surroundings of the town that is meant. */
export const narrowDown = (chosen: Mention, mentions: Mention[]): Mention | undefined =>
  mentions.find(
    (mention) =>
      mention.end <= chosen.start &&
      mention.town.id !== chosen.town.id &&
      standsAlone(mention) &&
      haversineKm(mention.town, chosen.town) <= SURROUNDINGS_KM,
  );
