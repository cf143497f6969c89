import { LIMITS, type Point, type ShopFilters } from '@mendlane/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/database';
import { prepare, type Placeholders } from '../../db/prepare';
import { chordFrom, shopJson } from './shop-sql';

/** Which conditions a statement has. */
type Shape = Pick<ShopFilters, 'kind' | 'openNow' | 'openWeekends'> & { bounded: boolean };

/** The values of those conditions. */
interface Search extends Point {
  chord: number;
  minute: number;
}

interface After {
  id: string;
  count: number;
}
type AfterName = Search & After & { name: string };
type AfterRank = Search & After & { rank: number; distance: number };

function conditions({ kind, openNow, openWeekends, bounded }: Shape, search: Placeholders<Search>) {
  const { lat, lng, chord, minute } = search;
  const all = [sql`approved`];
  // Only a literal lets Postgres choose that kind's index.
  if (kind) all.push(sql`${sql.lit(kind)} = any(device_kinds)`);
  if (openWeekends) all.push(sql`open_weekends`);
  if (openNow) all.push(sql`width_bucket(${minute}::integer, open_minutes) % 2 <> 0`);
  if (bounded) {
    all.push(
      sql`pos <@ (select cube_enlarge(unit_vector(${lat}, ${lng}), ${chord}, 3))`,
      sql`${chordFrom(search)} <= ${chord}`,
    );
  }
  return sql.join(all, sql` and `);
}

/** A statement for each shape, built when it is first asked for. */
function prepareByShape<Params extends Search, Row>(
  build: (matches: RawBuilder<unknown>, params: Placeholders<Params>) => RawBuilder<Row>,
) {
  const statements = new Map<string, (db: Db, params: Params) => Promise<Row[]>>();
  return (db: Db, shape: Shape, params: Params) => {
    const key = [shape.kind, shape.openNow, shape.openWeekends, shape.bounded].join();
    const statement =
      statements.get(key) ??
      prepare<Params, Row>((_, values) => build(conditions(shape, values), values));
    statements.set(key, statement);
    return statement(db, params);
  };
}

export const countShops = prepareByShape<Search, { count: number }>(
  (matches) => sql`
    select count(*)::integer as count
    from (select from shops where ${matches} limit ${sql.lit(LIMITS.nearbyCount)}) as matching`,
);

interface Listed {
  /** What the list is ordered by, from which the next page goes on. */
  place: unknown;
  json: string;
}

export const shopsByName = prepareByShape<AfterName, Listed>(
  (matches, { name, id, count }) => sql`
    select json_build_array(lower(name), id) as place, ${shopJson} as json from shops
    where ${matches} and (lower(name), id) > (${name}, ${id})
    order by lower(name), id limit ${count}`,
);

// The index orders by distance alone, so the inner query takes whole ties for the outer to cut.
// A limit that it could see would make Postgres plan each call anew, which takes longer than the call.
const nearest = prepareByShape<AfterRank, Listed>(
  (matches, after) => sql`
    select json_build_array(0, distance, id) as place, ${shopJson} as json
    from (
      select *, ${chordFrom(after)} as distance from shops
      where ${matches} and (${chordFrom(after)}, id) > (${after.distance}, ${after.id})
      order by distance fetch first ${sql.lit(LIMITS.pageSize + 1)} rows with ties
    ) as shops
    order by distance, id limit (select ${after.count}::integer)`,
);

const UNKNOWN_RANK = sql.lit(2 ** 31 - 1);

const rankedBy = (rankOf: (search: Placeholders<Search>) => RawBuilder<unknown>) =>
  prepareByShape<AfterRank, Listed>(
    (matches, after) => sql`
      select json_build_array(rank, distance, id) as place, ${shopJson} as json
      from (
        select * from (
          select coalesce(${rankOf(after)}, ${UNKNOWN_RANK}) as rank, ${chordFrom(after)} as distance, id
          from shops where ${matches}
        ) as matching
        where (rank, distance, id) > (${after.rank}, ${after.distance}, ${after.id})
        order by rank, distance, id limit ${after.count}
      ) as page
      join shops using (id)
      order by rank, distance, id`,
  );

/** Between two runs of slots it is the later one's first; within a run, its next step. */
function nextSlot({ minute }: Placeholders<Search>) {
  const now = sql`${minute}::integer`;
  const step = sql.lit(LIMITS.slotMinutes);
  const passed = sql`width_bucket(${now}, slot_minutes)`;
  const nextRun = sql`slot_minutes[${passed} + 1]`;
  return sql`case
    when ${passed} % 2 = 1 then ${now} + ${step} - (${now} - slot_minutes[${passed}]) % ${step}
    when ${nextRun} <= ${now} + ${sql.lit(LIMITS.bookingDays * 24 * 60)} then ${nextRun}
  end`;
}

export const SHOPS_BY = {
  nearest,
  soonest: rankedBy(nextSlot),
  quickest: rankedBy(() => sql`typical_days`),
};
