import { useFormState, type Control, type FieldValues } from 'react-hook-form';

export function useHasEdits<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
): boolean {
  // The form changes `dirtyFields` in place, so the compiler would keep the first answer.
  'use no memo';
  return Object.keys(useFormState({ control }).dirtyFields).length > 0;
}
