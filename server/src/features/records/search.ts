import { idField, searchTerms, type RecordQuery } from '@mendlane/domain';
import * as z from 'zod';
import { decodeCursor, toPage } from '../../http/cursor';
import { pageJson } from '../../http/send-json';
import type { Services } from '../../services';
import { findRecordsJson, NEWEST } from './queries';

// Postgres has no year 0.
const placeSchema = z.object({ closedAt: z.iso.datetime().regex(/^[1-9]/), id: idField });

export async function searchRecordsJson(
  { db, clock }: Services,
  ownerId: string,
  { q = '', cursor, limit, ...filters }: RecordQuery,
): Promise<string> {
  const rows = await findRecordsJson(db, {
    ownerId,
    ...(cursor ? decodeCursor(placeSchema, cursor) : NEWEST),
    limit: limit + 1,
    // The longest is likeliest to rule a record out.
    terms: searchTerms(q).sort((a, b) => b.length - a.length),
    status: filters.status ?? null,
    kind: filters.kind ?? null,
    year: filters.year ?? null,
    inWarranty: filters.inWarranty ?? null,
    now: clock(),
  });
  const { items, next } = toPage(rows, limit, ({ closedAt, id }) => ({ closedAt, id }));
  return pageJson(
    items.map(({ record }) => record),
    next,
  );
}
