import type { Place, PlacePrecision } from '@mendlane/domain';
import { countryName } from './countries';
import type { Postcode, Town } from './known';

const CHOICES = 8;

export type Choice = Place & { precision: PlacePrecision };

export function toPlace(found: Town | Postcode): Choice {
  const { name, region, country, lat, lng } = found;
  const [, ...around] = new Set([name, region, countryName(country)]);
  const county = found.kind === 'town' && found.county !== name ? found.county : '';
  const names = [name, county, ...around].filter(Boolean).join(', ');
  const label = found.kind === 'postcode' ? `${found.code} ${names}` : names;
  const precision = found.kind === 'postcode' && !found.rough ? 'postcode' : 'town';
  return { label, lat, lng, country, precision };
}

/** The first few as a list to choose from, with no label twice. */
export function firstChoices<Item>(ranked: Item[], toChoice: (item: Item) => Choice): Choice[] {
  const choices: Choice[] = [];
  for (const item of ranked) {
    const choice = toChoice(item);
    if (!choices.some(({ label }) => label === choice.label)) choices.push(choice);
    if (choices.length === CHOICES) break;
  }
  return choices;
}
