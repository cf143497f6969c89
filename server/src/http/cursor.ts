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
