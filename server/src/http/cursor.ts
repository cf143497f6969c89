import type { Page } from '@mendlane/domain';
import type * as z from 'zod';
import { invalidField } from './refusal';

export const encodeCursor = (place: unknown): string =>
  Buffer.from(JSON.stringify(place)).toString('base64url');

/** Undefined for a cursor that this server did not make. */
export function readCursor<Place>(schema: z.ZodType<Place>, cursor: string): Place | undefined {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    return undefined;
  }
}

export function decodeCursor<Place>(schema: z.ZodType<Place>, cursor: string): Place {
  const place = readCursor(schema, cursor);
  if (place === undefined) throw invalidField('cursor', 'Use the “next” of an earlier page.');
  return place;
}

/** Takes rows that were read with `limit + 1`: the spare one shows that another page follows. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  placeOf: (last: Row) => unknown,
): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), next: last ? encodeCursor(placeOf(last)) : null };
}
