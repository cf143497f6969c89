import { sql, type RawBuilder } from 'kysely';
import { opaqueList, prepare, type Placeholders } from '../../../db/prepare';
import type { Found, Postcode } from './known';

/** `learned` is set for one that comes from shops' doors rather than from the table. */
export type FoundPostcode = Found<Postcode> & { learned: boolean };

type Condition = (key: RawBuilder<unknown>) => RawBuilder<unknown>;

const fromTable = (wanted: Condition, limit: RawBuilder<unknown>) => sql`(
  select key, country, code, name, region, lat, lng, rough, false as learned
  from postcodes where ${wanted(sql`key`)} order by key limit ${limit})`;

// Read from the shops as they are now, so nothing is left to forget when one moves or is suspended.
// The median keeps one misplaced shop from moving a code. Rounding keeps it off any one door.
const fromShops =
  (key: RawBuilder<unknown>, code: RawBuilder<unknown>): typeof fromTable =>
  (wanted, limit) =>
    sql`(
    select key, doors.country, doors.code, coalesce(towns.name, ''), coalesce(regions.name, ''),
      round(doors.lat::numeric, 3)::float8, round(doors.lng::numeric, 3)::float8, false, true
    from (
      select ${key} as key, country, min(${code}) as code,
        mode() within group (order by town_id) as town_id,
        percentile_disc(0.5) within group (order by lat) as lat,
        percentile_disc(0.5) within group (order by lng) as lng
      from shops where approved and pin_precision = 'door' and ${wanted(key)}
      group by 1, 2 order by 1, 2 limit ${limit}
    ) as doors
    left join towns on towns.id = town_id
    left join regions on (regions.country, regions.code) = (towns.country, towns.region_code))`;

const SOURCES = [
  fromTable,
  fromShops(sql`postcode_key`, sql`postcode`),
  fromShops(sql`postcode_area`, sql`upper(postcode_area) collate "default"`),
];

const fromAll = (wanted: Condition, limit = sql`all`) =>
  sql.join(
    SOURCES.map((source) => source(wanted, limit)),
    sql` union all `,
  );

export const postcodesKeyed = prepare(
  (_, { keys }: Placeholders<{ keys: string[] }>) => sql<FoundPostcode>`
    select 'postcode' as kind, *
    from (${fromAll((key) => sql`${key} = any(${opaqueList(keys, 'text')})`)}) as found
    order by country`,
);

/** The country's own first. Each source reads only its few rows from an index. */
export const postcodesStarting = prepare(
  (_, { prefix, country }: Placeholders<{ prefix: string; country: string | null }>) => {
    const starts: Condition = (key) => sql`${key} > ${prefix} and ${key} < ${prefix} || '~'`;
    const startsAtHome: Condition = (key) => sql`${starts(key)} and country = ${country}`;
    return sql<FoundPostcode>`
      select 'postcode' as kind, * from (
        select distinct on (key, country) *
        from (${fromAll(startsAtHome, sql`8`)} union all ${fromTable(starts, sql`8`)}) as begun
        order by key, country, rough, learned
      ) as best
      order by country = ${country} desc, key limit 8`;
  },
);

export const anyPostcodeOf = prepare((db, { country }: Placeholders<{ country: string }>) =>
  db.selectFrom('postcodes').select('country').where('country', '=', country).limit(1),
);
