import { useStoredSetting } from '@/hooks/useStoredSetting';
import {
  activeFilters,
  shopChoicesSchema,
  toFilters,
  type ShopChoices,
} from '@/lib/discovery/shopChoices';
import { useOrigin } from './useOrigin';

const NO_CHOICES = {};

/** The one set of filters behind the list and the map. */
export function useShopFilters() {
  const { origin, settled } = useOrigin();
  const [choices, store] = useStoredSetting('shopFilters', shopChoicesSchema, NO_CHOICES);
  const filters = toFilters(choices, origin);

  return {
    filters,
    /** Without an origin, shops go by name. */
    sort: origin ? (choices.sort ?? 'nearest') : undefined,
    active: activeFilters(filters),
    settled,
    change: (changes: ShopChoices) => store({ ...choices, ...changes }),
    clear: () => store({ sort: choices.sort }),
  };
}
