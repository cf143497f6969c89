import { useSessionValue } from '@/hooks/useSessionValue';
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
  const [stored, store] = useStoredSetting('shopFilters', shopChoicesSchema, NO_CHOICES);
  const [typedName, setName] = useSessionValue<string>('shopName');
  const choices: ShopChoices = { ...stored, name: typedName ?? undefined };
  const filters = toFilters(choices, origin);

  function choose({ name, ...lasting }: ShopChoices) {
    setName(name ?? null);
    store(lasting);
  }

  return {
    filters,
    /** Without an origin, shops go by name. */
    sort: origin ? (choices.sort ?? 'nearest') : undefined,
    active: activeFilters(filters),
    settled,
    change: (changes: ShopChoices) => choose({ ...choices, ...changes }),
    clear: () => choose({ sort: choices.sort }),
  };
}
