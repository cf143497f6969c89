import { shopFactsAt, shopMatcher, type Bounds, type Pin } from '@mendlane/domain';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { fetchPins } from '@/api/shops';
import { useNow } from '@/hooks/useNow';
import { diagonalKm, holds, pinsOf } from '@/lib/discovery/mapFraming';
import { needKey } from '@/lib/discovery/need';
import { useKeepFoundShops } from './useNeedPrice';
import { useShopFilters } from './useShopFilters';
import { useShopSearch, type FoundShops } from './useShopSearch';

const SLACK_KM = 0.002;

/** The pins of a view under the shared filters. Without the server, those of the listed shops. */
export function usePins(view: { bounds: Bounds; zoom: number } | undefined, list: FoundShops) {
  const keep = useKeepFoundShops();
  const now = useNow();
  const { filters } = useShopFilters();
  const query = view && { ...filters, ...view.bounds, zoom: view.zoom };
  const { data, error } = useQuery({
    queryKey: ['pins', query],
    queryFn: query
      ? async ({ signal }) => {
          const pins = await fetchPins(query, signal);
          keep(
            pins.flatMap(({ shop }) => shop ?? []),
            query,
          );
          return { pins, need: needKey(query) };
        }
      : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  if (!query) return [];
  if (list.savedAt || (error && !data)) return pinsOf(list.data ?? [], query);
  // The pins in hand may be those of the last filters, or of the last minute.
  const matches = shopMatcher(filters, shopFactsAt(now));
  const pins = data?.pins.filter(({ shop }) => !shop || matches(shop)) ?? [];
  if (data?.need === needKey(filters)) return pins;
  return pins.map((pin) => ({ ...pin, shop: pin.shop && { ...pin.shop, price: undefined } }));
}

/** The shops behind a cluster that no zoom can part. */
export function useShopsAt({ lat, lng, bounds }: Pin): FoundShops {
  const { filters } = useShopFilters();
  const found = useShopSearch({ ...filters, lat, lng, withinKm: diagonalKm(bounds) + SLACK_KM });
  return { ...found, data: found.data?.filter((shop) => holds(bounds, shop)) };
}
