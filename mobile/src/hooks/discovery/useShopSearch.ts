import { useSavedShops } from '@context/SessionContext';
import { openState, type FoundShop, type ShopPage, type ShopSearch } from '@mendlane/domain';
import { hashKey, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { pagingOf, type Paged } from '@/hooks/loadable';
import { useIsOffline } from '@/hooks/useConnection';
import { useNow } from '@/hooks/useNow';
import { useShopPages } from '@/hooks/useShops';
import { useHasLasted } from './useHasLasted';

/** A server that answers at all mostly does by then, so saved shops do not flash up before it. */
const ANSWER_GRACE_MS = 400;

export interface FoundShops extends Paged<FoundShop> {
  /** How many match around the origin. Unknown without one, and for saved shops. */
  nearby: number | undefined;
  /** When the oldest was seen, if these are saved shops that stand in for the server's. */
  savedAt: Date | null;
  /** The server's answer may still come. */
  asking: boolean;
}

export function joinPages({ pages }: { pages: ShopPage[] }) {
  // A shop that moves or changes its hours between two pages can be on both.
  const byId = new Map(pages.flatMap(({ items }) => items).map((shop) => [shop.id, shop]));
  return {
    shops: [...byId.values()],
    nearby: pages[0]?.nearby,
    hasMore: Boolean(pages.at(-1)?.next),
  };
}

/** The server's shops for a search, or the saved ones while it fails or keeps us waiting. */
export function useShopSearch(search: ShopSearch, enabled = true): FoundShops {
  const savedShops = useSavedShops();
  const now = useNow();
  const offline = useIsOffline();
  const query = useInfiniteQuery({ ...useShopPages(search), select: joinPages, enabled });
  const { data, error, dataUpdatedAt, errorUpdateCount, isFetchNextPageError } = query;
  const late = useHasLasted(enabled && !data && hashKey([search]), ANSWER_GRACE_MS);
  const unanswered = data
    ? error !== null && !isFetchNextPageError
    : enabled && (offline || late || errorUpdateCount > 0);

  const { data: kept } = useQuery({
    queryKey: ['savedShops', search],
    queryFn: () => savedShops.search(search, new Date()),
    enabled: unanswered,
    staleTime: 0,
    gcTime: 0,
  });
  // That none are saved is worth saying only once no answer is expected.
  const saved = unanswered && (kept?.shops.length || offline || errorUpdateCount > 0) ? kept : null;
  const staleSince = data && unanswered ? new Date(dataUpdatedAt) : null;

  const found = (saved ?? data)?.shops;
  const openAt = search.openNow ? now : null;
  const shops = useMemo(
    () => (openAt ? found?.filter((shop) => openState(shop, openAt).open) : found),
    [found, openAt],
  );

  async function loadMore() {
    // During a refresh, a call for the next page only joins that refresh.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }
  const hasMore = !saved && query.hasNextPage;

  return {
    ...pagingOf(query),
    data: shops,
    nearby: saved || shops?.length !== found?.length ? undefined : data?.nearby,
    savedAt: saved?.seenAt ?? staleSince,
    asking: query.isFetching,
    hasMore,
    loadMore: () => {
      if (hasMore) void loadMore();
    },
  };
}
