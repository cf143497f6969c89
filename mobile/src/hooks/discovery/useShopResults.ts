import { useAccountData } from '@context/SessionContext';
import type { Shop, ShopPage } from '@mendlane/domain';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { pagingOf, type Paged } from '@/hooks/loadable';
import { useShopPages } from '@/hooks/useShops';
import { useOrigin } from './useOrigin';
import { useShopFilters } from './useShopFilters';

const FIX_GRACE_MS = 1500;

export interface ShopResults extends Paged<Shop> {
  /** How many match around the origin. Unknown without one, and for saved shops. */
  nearby: number | undefined;
  /** When the oldest was seen, if these are shops from before the server went out of reach. */
  savedAt: Date | null;
  /** The search is held back for a position that should come at any moment. */
  expectingFix: boolean;
}

function joinPages({ pages }: { pages: ShopPage[] }) {
  // A shop that moves or changes its hours between two pages can be on both.
  const byId = new Map(pages.flatMap(({ items }) => items).map((shop) => [shop.id, shop]));
  return { shops: [...byId.values()], nearby: pages[0]?.nearby };
}

/** Most fixes come at once, and a list by name should not flash up just before one. */
function useExpectingFix(): boolean {
  const { origin, locationState } = useOrigin();
  const locating = !origin && locationState === 'locating';
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(locating), locating ? FIX_GRACE_MS : 0);
    return () => clearTimeout(timer);
  }, [locating]);
  return locating && !slow;
}

export function useShopResults(): ShopResults {
  const account = useAccountData();
  const { filters, sort, settled } = useShopFilters();
  const expectingFix = useExpectingFix();
  const search = { ...filters, sort };

  const query = useInfiniteQuery({
    ...useShopPages(search),
    select: joinPages,
    enabled: settled && !expectingFix,
  });
  const { data, error, dataUpdatedAt, errorUpdateCount, isFetchNextPageError } = query;
  const { data: saved } = useQuery({
    queryKey: ['savedShops', search],
    queryFn: () => account.shops.search(search, new Date()),
    enabled: !data && errorUpdateCount > 0,
    gcTime: 0,
  });
  const staleSince = error && !isFetchNextPageError ? new Date(dataUpdatedAt) : null;

  return {
    data: (data ?? saved)?.shops,
    nearby: data?.nearby,
    savedAt: data ? staleSince : (saved?.seenAt ?? null),
    expectingFix,
    ...pagingOf(query),
    loadMore: () => {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
  };
}
