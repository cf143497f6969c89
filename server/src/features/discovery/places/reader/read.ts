// The one reader of typed places: text → mentions → readings → ranking → verdict.
import type { Db } from '../../../../db/database';
import { belongsTo } from '../countries';
import { findBegunAreas, findBegunTowns, findCountries, findNames, type Mention } from './mentions';
import { findMisspellings } from './misspellings';
import { findBegunPostcodes, findPostcodes } from './postcode-mentions';
import { isAbroad, rank, sizePoints, type Ranked, type Setting } from './ranking';
import { readingsOf } from './readings';
import type { Text } from './text';
import { isClear, isConfirmed } from './verdict';

const ENOUGH_WITHOUT_TYPOS = 3;
const MOST_MENTIONS = 500;

interface Understood {
  /** Best first. */
  readings: Ranked[];
  /** The first can be taken without asking. */
  clear: boolean;
}

/** A whole code is not completed further, unless it is foreign and starts one at home. */
async function findCodes(db: Db, text: Text, { purpose, home }: Setting): Promise<Mention[]> {
  const whole = await findPostcodes(db, text);
  const atHome = ({ place }: Mention) => place.country === home;
  if (purpose === 'address' || whole.some(atHome)) return whole;
  const begun = await findBegunPostcodes(db, text, home);
  return whole.length > 0 ? [...whole, ...begun.filter(atHome)] : begun;
}

/** Every mention is compared with every other, so a text of nothing but common names is cut short. */
function likeliest(mentions: Mention[], home: string | null): Mention[] {
  if (mentions.length <= MOST_MENTIONS) return mentions;
  const isNeeded = ({ place }: Mention) => Number(place.kind !== 'town' || place.country === home);
  return mentions
    .toSorted((a, b) => isNeeded(b) - isNeeded(a) || sizePoints(b) - sizePoints(a))
    .slice(0, MOST_MENTIONS);
}

function understand(text: Text, all: Mention[], setting: Setting): Understood {
  const { purpose, home } = setting;
  const found = likeliest(all, home);
  const mentions =
    purpose === 'address' && home
      ? found.filter(({ place }) => belongsTo(place, home))
      : [...found, ...findBegunAreas(text, found)];
  const readings = rank(readingsOf(text, [...mentions, ...findCountries(text, mentions)]), setting);
  return { readings, clear: isClear(text, readings, setting) };
}

function makesSense({ readings }: Understood, setting: Setting): boolean {
  const [best] = readings;
  if (!best || best.subject.place.kind === 'area') return false;
  const complete = readings.filter(({ leftOver }) => leftOver.length === 0);
  return (
    (isConfirmed(best, setting) && !best.startsOpen && !best.endsOpen) ||
    complete.some((one) => one.subject.match === 'exact' && !isAbroad(one, setting)) ||
    complete.length >= ENOUGH_WITHOUT_TYPOS
  );
}

/** What a search or an address could mean. Typos are considered only if it makes no sense as typed. */
export async function readPlace(db: Db, text: Text, setting: Setting): Promise<Understood> {
  const lookUps = [findNames(db, text), findCodes(db, text, setting)];
  if (setting.purpose === 'search') lookUps.push(findBegunTowns(db, text, setting.home));
  const found = (await Promise.all(lookUps)).flat();

  const asTyped = understand(text, found, setting);
  if (makesSense(asTyped, setting)) return asTyped;
  const mistyped = await findMisspellings(db, text, found);
  return mistyped.length > 0 ? understand(text, [...found, ...mistyped], setting) : asTyped;
}
