import { useSession } from '@context/SessionContext';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type * as z from 'zod';
import type { Loadable } from '@/hooks/loadable';
import { useStoredSetting } from '@/hooks/useStoredSetting';

/** A list from the server, with a copy on the device for use offline. */
export interface KeptList<Item> {
  setting: string;
  schema: z.ZodType<Item[] | undefined>;
  query: { queryKey: string[]; queryFn: () => Promise<Item[]> };
}

/** Keeps the copy, whether or not a screen has shown the list. */
export function useOfflineCopy<Item>({ setting, schema, query }: KeptList<Item>): void {
  const { data } = useQuery(query);
  const keep = useEffectEvent(useStoredSetting(setting, schema, undefined)[1]);
  useEffect(() => {
    if (data) keep(data);
  }, [data]);
}

/** Always asked afresh, since a booking or an edit is made from what the list holds. A visitor has none. */
export function useKeptList<Item>({ setting, schema, query }: KeptList<Item>): Loadable<Item[]> {
  const enabled = useSession().user !== null;
  const { data, error, refetch } = useQuery({ ...query, staleTime: 0, enabled });
  const [kept] = useStoredSetting(setting, schema, undefined);
  return { data: enabled ? (data ?? kept) : [], error, refresh: () => refetch() };
}

/** Shows a change that the server has made at once, and asks for the list again. */
export function useListChanges<Item extends { id: string }>({ query }: KeptList<Item>) {
  const queryClient = useQueryClient();
  const { queryKey } = query;
  function replace(ids: string[], ...first: Item[]) {
    queryClient.setQueryData<Item[]>(
      queryKey,
      (items) => items && [...first, ...items.filter(({ id }) => !ids.includes(id))],
    );
    void queryClient.invalidateQueries({ queryKey });
  }
  return {
    put: (item: Item) => replace([item.id], item),
    drop: (...ids: string[]) => replace(ids),
  };
}
