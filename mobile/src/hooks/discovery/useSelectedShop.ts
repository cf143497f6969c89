import type { Shop } from '@mendlane/domain';
import { hashKey } from '@tanstack/react-query';
import { useSessionValue } from '@/hooks/useSessionValue';
import { useShopFilters } from './useShopFilters';

/** The one selection of list and map. It holds only for the origin and filters it was made under. */
export function useSelectedShop() {
  const search = hashKey([useShopFilters().filters]);
  const [selection, setSelection] = useSessionValue<{ shop: Shop; search: string }>('selectedShop');
  return {
    selected: selection?.search === search ? selection.shop : null,
    select: (shop: Shop | null) => setSelection(shop && { shop, search }),
  };
}
