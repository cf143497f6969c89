import type { Repair } from '@mendlane/domain';
import type { SearchTerm } from '@mendlane/domain/records/search';
import { sql, type Expression } from 'kysely';
import type { Db } from '../../db/database';
import { isoInstant } from '../../db/json';
import { prepare, type Placeholders } from '../../db/prepare';
import { searchSignature } from '../../db/signature';
import { visibleRepairs } from '../repairs/access';
import { repairFacts, repairJson } from '../repairs/projection';

/** A record's closing time and id, which order it among the others. */
export interface Cursor {
  closedAt: string;
  id: string;
}

export const NEWEST: Cursor = { closedAt: 'infinity', id: '00000000-0000-0000-0000-000000000000' };

interface Range extends Cursor {
  partyId: string;
  limit: number;
}

interface Search extends Range {
  status: Repair['status'] | null;
  kind: Repair['device']['kind'] | null;
  year: number | null;
  inWarranty: boolean | null;
  now: Date;
}

const olderEntries = (db: Db, { partyId, closedAt, id, limit }: Placeholders<Range>) =>
  db
    .selectFrom('recordIndex')
    .select(['closedAt', 'repairId'])
    .where('partyId', '=', partyId)
    .where(sql<boolean>`(closed_at, repair_id) < (${closedAt}, ${id})`)
    .orderBy('closedAt', 'desc')
    .orderBy('repairId', 'desc')
    .limit(limit);

function readEntries<Value>(
  db: Db,
  partyId: Expression<string>,
  entries: Expression<unknown>,
  value: Expression<Value>,
) {
  const record = visibleRepairs(db, partyId)
    .where('side.repairId', '=', sql.ref<string>('entry.repairId'))
    .select(sql`${value}`.as('record'));
  return sql<Cursor & { record: Value }>`
    select ${isoInstant('entry.closedAt')} as closed_at, entry.repair_id as id, ${record} as record
    from (${entries}) as entry
    order by entry.closed_at desc, entry.repair_id desc`;
}

const equalsIfGiven = (actual: Expression<unknown>, wanted: Expression<unknown>) =>
  sql<boolean>`((${actual}) = ${wanted}) is not false`;

interface Wanted {
  spellings: (string | null)[];
  signature: string;
}

/** `spellings` has `width` places for each term, with null in those that it does not need. */
const prepareSearch = (termCount: number, width: number) =>
  prepare((db, search: Placeholders<Search & Wanted>) => {
    function hasTerm(column: string, index: number) {
      const hasSpelling = (_: unknown, place: number) =>
        sql`strpos(${sql.ref(column)}, (${search.spellings}::text[])[${sql.lit(index * width + place + 1)}]) > 0`;
      return sql<boolean>`(${sql.join(Array.from({ length: width }, hasSpelling), sql` or `)})`;
    }
    const matching = (column: 'words' | 'longWords') =>
      olderEntries(db, search)
        .where(column, '<>', sql.lit(''))
        .where((eb) => {
          const matches = eb.and([
            equalsIfGiven(sql`status`, search.status),
            equalsIfGiven(sql`kind`, search.kind),
            equalsIfGiven(sql`year`, search.year),
            equalsIfGiven(sql`warranty_ends_at > ${search.now}`, search.inWarranty),
            ...Array.from({ length: termCount }, (_, index) => hasTerm(column, index)),
          ]);
          const mayMatch = sql<boolean>`signature & ${search.signature} = ${search.signature}`;
          return termCount > 0 ? eb.case().when(mayMatch).then(matches).else(false).end() : matches;
        });
    const entries = sql`
      ${matching('words')} union all ${matching('longWords')}
      order by closed_at desc, repair_id desc limit ${search.limit}`;
    return readEntries(db, search.partyId, entries, repairJson);
  });

// A statement for each number of terms: looping over them for every row is slower.
const searches: Record<string, ReturnType<typeof prepareSearch>> = {};

export function findRecordsJson(db: Db, terms: SearchTerm[], search: Search) {
  const width = Math.max(1, ...terms.map(({ length }) => length));
  const spellings = terms.flatMap((term) =>
    Array.from({ length: width }, (_, at) => term[at] ?? null),
  );
  const find = (searches[`${terms.length} ${width}`] ??= prepareSearch(terms.length, width));
  return find(db, { ...search, spellings, signature: searchSignature(terms) });
}

/** Judged by a range of the party's records. */
export const findRarestFirst = prepare(
  (db, search: Placeholders<Range & { terms: string[] }>) => sql<{ place: number }>`
    with sample as materialized ${olderEntries(db, search).select('words')}
    select place::int from unnest(${search.terms}::text[]) with ordinality as terms (term, place)
    order by (select count(*) from sample where strpos(words, term) > 0)`,
);

export const findRecordFacts = prepare((db, range: Placeholders<Range>) =>
  readEntries(db, range.partyId, olderEntries(db, range), repairFacts),
);
