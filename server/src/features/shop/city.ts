import { EARTH_RADIUS_KM, type Point } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { prepare, type Placeholders } from '../../db/prepare';

const PEOPLE_PER_SQUARE_KM = 4000;
const OUTSKIRTS_KM = 30;

const findCity = prepare(
  (_, { lat, lng, townId }: Placeholders<Point & { townId: number }>) => sql<{ id: number }>`
    select id from (
      select id, population,
        sqrt(population / pi() / ${sql.lit(PEOPLE_PER_SQUARE_KM)}) as radius_km,
        (unit_vector(lat, lng) <-> (select unit_vector(${lat}, ${lng}))) * ${sql.lit(EARTH_RADIUS_KM)} as km
      from towns
      where (country, region_code) = (select country, region_code from towns where id = ${townId})
        and not district
      offset 0
    ) as city
    order by case when km <= radius_km then population else 0 end desc,
      (id = ${townId} and km <= ${sql.lit(OUTSKIRTS_KM)}) desc, km
    limit 1`,
);

/**
 * The town that a shop is listed under: the region's largest city that spreads as far as the shop,
 * else the given town if it is near, else the nearest. The place table lists boroughs such as
 * Brooklyn as towns, and has no borders to tell them by.
 */
export async function cityAround(db: Db, { lat, lng }: Point, townId: number): Promise<number> {
  const [city] = await findCity(db, { lat, lng, townId });
  return city?.id ?? townId;
}
