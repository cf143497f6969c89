import { LIMITS, type FoundShop, type Point, type ShopFilters } from '@mendlane/domain';
import { sql, type ColumnDataType, type RawBuilder } from 'kysely';
import type { Db } from '../../db/database';
import type { JsonText } from '../../db/json';
import { prepareLookup } from '../../db/lookup';
import { opaqueList, prepare, type Placeholders } from '../../db/prepare';
import { foundShopJson, PRICE_KEY_TYPES, type PriceKeys, type Pricing } from './found-shops';
import { chordFrom } from './shop-sql';

/** Which conditions a statement has. */
type Shape = Pick<ShopFilters, 'kind' | 'openNow' | 'openWeekends'> &
  Record<'named' | 'rated' | 'bounded', boolean> & { pricing: Pricing };

/** The values of those conditions. */
interface Search extends Point, PriceKeys {
  minRating: number;
  chord: number;
  minute: number;
  /** A `like` pattern for each word of the name, with spaces between. */
  patterns: string;
  /** Whether to count the matches within the chord. */
  counted: boolean;
}

interface After {
  id: string;
  count: number;
}
type AfterName = Search & After & { name: string };
/** `beyond` is the chord at which the band begins. */
type AfterRank = Search & After & { rank: number; distance: number; beyond: number };

/** The domain's `shopMatcher`, in SQL. */
function conditions(shape: Shape, search: Placeholders<Search>) {
  const { kind, openNow, openWeekends, named, rated, bounded } = shape;
  const { lat, lng, chord, minute } = search;
  const patterns = sql`string_to_array(${search.patterns}, ' ')`;
  const all = [sql`approved`];
  // Only a literal lets Postgres choose that kind's index.
  if (kind) all.push(sql`${sql.lit(kind)} = any(device_kinds)`);
  if (openWeekends) all.push(sql`open_weekends`);
  if (rated) all.push(sql`rating_average >= (select ${search.minRating}::float8)`);
  if (openNow) all.push(sql`width_bucket(${minute}::integer, open_minutes) % 2 <> 0`);
  if (named) all.push(sql`name_key like all (${opaqueList(patterns, 'text')})`);
  if (bounded) {
    all.push(
      sql`pos <@ (select cube_enlarge(unit_vector(${lat}, ${lng}), ${chord}, 3))`,
      sql`${chordFrom(search)} <= ${chord}`,
    );
  }
  return sql.join(all, sql` and `);
}

/** Part of the page's statement, which spares the count a round trip. */
const nearbyCount = (shape: Shape, search: Placeholders<Search>) => sql`
  case when ${search.counted} then (
    select count(*)::integer from (
      select from shops where ${conditions({ ...shape, bounded: true }, search)}
      limit ${sql.lit(LIMITS.nearbyCount)}
    ) as matching
  ) end`;

/** A stretch of a list. It looks for one shop more than fits, which shows that another page follows. */
export interface Stretch {
  /** Counts that spare shop, as the next two do not. */
  found: number;
  json: JsonText<FoundShop> | JsonText<FoundShop>[] | null;
  /** What the list is ordered by, from which the next page goes on. */
  lastKey: unknown;
  nearby: number | null;
}

type Parts = Record<'matches' | 'columns', RawBuilder<unknown>>;

type Prepare<Params> = (
  build: (db: Db, params: Placeholders<Params>) => RawBuilder<Stretch>,
) => (db: Db, params: Params) => Promise<Stretch[]>;

