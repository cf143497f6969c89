import type { Repair, Shop } from '@mendlane/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { fetchShopOfRepair } from '@/api/shops';
import { loadable, type Loadable } from '@/hooks/loadable';

/** An open repair's shop, listed or not. A new event may mean new hours, so it asks again then. */
export function useRepairShop({ id, events }: Repair): Loadable<Shop> {
  const query = useQuery({
    queryKey: ['repairShop', id, events.length],
    queryFn: () => fetchShopOfRepair(id),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
  return loadable(query);
}
