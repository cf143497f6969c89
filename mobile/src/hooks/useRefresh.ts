import { useTransition } from 'react';
import type { Loadable } from './loadable';

/** A refresh that someone asked for, with whether it is still under way. */
export function useRefresh(source: Loadable<unknown>): [refreshing: boolean, refresh: () => void] {
  const [refreshing, start] = useTransition();
  const refresh = () =>
    start(async () => {
      await source.refresh();
    });
  return [refreshing, refresh];
}
