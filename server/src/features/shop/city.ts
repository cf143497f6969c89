import { EARTH_RADIUS_KM, type Point } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/database';

const PEOPLE_PER_SQUARE_KM = 4000;
const OUTSKIRTS_KM = 30;

/**
 * The town that a shop is listed under: the region's largest city that spreads as far as the shop,
 * else the given town if it is near, else the nearest. The place table lists boroughs such as
 * Brooklyn as towns, and has no borders to tell them by.
 */
export async function cityAround(db: Db, { lat, lng }: Point, townId: number): Promise<number> {
  const km = sql`(unit_vector(city.lat, city.lng) <-> unit_vector(${lat}, ${lng})) * ${EARTH_RADIUS_KM}`;
  const radiusKm = sql`sqrt(city.population / pi() / ${PEOPLE_PER_SQUARE_KM})`;
  const city = await db
    .selectFrom(['towns as town', 'towns as city'])
    .select('city.id')
    .where('town.id', '=', townId)
    .whereRef('city.country', '=', 'town.country')
    .whereRef('city.regionCode', '=', 'town.regionCode')
    .where('city.district', '=', false)
    .orderBy(sql`case when ${km} <= ${radiusKm} then city.population else 0 end`, 'desc')
    .orderBy(sql`(city.id = town.id and ${km} <= ${OUTSKIRTS_KM})`, 'desc')
    .orderBy(km)
    .limit(1)
    .executeTakeFirstOrThrow();
  return city.id;
}
