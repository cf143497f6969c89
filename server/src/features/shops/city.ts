import { EARTH_RADIUS_KM, type Point } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/database';

const PEOPLE_PER_SQUARE_KM = 4000;

/**
 * The largest city of a town's region that spreads as far as a position, or else that town. The
 * place table lists boroughs such as Brooklyn as towns, and has no borders to tell them by.
 */
export async function cityAround(db: Db, { lat, lng }: Point, townId: number): Promise<number> {
  const km = sql`(unit_vector(city.lat, city.lng) <-> unit_vector(${lat}, ${lng})) * ${EARTH_RADIUS_KM}`;
  const city = await db
    .selectFrom(['towns as town', 'towns as city'])
    .select('city.id')
    .where('town.id', '=', townId)
    .whereRef('city.country', '=', 'town.country')
    .whereRef('city.regionCode', '=', 'town.regionCode')
    .whereRef('city.population', '>', 'town.population')
    .where('city.district', '=', false)
    .where(km, '<=', sql`sqrt(city.population / pi() / ${PEOPLE_PER_SQUARE_KM})`)
    .orderBy('city.population', 'desc')
    .limit(1)
    .executeTakeFirst();
  return city?.id ?? townId;
}
