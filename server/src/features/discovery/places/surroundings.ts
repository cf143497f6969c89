import { haversineKm, type Point } from '@mendlane/domain';
import type { Db } from '../../../db/database';
import { townsAround } from './queries';

const IN_COUNTRY_KM = 200;

/**
 * The time zone at a position, and the town that it belongs to. The country's own towns are
 * preferred, since the nearest may lie over a border and keep another time.
 */
export async function surroundingsOf(
  db: Db,
  position: Point,
  country: string,
): Promise<{ timezone: string; townId: number }> {
  const own = await townsAround(db, position, { country, km: IN_COUNTRY_KM });
  const inCountry = own[0] && haversineKm(own[0], position) <= IN_COUNTRY_KM;
  const [nearest, ...others] = inCountry ? own : await townsAround(db, position);
  if (!nearest) throw new Error('The place table is empty');

  // A town's radius grows with the root of its population, so a city claims its own outskirts.
  const radiiAway = (town: typeof nearest) =>
    haversineKm(town, position) / Math.sqrt(town.population + 1);
  const home = others.reduce(
    (best, town) => (radiiAway(town) < radiiAway(best) ? town : best),
    nearest,
  );
  return { timezone: nearest.timezone, townId: home.id };
}
