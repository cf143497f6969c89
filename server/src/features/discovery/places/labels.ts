import type { Place, PlacePrecision } from '@mendlane/domain';
import { countryName } from './countries';
import type { Postcode, Town } from './queries';

const CHOICES = 8;

export type Choice = Place & { precision: PlacePrecision };

export const precisionOf = (found: Town | Postcode): PlacePrecision =>
  'code' in found && !found.rough ? 'postcode' : 'town';

function toPlace(found: Town | Postcode): Choice {
  const { name, region, country, lat, lng } = found;
  const names = [...new Set([name, region, countryName(country)])].filter(Boolean).join(', ');
  const label = 'code' in found ? `${found.code} ${names}` : names;
  return { label, lat, lng, country, precision: precisionOf(found) };
}

/** The first few as a list to choose from, with no label twice. */
export function toChoices(ranked: (Town | Postcode)[]): Choice[] {
  const choices: Choice[] = [];
  for (const found of ranked) {
    const place = toPlace(found);
    if (!choices.some(({ label }) => label === place.label)) choices.push(place);
    if (choices.length === CHOICES) break;
  }
  return choices;
}
