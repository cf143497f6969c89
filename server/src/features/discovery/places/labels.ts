import type { Place } from '@mendlane/domain';
import { countryName } from './countries';
import type { Postcode, Town } from './queries';

const CHOICES = 8;

function toPlace(found: Town | Postcode): Place {
  const { name, region, country, lat, lng } = found;
  const names = [...new Set([name, region, countryName(country)])].filter(Boolean).join(', ');
  return { label: 'code' in found ? `${found.code} ${names}` : names, lat, lng, country };
}

/** The first few as a list to choose from, with no label twice. */
export function toChoices(ranked: (Town | Postcode)[]): Place[] {
  const choices: Place[] = [];
  for (const found of ranked) {
    const place = toPlace(found);
    if (!choices.some(({ label }) => label === place.label)) choices.push(place);
    if (choices.length === CHOICES) break;
  }
  return choices;
}
