import { sql } from 'kysely';
import type { PlainTrx } from '../../../db/database';
import { keyOf } from './fold';
import { insertRows } from './insert-rows';
import type { Locality } from './postal-file';
import { areaOf, CODES_ON_A_ROUGH_POINT, storedKey } from './postcode-formats';

const SAME_PLACE_DEGREES = 0.1;
const CENTRAL_DEGREES = 0.1;

/** A code's rows can lie anywhere in a file, so they gather in Postgres rather than in memory. */
export async function openStage(trx: PlainTrx): Promise<void> {
  await sql`
    create temporary table localities (
      line int, key text collate "C", area text collate "C",
      country text collate "C", code text, name text,
      name_key text collate "C", region text, lat float8, lng float8
    ) on commit drop`.execute(trx);
}

export const stage = (trx: PlainTrx, localities: Locality[]): Promise<void> =>
  insertRows(
    trx,
    'localities',
    {
      line: 'int',
      key: 'text',
      area: 'text',
      country: 'text',
      code: 'text',
      name: 'text',
      nameKey: 'text',
      region: 'text',
      lat: 'float8',
      lng: 'float8',
    },
    localities.map(({ line, country, code, name, region, position: at }) => {
      const key = storedKey(code);
      const area = areaOf(key, country);
      return [line, key, area, country, code, name, keyOf(name), region, at?.lat, at?.lng];
    }),
  );

/** The first code that is shorter than its country's others, where none starts with a zero. */
export async function firstShortCode(trx: PlainTrx) {
  const { rows } = await sql<{ line: number; code: string }>`
    with numbers as (select line, country, code from localities where code ~ '^[0-9]+$')
    select line, code from numbers
    join (
      select country, mode() within group (order by length(code) desc) as usual
      from numbers group by country having not bool_or(code like '0%')
    ) as lengths using (country)
    where length(code) < usual
    order by line limit 1`.execute(trx);
  return rows[0];
}

/** Readies the stage to be stored by the codes' first characters, so that no statement takes long. */
export async function sliceStaged(trx: PlainTrx) {
  await sql`create index on localities (left(key, 1))`.execute(trx);
  await sql`
    create temporary table rough_points on commit drop as
    select country, lat, lng, true as rough from localities group by country, lat, lng
    having count(distinct coalesce(area, key)) >= ${sql.lit(CODES_ON_A_ROUGH_POINT)}`.execute(trx);
  await sql`analyze localities, rough_points`.execute(trx);
  const { rows } = await sql<{ initial: string; shareDone: number }>`
    select initial, (sum(count(*)) over (order by initial) / sum(count(*)) over ())::float8 as share_done
    from (select left(key, 1) as initial from localities) as initials
    group by initial order by initial`.execute(trx);
  return rows;
}

/**
 * Gives each code one of its localities: the largest known town near their median, else the one
 * nearest it, so that a stray row cannot move it. A rough code keeps its bundled correction.
 */
export async function storeSlice(trx: PlainTrx, initial: string): Promise<void> {
  await sql`
    insert into postcodes (key, country, code, name, region, lat, lng, rough, imported)
    select distinct on (key, country)
      key, country, code, name, region, lat, lng, rough is true, true
    from localities
    join (
      select key, country, count(*) as sharing, point(
        percentile_disc(0.5) within group (order by lng),
        percentile_disc(0.5) within group (order by lat)
      ) as median
      from localities where left(key, 1) = ${initial} group by key, country
    ) as codes using (key, country)
    left join rough_points using (country, lat, lng)
    where left(key, 1) = ${initial}
    order by key, country,
      case when sharing > 1 and point(lng, lat) <-> median < ${CENTRAL_DEGREES} then (
        select max(towns.population) from town_names join towns on towns.id = town_id
        where town_names.key = name_key
          and point(towns.lng, towns.lat) <-> point(localities.lng, localities.lat)
            < ${SAME_PLACE_DEGREES}
      ) end desc nulls last,
      point(lng, lat) <-> median, name
    on conflict (key, country) do update
      set code = excluded.code, name = excluded.name, region = excluded.region,
        lat = excluded.lat, lng = excluded.lng, rough = excluded.rough, imported = true
      where postcodes.imported or not (postcodes.rough and excluded.rough)`.execute(trx);
}

/** A file of whole codes, such as "W1F 8SU", also tells where "W1F" is. */
export async function storeAreas(trx: PlainTrx): Promise<void> {
  await sql`
    insert into postcodes (key, country, code, name, region, lat, lng, imported)
    select area, country, upper(area),
      mode() within group (order by name collate "C"),
      mode() within group (order by region collate "C"),
      percentile_disc(0.5) within group (order by lat),
      percentile_disc(0.5) within group (order by lng), true
    from localities where area is not null group by area, country
    on conflict do nothing`.execute(trx);
  await sql`analyze postcodes`.execute(trx);
}

export async function countStaged(trx: PlainTrx) {
  await sql`analyze localities`.execute(trx);
  const { rows } = await sql<{ country: string; postcodes: number }>`
    select country, count(distinct key)::int as postcodes
    from localities group by country order by country`.execute(trx);
  return rows;
}
