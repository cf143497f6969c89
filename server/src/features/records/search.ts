import { idField, searchTerms, type RecordQuery } from '@mendlane/domain';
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
async function rarestFirst(db: Db, partyId: string, terms: string[]): Promise<string[]> {
  if (terms.length < 2) return terms;
  const ranked = await findRarestFirst(db, { partyId, ...NEWEST, limit: SAMPLED_RECORDS, terms });
  return ranked.map(({ term }) => term);
}

export async function searchRecordsJson(
  { db, clock }: Services,
  partyId: string,
  { q = '', cursor, limit, ...filters }: RecordQuery,
) {
  const rows = await findRecordsJson(db, {
    partyId,
    ...(cursor ? decodeCursor(cursorSchema, cursor) : NEWEST),
    limit: limit + 1,
    terms: await rarestFirst(db, partyId, searchTerms(q)),
    status: filters.status ?? null,
    kind: filters.kind ?? null,
    year: filters.year ?? null,
    inWarranty: filters.inWarranty ?? null,
    now: clock(),
  });
  const { items, next } = toPage(rows, limit, ({ closedAt, id }) => ({ closedAt, id }));
  return objectJson({ next }, { items: items.map(({ record }) => record) });
}
