import { strandedDropOffs, type Repair } from '@mendlane/domain';
import type { Loadable } from '@/hooks/loadable';
import { useRepairs } from '@/hooks/repairs/useRepairs';
import { useNow } from '@/hooks/useNow';
import { useOwnShop } from '@/hooks/useShops';

/** Confirmed drop-offs at which the shop is shut, soonest first. */
export function useStranded(): Loadable<Repair[]> {
  const now = useNow();
  const shop = useOwnShop();
  const repairs = useRepairs();
  return {
    data: shop.data && repairs.data && strandedDropOffs(shop.data, repairs.data, now),
    error: shop.error ?? repairs.error,
    refresh: () => Promise.all([shop.refresh(), repairs.refresh()]),
  };
}
