import type { Point, SuggestionQuery } from '@mendlane/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/database';
import { prepare, type Placeholders } from '../../db/prepare';
import { isCode } from '../places/address';
import { foldWords, hasDigit } from '../places/fold';
import { suggestPlaces } from '../places/suggest';
import { objectJson } from './json-text';
import { originOf } from './origin';
import { chordFrom, shopJson } from './shop-sql';

const MOST_SHOPS = sql.lit(4);
const FEW_ENOUGH_TO_SORT = sql.lit(600);

// A rare name's shops are sorted. A common one turns up sooner by walking all shops in order.
const firstNamed = (words: RawBuilder<string>, order: RawBuilder<unknown>) => {
  const named = sql`
    select id, ${order} as rank from shops
    where approved and name_words @@ (select ${words}::tsquery)`;
  return sql<{ json: string }>`
    with named as materialized (${named}),
      few as (select * from named limit ${FEW_ENOUGH_TO_SORT})
    select ${shopJson} as json
    from (
      (select * from few where (select count(*) from few) < ${FEW_ENOUGH_TO_SORT}
        order by rank, id limit ${MOST_SHOPS})
      union all
      (${named} and (select count(*) from few) = ${FEW_ENOUGH_TO_SORT}
        order by rank limit ${MOST_SHOPS})
    ) as found
    join shops using (id)
    order by rank, id`;
};

const namedNear = prepare((_, params: Placeholders<Point & { words: string }>) =>
  firstNamed(params.words, chordFrom(params)),
);
const namedAnywhere = prepare((_, { words }: Placeholders<{ words: string }>) =>
  firstNamed(words, sql`lower(name)`),
);

async function suggestShops(db: Db, typed: string[], origin: Point | undefined) {
  if (typed.length === 0) return [];
  // Folded words hold only letters and digits, so none can be read as an operator.
  const words = typed.map((word) => `${word}:*`).join(' & ');
  return origin ? namedNear(db, { ...origin, words }) : namedAnywhere(db, { words });
}

const anyPostcode = prepare((db, { country }: Placeholders<{ country: string }>) =>
  db.selectFrom('postcodes').select('country').where('country', '=', country).limit(1),
);

async function lacksPostcodes(db: Db, typed: string[], country: string | undefined) {
  if (!country || !typed.some(hasDigit) || !typed.every(isCode)) return false;
  return (await anyPostcode(db, { country })).length === 0;
}

/** The shops and places that typed text could mean, as JSON text. */
export async function suggest(db: Db, query: SuggestionQuery): Promise<string> {
  const typed = foldWords(query.q);
  const [shops, places, postcodesMissing] = await Promise.all([
    suggestShops(db, typed, originOf(query)),
    suggestPlaces(db, query),
    lacksPostcodes(db, typed, query.country),
  ]);
  return objectJson('shops', shops, { places, postcodesMissing });
}
