import { useServices } from '@context/ServicesContext';
import { useSession } from '@context/SessionContext';
import { useMemo } from 'react';
import * as z from 'zod';
import { useStore } from 'zustand';

/** A choice that every screen shares and that lasts until sign-out. */
export function useStoredSetting<Value>(
  key: string,
  schema: z.ZodType<Value>,
  initial: NoInfer<Value>,
): [value: Value, setValue: (value: Value) => void, loaded: boolean] {
  const { settings, session } = useServices();
  const userId = useSession().user?.id;
  const stored = useStore(settings.store, ({ values }) => values[key]);
  const loaded = useStore(settings.store, (state) => state.loaded);
  const read = useMemo(
    () => (stored === undefined ? undefined : schema.safeParse(stored)),
    [schema, stored],
  );

  // Work that outlasts its session, such as preparing a photo, leaves nothing for the next account.
  const setValue = (value: Value) => {
    if (!userId || userId === session.store.getState().user?.id) void settings.set(key, value);
  };

  return [read?.success ? read.data : initial, setValue, loaded];
}

const flagSchema = z.boolean();
export const useStoredFlag = (key: string) => useStoredSetting(key, flagSchema, false);
