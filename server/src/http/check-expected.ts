import { isDeepStrictEqual } from 'node:util';
import { Refusal } from './refusal';

type Fields = Record<string, unknown>;

/**
 * The faults of a change that was made from a stale copy, or null. Call it under the row's lock. A
 * field that already has the wanted value is no conflict, so a repeat is harmless.
 */
export function staleFields(stored: Fields, expected: Fields = {}, wanted: Fields) {
  const changed = Object.keys(expected).filter(
    (name) => ![expected, wanted].some((values) => isDeepStrictEqual(stored[name], values[name])),
  );
  if (changed.length === 0) return null;
  return Object.fromEntries(changed.map((name) => [name, 'edit_conflict' as const]));
}

export function checkExpected(...copies: Parameters<typeof staleFields>): void {
  const fields = staleFields(...copies);
  if (fields) throw new Refusal('edit_conflict', { fields });
}
