import type { ShopFilters } from '@mendlane/domain';
import { useQuery } from '@tanstack/react-query';
import { fetchShops } from '@/api/shops';
import { activeFilters, type FilterName } from '@/lib/discovery/shopChoices';

type Cause = FilterName | 'severalFilters' | 'unserved';

async function findCause(filters: ShopFilters, signal: AbortSignal): Promise<Cause> {
  async function findsShops(tried: ShopFilters) {
    const { nearby, items } = await fetchShops({ ...tried, limit: 1 }, signal);
    return (nearby ?? items.length) > 0;
  }
  const names = activeFilters(filters);
  const [served, ...helps] = await Promise.all([
    findsShops({ lat: filters.lat, lng: filters.lng }),
    ...names.map((name) => findsShops({ ...filters, [name]: undefined })),
  ]);
  return served ? (names[helps.indexOf(true)] ?? 'severalFilters') : 'unserved';
}

/** Why a search found nothing nearby, learnt by trying it without each filter. */
export function useEmptyCause(filters: ShopFilters): Cause | undefined {
  const filtered = activeFilters(filters).length > 0;
  const { data, isError } = useQuery({
    queryKey: ['emptyCause', filters],
    queryFn: ({ signal }) => findCause(filters, signal),
    enabled: filtered,
  });
  if (!filtered) return 'unserved';
  return isError ? 'severalFilters' : data;
}
