import { useServices } from '@context/ServicesContext';
import { useMemo } from 'react';
import * as z from 'zod';
import { useStore } from 'zustand';

/** A choice that every screen shares and that lasts until sign-out. */
export function useStoredSetting<Value>(
  key: string,
  schema: z.ZodType<Value>,
  initial: NoInfer<Value>,
): [value: Value, setValue: (value: Value) => void, loaded: boolean] {
  const { settings } = useServices();
  const stored = useStore(settings.store, ({ values }) => values[key]);
  const loaded = useStore(settings.store, (state) => state.loaded);
  const read = useMemo(() => schema.safeParse(stored), [schema, stored]);

  return [read.success ? read.data : initial, (value) => void settings.set(key, value), loaded];
}

const flagSchema = z.boolean();
export const useStoredFlag = (key: string) => useStoredSetting(key, flagSchema, false);