/** A statement for each shape, built when it is first asked for. */
function prepareByShape<Params extends Search & After>(
  build: (parts: Parts, params: Placeholders<Params>) => RawBuilder<unknown>,
  prepareOne: Prepare<Params> = prepare,
) {
  const prepareFor = (shape: Shape) =>
    prepareOne((_, values) => {
      const columns = sql`${foundShopJson(shape.pricing, values)} as shop`;
      const ordered = build({ matches: conditions(shape, values), columns }, values);
      // One row, since the driver spends more on each row than on its text. The order holds because
      // no join lies between it and the aggregates, and a subquery with a limit is never merged.
      return sql<Stretch>`
        select found, nullif(array_to_string(texts[:room], ','), '') as json,
          keys[least(found, room)] as last_key, ${nearbyCount(shape, values)} as nearby
        from (
          select count(*)::integer as found, array_agg(shop) as texts, array_agg(sort_key) as keys,
            (select ${values.count}::integer - 1) as room
          from (${ordered}) as ordered
        ) as stretch`;
    });
  const statements = new Map<string, ReturnType<typeof prepareFor>>();
  return (db: Db, shape: Shape, params: Params) => {
    const key = JSON.stringify(shape);
    const statement = statements.get(key) ?? prepareFor(shape);
    statements.set(key, statement);
    return statement(db, params);
  };
}

export const shopsByName = prepareByShape<AfterName>(
  ({ matches, columns }, { name, id, count }) => sql`
    select json_build_array(lower(name), id) as sort_key, ${columns} from shops
    where ${matches} and (lower(name), id) > (${name}, ${id})
    order by lower(name), id limit ${count}`,
);

/** More would queue on one of Postgres's cores while the others stand idle. */
const PAGES_A_STATEMENT = 4;

const AFTER_RANK_TYPES: Record<keyof AfterRank, ColumnDataType> = {
  ...PRICE_KEY_TYPES,
  lat: 'float8',
  lng: 'float8',
  minRating: 'float8',
  chord: 'float8',
  minute: 'integer',
  patterns: 'text',
  counted: 'boolean',
  id: 'uuid',
  count: 'integer',
  rank: 'bigint',
  distance: 'float8',
  beyond: 'float8',
};

// The index orders by distance alone, so the inner query takes whole ties for the outer to cut.
// A limit that it could see would make Postgres plan each call anew, which takes longer than the call.
export const nearestShops = prepareByShape<AfterRank>(
  ({ matches, columns }, after) => sql`
    select json_build_array(0, distance, id) as sort_key, ${columns}
    from (
      select *, ${chordFrom(after)} as distance from shops
      where ${matches} and (${chordFrom(after)}, id) > (${after.distance}, ${after.id})
      order by distance fetch first ${sql.lit(LIMITS.pageSize + 1)} rows with ties
    ) as shops
    order by distance, id limit (select ${after.count}::integer)`,
  (build) => prepareLookup(AFTER_RANK_TYPES, build, PAGES_A_STATEMENT),
);

/** Between two runs of slots it is the later one's first; within a run, its next step. */
function nextSlot({ minute }: Placeholders<Search>) {
  const now = sql`${minute}::integer`;
  const step = sql.lit(LIMITS.slotMinutes);
  const passed = sql`width_bucket(${now}, slot_minutes)`;
  const nextRun = sql`slot_minutes[${passed} + 1]`;
  // The start of the first day that cannot be booked. Null if the timetable ends before it.
  const horizon = sql`day_minutes[width_bucket(${now}, day_minutes) + ${sql.lit(LIMITS.bookingDays + 1)}]`;
  return sql`case
    when ${passed} % 2 = 1 then ${now} + ${step} - (${now} - slot_minutes[${passed}]) % ${step}
    when (${nextRun} < ${horizon}) is not false then ${nextRun}
  end`;
}

export const UNKNOWN_RANK = 2 ** 31 - 1;

// The offset makes Postgres work out a shop's rank once, and not again for each use.
export const soonestShops = prepareByShape<AfterRank>(
  ({ matches, columns }, after) => sql`
    select json_build_array(rank, distance, id) as sort_key, ${columns}
    from (
      select * from (
        select coalesce(${nextSlot(after)}, ${sql.lit(UNKNOWN_RANK)}) as rank,
          ${chordFrom(after)} as distance, id
        from shops where ${matches} offset 0
      ) as matching
      where distance > ${after.beyond}
        and (rank, distance, id) > (${after.rank}::bigint, ${after.distance}, ${after.id})
      order by rank, distance, id limit ${after.count}
    ) as page
    join shops using (id)
    order by rank, distance, id`,
);
