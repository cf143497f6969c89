import { EARTH_RADIUS_KM, type Point } from '@mendlane/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db, PlainTrx } from '../../../db/database';
import { opaqueList, prepare, type Placeholders } from '../../../db/prepare';
import type { PlaceTables } from '../../../db/tables/places';

export type Postcode = Omit<PlaceTables['postcodes'], 'imported'>;

export interface Town extends Point {
  id: number;
  name: string;
  region: string;
  abbreviation: string;
  country: string;
  /** Of the name that it was found by. */
  key: string;
  /** How likely it is to be meant, on the scale of population. */
  weight: number;
}

interface Preference {
  country: string | null;
}

// A town at home outranks one abroad that is up to fifty times its size. An alias counts a quarter.
const weightFor = (country: RawBuilder<string | null>) => sql`
  (population + 100)::float8
    * case when country = ${country} then 50 else 1 end
    / case when alias then 4 else 1 end`;

const partWeightFor = (country: RawBuilder<string | null>) =>
  sql`${weightFor(country)} / case when alias then 100 else 10 end`;

const MOST_BEGUN = sql.lit(24);

const townsOf = (names: RawBuilder<unknown>) => sql<Town>`
  select towns.id, towns.name, towns.country, lat, lng, key, weight,
    coalesce(regions.name, '') as region, coalesce(abbreviation, '') as abbreviation
  from (${names}) as names
  join towns on towns.id = names.town_id
  left join regions on (regions.country, regions.code) = (towns.country, towns.region_code)
  order by weight desc, towns.id`;

export const townsNamed = prepare(
  (_, { keys, country }: Placeholders<Preference & { keys: string[] }>) =>
    townsOf(sql`
      select town_id, key, ${weightFor(country)} as weight
      from town_names where key = any(${opaqueList(keys, 'text')})`),
);

const unknownStarts = prepare(
  (_, { key }: Placeholders<{ key: string }>) => sql<{ start: string }>`
    select start from generate_series(1, length(${key})) as letters, left(${key}, letters) as start
    where starts_with((select min(key) from town_names where key >= start), start) is not true
    order by letters limit 1`,
);

/** The shortest start of a key that begins no town's name. */
export const findDeadEnd = async (db: Db, key: string): Promise<string | undefined> =>
  (await unknownStarts(db, { key }))[0]?.start;

// Large cities have so many aliases that a short prefix would match one of each.
const startingWithMore = prepare(
  (_, { prefix, country }: Placeholders<Preference & { prefix: string }>) =>
    townsOf(sql`
      select town_id, key, ${partWeightFor(country)} as weight
      from town_names
      where key > ${prefix} and key < ${prefix} || '~' and (not alias or length(${prefix}) > 3)
      order by weight desc limit ${MOST_BEGUN}`),
);

// Two letters start thousands of names, so the largest at home and anywhere come from indexes.
const startingWithTwo = prepare(
  (_, { prefix, country }: Placeholders<Preference & { prefix: string }>) => {
    const largest = (wanted: RawBuilder<unknown>) => sql`(
      select town_id, key, ${partWeightFor(country)} as weight from town_names
      where left(key, 2) = ${prefix} and length(key) > 2 and not alias and ${wanted}
      order by population desc limit ${MOST_BEGUN})`;
    return townsOf(sql`
      ${largest(sql`country = ${country}`)} union ${largest(sql`true`)}
      order by weight desc limit ${MOST_BEGUN}`);
  },
);

export const townsStarting = (db: Db, params: Preference & { prefix: string }): Promise<Town[]> =>
  (params.prefix.length === 2 ? startingWithTwo : startingWithMore)(db, params);

export const postcodesKeyed = prepare((db, { keys }: Placeholders<{ keys: string[] }>) =>
  db
    .selectFrom('postcodes')
    .selectAll()
    .where('key', '=', sql<string>`any(${keys})`)
    .orderBy(sql`length(key)`, 'desc')
    .orderBy('country'),
);

/** The country's own first. Each half reads only its few rows from an index. */
export const postcodesStarting = prepare(
  (_, { prefix, country }: Placeholders<Preference & { prefix: string }>) => {
    const first = (wanted: RawBuilder<unknown>) => sql`(
      select * from postcodes where key > ${prefix} and key < ${prefix} || '~' and ${wanted}
      order by key limit 8)`;
    return sql<Postcode>`
      select * from (${first(sql`country = ${country}`)} union ${first(sql`true`)}) as begun
      order by country = ${country} desc, key limit 8`;
  },
);

/** Makes loads and imports take turns. Readers never wait. */
export async function lockPlaces(trx: PlainTrx): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('load places'))`.execute(trx);
}

export const regionsOf = (db: Db, country: string) =>
  db
    .selectFrom('regions')
    .select(['name', 'abbreviation'])
    .where('country', '=', country)
    .execute();

/** Nearest first. `near` keeps to one country's towns in a band of latitude, which has an index. */
export function townsAround(db: Db, { lat, lng }: Point, near?: { country: string; km: number }) {
  const towns = db
    .selectFrom('towns')
    .select(['id', 'lat', 'lng', 'population', 'timezone'])
    .where('district', '=', false)
    .orderBy(sql`unit_vector(lat, lng) <-> unit_vector(${lat}, ${lng})`)
    .limit(200);
  if (!near) return towns.execute();
  const degrees = (near.km / EARTH_RADIUS_KM) * (180 / Math.PI);
  return towns
    .where('country', '=', near.country)
    .where((eb) => eb.between('lat', lat - degrees, lat + degrees))
    .execute();
}
