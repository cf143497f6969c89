import { originOf, type Point, type Shop, type SuggestionQuery } from '@mendlane/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/database';
import { objectJson, type JsonText } from '../../db/json';
import { prepare, type Placeholders } from '../../db/prepare';
import { suggestNeeds } from './needs/suggest';
import { foldWords } from './places/fold';
import { anyPostcodeOf } from './places/postcode-queries';
import { suggestPlaces } from './places/suggest';
import { chordFrom, shopJson } from './shop-sql';

const MOST_SHOPS = sql.lit(4);
const FIRST_LOOK = sql.lit(300);

interface Typed {
  starts: string[];
  /** The same, as a text search query. */
  pattern: string;
}

// A common name turns up among the first shops in order. A rarer one has few enough to sort them all.
const firstNamed = (
  { starts, pattern }: Placeholders<Typed>,
  order: RawBuilder<unknown>,
  compared = sql`all`,
) =>
  sql<{ json: JsonText<Shop> }>`
    with early as (
      select id, rank
      from (
        select id, name_words, ${order} as rank from shops
        where approved order by rank limit ${FIRST_LOOK}
      ) as shops
      where name_words @@ (select ${pattern}::tsquery) order by rank limit ${MOST_SHOPS}
    ), named as materialized (
      select id, ${order} as rank from shops
      where approved and word_starts(name_words) @> (select ${starts}::text[])
        and (select count(*) from early) < ${MOST_SHOPS}
    )
    select ${shopJson} as json
    from (
      table early union
      (select * from (table named limit ${compared}) as named order by rank, id limit ${MOST_SHOPS})
    ) as found
    join shops using (id)
    order by rank, id limit ${MOST_SHOPS}`;

const namedNear = prepare((_, params: Placeholders<Point & Typed>) =>
  firstNamed(params, chordFrom(params)),
);
// Without a position one match is as good as another, so not all are read.
const namedAnywhere = prepare((_, typed: Placeholders<Typed>) =>
  firstNamed(typed, sql`lower(name)`, FIRST_LOOK),
);

async function suggestShops(db: Db, starts: string[], origin: Point | undefined) {
  if (starts.length === 0) return [];
  // Folded words hold only letters and digits, so none can be read as an operator.
  const typed = { starts, pattern: starts.map((word) => `${word}:*`).join(' & ') };
  return origin ? namedNear(db, { ...origin, ...typed }) : namedAnywhere(db, typed);
}

const lacksPostcodes = async (db: Db, country: string | undefined) =>
  country !== undefined && (await anyPostcodeOf(db, { country })).length === 0;

/** The needs, shops and places that typed text could mean, as JSON text. */
export async function suggest(db: Db, query: SuggestionQuery) {
  const [needs, shops, { places, postcodeUnknown }] = await Promise.all([
    suggestNeeds(db, query),
    suggestShops(db, foldWords(query.q), originOf(query)),
    suggestPlaces(db, query),
  ]);
  const postcodesMissing = postcodeUnknown && (await lacksPostcodes(db, query.country));
  return objectJson(
    { needs, places, postcodeUnknown, postcodesMissing },
    { shops: shops.map(({ json }) => json) },
  );
}
