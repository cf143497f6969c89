import { haversineKm, type Point } from '@mendlane/domain';
import type { Db } from '../../../db/database';
import { MOST_TOWNS_AROUND, townsAround, townsNear } from './queries';

const IN_COUNTRY_KM = 200;
/** Where towns lie thick, this already holds enough, and spares ranking thousands. */
const FIRST_LOOK_KM = 50;

async function nearestTowns(db: Db, { lat, lng }: Point, country: string) {
  const position = { lat, lng };
  const isWithin = (km: number, town?: Point) => town && haversineKm(town, position) <= km;
  const close = await townsNear(db, position, country, FIRST_LOOK_KM);
  if (isWithin(FIRST_LOOK_KM, close[MOST_TOWNS_AROUND - 1])) return close;
  const own = await townsNear(db, position, country, IN_COUNTRY_KM);
  return isWithin(IN_COUNTRY_KM, own[0]) ? own : townsAround(db, position);
}

/**
 * The time zone at a position, and the town that it belongs to. The country's own towns are
 * preferred, since the nearest may lie over a border and keep another time.
 */
export async function surroundingsOf(
  db: Db,
  position: Point,
  country: string,
): Promise<{ timezone: string; townId: number }> {
  const [nearest, ...others] = await nearestTowns(db, position, country);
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
