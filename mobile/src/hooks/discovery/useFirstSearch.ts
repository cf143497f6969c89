import { listOf } from '@mendlane/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useShopPages } from '@/hooks/useShops';
import { useOrigin } from './useOrigin';
import { servedTownsQuery } from './useServedTowns';
import { useShopFilters } from './useShopFilters';

/** A browser that is slow to tell its location permission holds the first screen no longer. */
const PATIENCE_MS = 100;

/** Asks for what Shops will show, unless that depends on a position. Shops reports any failure. */
export function useFirstSearch(onAsked: () => void): void {
  const queryClient = useQueryClient();
  const { origin, locationState } = useOrigin();
  const { filters, sort, settled } = useShopFilters();
  const pages = useShopPages(listOf(filters, sort));

  const ask = useEffectEvent(() => {
    if (!origin && locationState === 'locating') return;
    queryClient.infiniteQuery(pages).catch(() => undefined);
    if (!origin) queryClient.query(servedTownsQuery(null)).catch(() => undefined);
  });
  const finish = useEffectEvent(onAsked);
  useEffect(() => {
    if (settled) ask();
    // Not at once, or the drawing would hold the requests back.
    const timer = setTimeout(() => finish(), settled ? 0 : PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [settled]);
}
