import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormSubscribe } from 'react-hook-form';

/** Reports every edit of a form, so that a draft can keep it. */
export function useFormChanges<Values extends FieldValues>(
  subscribe: UseFormSubscribe<Values>,
  onChange: (values: Values) => void,
): void {
  const report = useEffectEvent(onChange);
  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => report({ ...values }) }),
    [subscribe],
  );
}
