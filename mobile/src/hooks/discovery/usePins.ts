import type { Bounds, Pin, Shop } from '@mendlane/domain';
import { keepPreviousData, skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { fetchPins } from '@/api/shops';
import { pagingOf } from '@/hooks/loadable';
import { useShopPages } from '@/hooks/useShops';
import { diagonalKm, pinAt } from '@/lib/discovery/mapFraming';
import { useShopFilters } from './useShopFilters';

const MOST_LISTED_PINS = 50;
const SLACK_KM = 0.002;

/** The pins of a view under the shared filters. Without the server, those of the listed shops. */
export function usePins(view: { bounds: Bounds; zoom: number } | undefined, listed: Shop[]): Pin[] {
  const { filters } = useShopFilters();
  const query = view && { ...filters, ...view.bounds, zoom: view.zoom };
  const { data, error } = useQuery({
    queryKey: ['pins', query],
    queryFn: query ? ({ signal }) => fetchPins(query, signal) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  if (data || !error) return data ?? [];
  return listed.slice(0, MOST_LISTED_PINS).map((shop) => ({ ...pinAt(shop), shop }));
}

/** The shops behind a cluster that no zoom can part. */
export function useShopsAt({ lat, lng, bounds }: Pin) {
  const search = { ...useShopFilters().filters, lat, lng, withinKm: diagonalKm(bounds) + SLACK_KM };
  const query = useInfiniteQuery({
    ...useShopPages(search),
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
  return { ...pagingOf(query), data: query.data, loadMore: () => query.fetchNextPage() };
}
