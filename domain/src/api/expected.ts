import * as z from 'zod';

/** The `expected` of a change: any of the fields that it can set, as answers give them. */
export function expectedField<Stored extends z.ZodRawShape, Field extends keyof Stored>(
  stored: z.ZodObject<Stored>,
  fields: Record<Field, unknown>,
) {
  const shape = Object.fromEntries(Object.entries(stored.shape).filter(([name]) => name in fields));
  return z
    .object(shape as Pick<Stored, Field>)
    .partial()
    .optional()
    .describe('Fields as you last read them. If one has changed since, nothing is saved: 409');
}
