import { idField, type RecordQuery } from '@mendlane/domain';
import { searchTerms, type SearchTerm } from '@mendlane/domain/records/search';
import * as z from 'zod';
import type { Db } from '../../db/database';
import { objectJson } from '../../db/json';
import { decodeCursor, toPage } from '../../http/cursor';
import type { Services } from '../../services';
import { findRarestFirst, findRecordsJson, NEWEST } from './queries';

// Postgres has no year 0.
const cursorSchema = z.object({ closedAt: z.iso.datetime().regex(/^[1-9]/), id: idField });

const SAMPLED_RECORDS = 300;

/** So that the first term rules out most records, and the others are seldom tried. */
async function rarestFirst(db: Db, partyId: string, terms: SearchTerm[]): Promise<SearchTerm[]> {
  if (terms.length < 2) return terms;
  const range = { partyId, ...NEWEST, limit: SAMPLED_RECORDS };
  const plainest = terms.flatMap((spellings) => spellings.slice(0, 1));
  const ranked = await findRarestFirst(db, { ...range, terms: plainest });
  return ranked.flatMap(({ place }) => terms.slice(place - 1, place));
}

export async function searchRecordsJson(
  { db, clock }: Services,
  partyId: string,
  { q = '', cursor, limit, ...filters }: RecordQuery,
) {
  const terms = await rarestFirst(db, partyId, searchTerms(q));
  const rows = await findRecordsJson(db, terms, {
    partyId,
    ...(cursor ? decodeCursor(cursorSchema, cursor) : NEWEST),
    limit: limit + 1,
    status: filters.status ?? null,
    kind: filters.kind ?? null,
    year: filters.year ?? null,
    inWarranty: filters.inWarranty ?? null,
    now: clock(),
  });
  const { items, next } = toPage(rows, limit, ({ closedAt, id }) => ({ closedAt, id }));
  return objectJson({ next }, { items: items.map(({ record }) => record) });
}
