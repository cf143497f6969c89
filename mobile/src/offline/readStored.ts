import type * as z from 'zod';

/** Stored JSON, or undefined if it is missing, damaged or of another shape. */
export function readStored<Value>(
  text: string | null | undefined,
  schema: z.ZodType<Value>,
): Value | undefined {
  try {
    return text ? schema.parse(JSON.parse(text)) : undefined;
  } catch {
    return undefined;
  }
}
