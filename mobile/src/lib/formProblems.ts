import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';
import { refusalOf } from './problems';

/** Puts the server's objections beside the fields that they are about. */
export function showFieldProblems<Values extends FieldValues>(
  error: Error,
  names: readonly FieldPath<Values>[],
  setError: UseFormSetError<Values>,
): void {
  for (const name of names) {
    const message = refusalOf(error)?.fields[name];
    if (message) setError(name, { message }, { shouldFocus: true });
  }
}

/** The failure, unless one of these fields already shows it. */
export const failureBeyondFields = (error: Error | null, names: readonly string[]): Error | null =>
  names.some((name) => refusalOf(error)?.fields[name]) ? null : error;
