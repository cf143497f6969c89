import { originOf, type Place, type SuggestionQuery } from '@mendlane/domain';
import type { Db } from '../../../db/database';
import { hasDigit, isUnspaced } from './fold';
import { firstChoices, toPlace, type Choice } from './labels';
import { isAbroad, type Ranked, type Setting } from './reader/ranking';
import { readPlace } from './reader/read';
import { isOutward, splitText, type Text } from './reader/text';

const SHORTEST_QUERY = 2;
/** As the "LG" of "1012 LG". */
const MOST_LETTERS_IN_CODE = 2;

interface Suggested {
  places: Place[];
  postcodeUnknown: boolean;
}

/** Whether the text has a postcode, street or district, of which only the town is known. */
function losesDetail({ words }: Text, { subject, leftOver }: Ranked): boolean {
  const isNumbered = (at: number) =>
    hasDigit(words[at]?.folded ?? '') &&
    (subject.place.kind === 'postcode' || at < subject.start || at >= subject.end);
  return (
    [...words.keys()].some(isNumbered) ||
    leftOver.some((at) => !isOutward({ start: at, end: at + 1 }, subject))
  );
}

function toSuggestion(text: Text, reading: Ranked, setting: Setting): Choice {
  const choice = toPlace(reading.place);
  if (choice.precision === 'town' && losesDetail(text, reading))
    choice.centreOf = reading.place.name;
  if (reading.place.kind === 'postcode' && isAbroad(reading, setting))
    choice.foreignPostcode = true;
  return choice;
}

const readsAsPostcode = (words: string[]) =>
  words.some(hasDigit) &&
  words.every(
    (word) => hasDigit(word) || (word.length <= MOST_LETTERS_IN_CODE && !isUnspaced(word)),
  );

/** The towns or postcodes that typed text could mean, best first. */
export async function suggestPlaces(db: Db, query: SuggestionQuery): Promise<Suggested> {
  const text = splitText(query.q);
  const words = text.words.map(({ folded }) => folded);
  if (words.join('').length < SHORTEST_QUERY && !words.some(isUnspaced)) {
    return { places: [], postcodeUnknown: false };
  }

  const setting: Setting = {
    purpose: 'search',
    home: query.country ?? null,
    near: originOf(query),
  };
  const { readings, clear } = await readPlace(db, text, setting);
  const places = firstChoices(readings, (reading) => toSuggestion(text, reading, setting));
  if (clear && places[0]) places[0].clearlyBest = true;
  const onlyForeign = readings.every((reading) => isAbroad(reading, setting));
  return { places, postcodeUnknown: readsAsPostcode(words) && onlyForeign && !clear };
}
