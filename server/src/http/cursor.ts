import type { Page } from '@mendlane/domain';
import type * as z from 'zod';
import { invalidField } from './refusal';

export const encodeCursor = (sortKey: unknown): string =>
  Buffer.from(JSON.stringify(sortKey)).toString('base64url');

/** Undefined for a cursor that this server did not make. */
export function readCursor<Key>(schema: z.ZodType<Key>, cursor: string): Key | undefined {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    return undefined;
  }
}

export function decodeCursor<Key>(schema: z.ZodType<Key>, cursor: string): Key {
  const sortKey = readCursor(schema, cursor);
  if (sortKey === undefined) throw invalidField('cursor', 'cursor_unknown');
  return sortKey;
}

/** Takes rows that were read with `limit + 1`: the spare one shows that another page follows. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  sortKeyOf: (last: Row) => unknown,
): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), next: last ? encodeCursor(sortKeyOf(last)) : null };
}
