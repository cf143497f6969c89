import { isDeepStrictEqual } from 'node:util';
import { Refusal } from './refusal';

type Fields = Record<string, unknown>;

/**
 * Refuses a change that was made from a stale copy. Call it under the row's lock. A field that
 * already has the wanted value is no conflict, so a repeat is harmless.
 */
export function checkExpected(stored: Fields, expected: Fields = {}, wanted: Fields): void {
  const changed = Object.keys(expected).filter(
    (name) => ![expected, wanted].some((values) => isDeepStrictEqual(stored[name], values[name])),
  );
  if (changed.length === 0) return;
  const fields = Object.fromEntries(changed.map((name) => [name, 'edit_conflict' as const]));
  throw new Refusal('edit_conflict', { fields });
}
