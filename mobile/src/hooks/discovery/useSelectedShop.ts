import { shopFactsAt, shopMatcher, type Shop } from '@mendlane/domain';
import { isRefusal } from '@/api/ApiError';
import { useNow } from '@/hooks/useNow';
import { useSessionValue } from '@/hooks/useSessionValue';
import { useShop } from '@/hooks/useShops';
import { useNeedPrice } from './useNeedPrice';
import { useNeed, useShopFilters } from './useShopFilters';

/** The one selection of list and map. It holds for its origin, while the shop is still a result. */
export function useSelectedShop() {
  const now = useNow();
  const { filters } = useShopFilters();
  const origin = [filters.lat, filters.lng].join();
  const [selection, setSelection] = useSessionValue<{ shop: Shop; origin: string }>('selectedShop');
  const chosen = selection?.origin === origin ? selection.shop : null;
  const { data: shop = chosen, error } = useShop(chosen?.id ?? null);
  const price = useNeedPrice(chosen?.id, useNeed().need);
  const isResult =
    shop && !isRefusal(error, 'not_found') && shopMatcher(filters, shopFactsAt(now))(shop);
  return {
    selected: isResult ? { ...shop, price } : null,
    select: (next: Shop | null) => setSelection(next && { shop: next, origin }),
  };
}
