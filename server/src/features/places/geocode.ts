import { haversineKm, type Place, type Point } from '@mendlane/domain';
import type { Db } from '../../db/database';
import { namesStreet, readAddress, type Address } from './address';
import { hasDigit, keyOf } from './fold';
import { toChoices } from './labels';
import { findMentions, narrowDown, type Mention } from './mentions';
import { postcodeKeys } from './postcode-keys';
import { postcodesKeyed, type Postcode } from './queries';

const POSTCODE_REACH_KM = 50;
const SAME_TOWN_KM = 15;
const SIZEABLE_SHARE = 1 / 10;

/** A position, or else the places to choose from, of which there may be none. */
export type Geocoded = { position: Point } | { choices: Place[] };

const at = ({ lat, lng }: Point): Geocoded => ({ position: { lat, lng } });

/** Everything that reads as one of the country's postcodes, last first. */
async function findPostcodes(db: Db, { words }: Address, country: string) {
  const keysAt = words.map((word, start) =>
    hasDigit(word) ? postcodeKeys(words.slice(start)) : [],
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

  const hasRival = candidates.some(
    ({ town }) =>
      town.weight >= best.town.weight * SIZEABLE_SHARE &&
      haversineKm(town, best.town) > SAME_TOWN_KM,
  );
  return hasRival ? ask : at(best.town);
}

/** Places an address by its postcode, else by its town, and asks when the text leaves doubt. */
export async function geocode(db: Db, text: string, country: string): Promise<Geocoded> {
  const address = readAddress(text);
  const { mentions, endsAt } = await findMentions(db, address, country);
  const postcodes = await findPostcodes(db, address, country);
  const towns = namesakes(mentions)
    .filter(({ placed }) => placed)
    .map(({ town }) => town);

  // A house number can read as a postcode, so one counts only beside its town or at the end.
  const isBorneOut = (postcode: Postcode) =>
    towns.some((town) => haversineKm(town, postcode) <= POSTCODE_REACH_KM) ||
    address.phrases.some((phrase) => phrase.key === keyOf(postcode.name) && !namesStreet(phrase));
  const leadsStreet = (start: number) =>
    start === 0 && !endsAt(1) && !mentions.some((mention) => mention.placed && mention.start <= 2);
  const confirmed = postcodes.find(
    (postcode) => !leadsStreet(postcode.start) && isBorneOut(postcode),
  );
  if (confirmed) return at(confirmed);

  const last = postcodes.find(
    ({ start }) => endsAt(start) && (start > 0 || address.words.length <= 2),
  );
  if (!last) return byTown(mentions);
  return towns.length > 0 ? { choices: toChoices([last, ...towns]) } : at(last);
}
