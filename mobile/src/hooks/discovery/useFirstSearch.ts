import { listOf } from '@mendlane/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useShopPages } from '@/hooks/useShops';
import { useOrigin } from './useOrigin';
import { servedTownsQuery } from './useServedTowns';
import { useShopFilters } from './useShopFilters';

/** For the location permission, and then for an answer so quick that it needs no skeleton. */
const PATIENCE_MS = 75;

/** Asks for what Shops will show, unless that depends on a position. Shops reports any failure. */
export function useFirstSearch(onDone: () => void): void {
  const queryClient = useQueryClient();
  const { origin, locationState } = useOrigin();
  const { filters, sort, settled } = useShopFilters();
  const pages = useShopPages(listOf(filters, sort));

  const ask = useEffectEvent(async () => {
    if (!origin && locationState === 'locating') return;
    const shops = queryClient.infiniteQuery(pages);
    await Promise.allSettled(origin ? [shops] : [shops, queryClient.query(servedTownsQuery(null))]);
  });
  const finish = useEffectEvent(onDone);
  useEffect(() => {
    if (settled) void ask().then(() => finish());
    const timer = setTimeout(() => finish(), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [settled]);
}
