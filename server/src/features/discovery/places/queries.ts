import { EARTH_RADIUS_KM, toRadians, type Bounds, type Point } from '@mendlane/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db, PlainTrx } from '../../../db/database';
import { opaqueList, prepare, type Placeholders } from '../../../db/prepare';
import { isUnspaced } from './fold';
import type { Area, Found, Town } from './known';

interface Begun {
  prefix: string;
  country: string | null;
}

const MOST_BEGUN = sql.lit(24);

// Only picks the few that are worth ranking.
const likelihoodIn = (country: RawBuilder<string | null>) => sql`
  (population + 100)::float8
    * case when country = ${country} then 50 else 1 end
    / case when alias then 30 else 1 end`;

const TOWNS = sql`(
  select 'town' as kind, towns.id, towns.name, county, coalesce(regions.name, '') as region,
    region_code, towns.country, lat, lng, population
  from towns
  left join regions on (regions.country, regions.code) = (towns.country, towns.region_code)
) as town`;

const townsOf = (names: RawBuilder<unknown>) => sql<Found<Town>>`
  select town.*, key, alias from (${names}) as names join ${TOWNS} on town.id = names.town_id
  order by town.id`;

export const townsById = prepare(
  (_, { ids }: Placeholders<{ ids: number[] }>) =>
    sql<Town>`select * from ${TOWNS} where id = any(${ids})`,
);

export const townsNamed = prepare((_, { keys }: Placeholders<{ keys: string[] }>) =>
  townsOf(sql`select * from town_names where key = any(${opaqueList(keys, 'text')})`),
);

const regionsNamed = prepare(
  (_, { keys }: Placeholders<{ keys: string[] }>) => sql<Found<Town> & Bounds & { code: string }>`
    select town.*, key, area.code, south, west, north, east
    from region_names
    join regions as area using (country, code)
    join ${TOWNS} on town.id = area.largest_town_id
    where key = any(${opaqueList(keys, 'text')})`,
);

export const areasNamed = async (db: Db, names: { keys: string[] }): Promise<Found<Area>[]> =>
  (await regionsNamed(db, names)).map(({ key, code, south, west, north, east, ...town }) => ({
    kind: 'area',
    key,
    country: town.country,
    regionCode: town.regionCode,
    county: code !== town.regionCode,
    bounds: { south, west, north, east },
    largestTown: town,
  }));

/** A text that Postgres could see would make it plan each call anew. */
const opaque = (text: RawBuilder<string>) => sql`(select ${text}::text)`;

const unknownStarts = prepare(
  (_, { key }: Placeholders<{ key: string }>) => sql<{ start: string }>`
    select start
    from generate_series(1, length(${opaque(key)})) as letters, left(${key}, letters) as start
    where starts_with((select min(key) from town_names where key >= start), start) is not true
    order by letters limit 1`,
);

/** The shortest start of a key that begins no town's name. */
export const findDeadEnd = async (db: Db, key: string): Promise<string | undefined> =>
  (await unknownStarts(db, { key }))[0]?.start;

// Large cities have so many aliases that a few letters would start one of each.
const startingWithMore = prepare((_, { prefix, country }: Placeholders<Begun>) =>
  townsOf(sql`
    select * from town_names
    where key > ${opaque(prefix)} and key < ${opaque(prefix)} || chr(1114111)
      and (not alias or octet_length(${opaque(prefix)}) > 3)
    order by ${likelihoodIn(country)} desc limit ${MOST_BEGUN}`),
);

// Two letters start thousands of names, so the largest at home and anywhere come from indexes.
const startingWithTwo = prepare((_, { prefix, country }: Placeholders<Begun>) => {
  const largest = (wanted: RawBuilder<unknown>) => sql`(
    select *, ${likelihoodIn(country)} as likelihood from town_names
    where left(key, 2) = ${prefix} and length(key) > 2 and not alias and ${wanted}
    order by population desc limit ${MOST_BEGUN})`;
  return townsOf(sql`
    ${largest(sql`country = ${country}`)} union ${largest(sql`true`)}
    order by likelihood desc limit ${MOST_BEGUN}`);
});

export function townsStarting(db: Db, begun: Begun): Promise<Found<Town>[]> {
  const isTwoLetters = begun.prefix.length === 2 && !isUnspaced(begun.prefix);
  return (isTwoLetters ? startingWithTwo : startingWithMore)(db, begun);
}

/** Makes loads and imports take turns. Readers never wait. */
export async function lockPlaces(trx: PlainTrx): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('load places'))`.execute(trx);
}

/** The cosine of the angle to a town, at a fraction of the cost of a `unit_vector` for each. */
const closenessTo = ({ lat, lng }: Placeholders<Point>) => sql`
  sin(radians(lat)) * (select sind(${lat}))
    + cos(radians(lat)) * (select cosd(${lat})) * cos(radians(lng - ${lng}))`;

export const MOST_TOWNS_AROUND = 200;

const nearestFirst = (db: Db, position: Placeholders<Point>) =>
  db
    .selectFrom('towns')
    .select(['id', 'lat', 'lng', 'population', 'timezone'])
    .where(sql<boolean>`not district`)
    .orderBy(closenessTo(position), 'desc')
    .limit(sql.lit(MOST_TOWNS_AROUND));

export const townsAround = prepare(nearestFirst);

const townsInBox = prepare(
  (
    db,
    box: Placeholders<Point & { country: string; south: number; north: number; spread: number }>,
  ) =>
    nearestFirst(db, box)
      .where('country', '=', box.country)
      .where((eb) => eb.between('lat', box.south, box.north))
      .where(sql<boolean>`180 - abs(180 - abs(lng - ${box.lng})) <= ${box.spread}`),
);

const toDegrees = (radians: number) => radians * (180 / Math.PI);

/** The same of one country, in a box that holds all within `km`. */
export function townsNear(db: Db, { lat, lng }: Point, country: string, km: number) {
  const angle = km / EARTH_RADIUS_KM;
  const sine = Math.sin(angle) / Math.cos(toRadians(lat));
  const spread = sine < 1 ? toDegrees(Math.asin(sine)) : 180;
  const [south, north] = [lat - toDegrees(angle), lat + toDegrees(angle)];
  return townsInBox(db, { lat, lng, country, south, north, spread });
}
