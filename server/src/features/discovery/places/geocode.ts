import type { PlacePrecision, Point } from '@mendlane/domain';
import type { Db } from '../../../db/database';
import { firstChoices, toPlace, type Choice } from './labels';
import { readPlace } from './reader/read';
import { splitText } from './reader/text';

/** A position, or else the places to choose from, of which there may be none. */
type Geocoded = { position: Point; precision: PlacePrecision } | { choices: Choice[] };

/** Places an address at its postcode or town, and asks when the text leaves doubt. */
export async function geocode(db: Db, address: string, country: string): Promise<Geocoded> {
  const setting = { purpose: 'address', home: country } as const;
  const { readings, clear } = await readPlace(db, splitText(address), setting);
  // A region's largest town is somewhere to look from, but no guess at where a shop is.
  const named = readings.filter(({ subject: { place } }) => place.kind !== 'area' || place.county);
  const choices = firstChoices(named, ({ place }) => toPlace(place));
  if (!clear || !choices[0]) return { choices };
  const [{ lat, lng, precision }] = choices;
  return { position: { lat, lng }, precision };
}
