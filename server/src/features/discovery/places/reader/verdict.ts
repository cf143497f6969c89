import { haversineKm } from '@mendlane/domain';
import { hasDigit } from '../fold';
import { writesCodeFirst } from '../postcode-formats';
import type { Mention } from './mentions';
import { isAbroad, isNearby, sizePoints, type Ranked, type Setting } from './ranking';
import { isOutward, type Text } from './text';

const SAME_PLACE_KM = 15;
/** The points by which the best must lead. A shop's pin lasts longer than a search. */
const CLEAR_LEAD = { search: 1.3, address: 1.7 };
const PEOPLE = { town: 15_000, city: 100_000, metropolis: 1_000_000 };
/** The lead in size by which a metropolis is clear even of a namesake at home, as Berlin is. */
const DWARFING_POINTS = 2;

/** Something else in the text points to the same place. The country that was assumed does not. */
export const isConfirmed = ({ qualifiers }: Ranked, { home }: Setting): boolean =>
  qualifiers.some(
    ({ place }) => place.kind !== 'area' || place.regionCode !== '' || place.country !== home,
  );

const isExpected = (reading: Ranked, setting: Setting) =>
  !isAbroad(reading, setting) || isNearby(reading, setting);

/**
 * The table lacks many districts and villages, so a lone match may be only the namesake of one. The
 * less direct the match, the larger a town must be to be taken on its name alone.
 */
function peopleNeeded(reading: Ranked, setting: Setting): number {
  const { match, alias } = reading.subject;
  const expected = isExpected(reading, setting);
  if (match !== 'exact') {
    if (setting.purpose === 'address' || (alias && match === 'mistyped')) return Infinity;
    return expected ? PEOPLE.city : PEOPLE.metropolis;
  }
  if (!expected) return PEOPLE.city;
  return reading.leftOver.length > 0 ? PEOPLE.town : 0;
}

function isBelievable(best: Ranked, setting: Setting): boolean {
  const { place, match, key } = best.subject;
  const confirmed = isConfirmed(best, setting);
  if (place.kind === 'area') return false;
  if (place.kind === 'postcode') {
    // Many countries use the same numbers.
    return match === 'exact' && (isExpected(best, setting) || confirmed || /\D/.test(key));
  }

  const wellKnown = place.population >= peopleNeeded(best, setting);
  if (best.besideCode && wellKnown) return true;
  if (best.endsOpen) return best.besideCode && confirmed;
  if (best.startsOpen) return confirmed;
  // What follows a postcode is the post's own name for the town.
  const isPostTown = best.besideCode && writesCodeFirst(place.country) && match === 'exact';
  return confirmed || wellKnown || isPostTown;
}

/** As in "Newport, Gwent": what follows the town is unknown, and could pick any of its namesakes. */
const hasUnreadQualifier = ({ words }: Text, { leftOver, subject }: Ranked) =>
  leftOver.some(
    (at) => !hasDigit(words[at]?.folded ?? '') && isOutward({ start: at, end: at + 1 }, subject),
  );

const dwarfs = (larger: Mention, smaller: Mention) =>
  larger.place.kind === 'town' &&
  larger.place.population >= PEOPLE.metropolis &&
  sizePoints(larger) - sizePoints(smaller) >= DWARFING_POINTS;

function isRival(other: Ranked, best: Ranked, text: Text, setting: Setting): boolean {
  if (haversineKm(other.place, best.place) <= SAME_PLACE_KM) return false;
  // "Main St Albany, New York" and "Rue de Versailles, Paris" have the same form.
  if (other.explained > best.explained && !other.endsOpen && !best.besideCode) return true;

  const onSameTerms =
    other.explained === best.explained &&
    other.subject.start === best.subject.start &&
    other.subject.end === best.subject.end;
  if (onSameTerms) {
    const { match, alias, place } = other.subject;
    if (match === 'exact' && hasUnreadQualifier(text, best)) return true;
    if (dwarfs(best.subject, other.subject)) return false;
    // "Aach" is a town, and not only the start of Aachen.
    const isPlainMatch =
      place.kind === 'town' && match === 'exact' && !alias && isExpected(other, setting);
    if (isPlainMatch && (best.subject.alias || best.subject.match !== 'exact')) return true;
  }
  return best.score - other.score < CLEAR_LEAD[setting.purpose];
}

/** Whether the first reading can be taken without asking. */
export function isClear(text: Text, [best, ...others]: Ranked[], setting: Setting): boolean {
  if (!best || best.contradicted || !isBelievable(best, setting)) return false;
  return !others.some((other) => isRival(other, best, text, setting));
}
