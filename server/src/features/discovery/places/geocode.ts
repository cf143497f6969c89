import { haversineKm, type PlacePrecision, type Point } from '@mendlane/domain';
import type { Db } from '../../../db/database';
import {
  followsHouseNumber,
  namesStreet,
  numbersUnit,
  readAddress,
  standsAlone,
  type Address,
} from './address';
import { hasDigit, keyOf } from './fold';
import { precisionOf, toChoices, type Choice } from './labels';
import { findMentions, narrowDown, type Mention } from './mentions';
import { couldServe, postcodeKeys } from './postcodes';
import { postcodesKeyed, type Postcode, type Town } from './queries';

const SAME_TOWN_KM = 15;
const SIZEABLE_SHARE = 1 / 10;

/** A position, or else the places to choose from, of which there may be none. */
type Geocoded = { position: Point; precision: PlacePrecision } | { choices: Choice[] };

const at = (found: Town | Postcode): Geocoded => ({
  position: { lat: found.lat, lng: found.lng },
  precision: precisionOf(found),
});

/** Everything that reads as one of the country's postcodes, last first. */
async function findPostcodes(db: Db, address: Address, country: string) {
  const { words } = address;
  const keysAt = words.map((word, start) =>
    hasDigit(word) && !numbersUnit(address, start) ? postcodeKeys(words.slice(start)) : [],
  );
  const known = await postcodesKeyed(db, { keys: keysAt.flat() });
  return keysAt
    .flatMap((keys, start) => {
      const postcode = known.find((one) => one.country === country && keys.includes(one.key));
      return postcode ? [{ ...postcode, start }] : [];
    })
    .reverse();
}

/** The towns that the likeliest name could mean. A named region rules out the others. */
function namesakes([best, ...others]: Mention[]): Mention[] {
  if (!best) return [];
  const same = ({ start, end, region }: Mention) =>
    start === best.start && end === best.end && region === best.region;
  return [best, ...others.filter(same)];
}

function byTown(mentions: Mention[]): Geocoded {
  const candidates = namesakes(mentions);
  const ask = { choices: toChoices(candidates.map(({ town }) => town)) };
  const [best] = candidates;
  if (!best?.placed || best.region === 'other') return ask;

  const [narrower] = candidates.flatMap((candidate) => narrowDown(candidate, mentions) ?? []);
  if (narrower) return at(narrower.town);

  if (best.region !== 'same' && (best.alsoRegion || followsHouseNumber(best))) return ask;
  const rivals = [
    ...candidates,
    ...mentions.filter(
      (other) => standsAlone(other) && other.end <= best.start && other.region === best.region,
    ),
  ];
  const hasRival = rivals.some(
    ({ town }) =>
      town.weight >= best.town.weight * SIZEABLE_SHARE &&
      haversineKm(town, best.town) > SAME_TOWN_KM,
  );
  return hasRival ? { choices: toChoices(rivals.map(({ town }) => town)) } : at(best.town);
}

/** Places an address by its postcode, else by its town, and asks when the text leaves doubt. */
export async function geocode(db: Db, text: string, country: string): Promise<Geocoded> {
  const address = readAddress(text);
  const { mentions, lastRegion, endsAt } = await findMentions(db, address, country);
  const postcodes = await findPostcodes(db, address, country);
  const named = namesakes(mentions).filter(({ placed, region }) => placed && region !== 'other');
  const towns = named.map(({ town }) => town);
  const townNear = (postcode: Postcode) => towns.find((town) => couldServe(postcode, town));
  const isOwnNameGiven = ({ name }: Postcode) =>
    address.phrases.some((phrase) => phrase.key === keyOf(name) && !namesStreet(phrase));
  const leadsTown = (start: number) =>
    named.some(
      (mention) => standsAlone(mention) && mention.start - mention.before.length === start,
    );

  // A house number can read as a postcode, so one needs its town's support or a postcode's place.
  const possible = postcodes.filter(
    ({ start }) => start > 0 || leadsTown(start) || address.words.every(hasDigit),
  );
  const confirmed = possible.find((postcode) => townNear(postcode) ?? isOwnNameGiven(postcode));
  if (confirmed) return at(confirmed.rough ? (townNear(confirmed) ?? confirmed) : confirmed);

  const stated = possible.find(({ start }) => endsAt(start) || leadsTown(start));
  if (!stated) return byTown(mentions);
  const contradicted = towns.length > 0 || (lastRegion ?? stated.region) !== stated.region;
  return contradicted ? { choices: toChoices([stated, ...towns]) } : at(stated);
}
