import type { Need } from '@mendlane/domain';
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

const useStoredChoices = () => useStoredSetting('shopFilters', shopChoicesSchema, NO_CHOICES);

/** The part of the filters that a shop's page and a booking take on. */
export function useNeed() {
  const [stored, store] = useStoredChoices();
  const { kind, service, model } = stored;
  const need: Need = { kind, service, model };
  return {
    need,
    /** Once it is booked, it should not fill in the next booking. */
    forget: () => store({ ...stored, service: undefined, model: undefined }),
  };
}

/** The one set of filters behind the list and the map. */
export function useShopFilters() {
  const { origin, locationState, settled } = useOrigin();
  const [stored, store] = useStoredChoices();
  const [typedName, setName] = useSessionValue<string>('shopName');
  const choices: ShopChoices = { ...stored, name: typedName ?? undefined };
  const filters = toFilters(choices, origin);

  function choose({ name, ...lasting }: ShopChoices) {
    setName(name ?? null);
    store(lasting);
  }

  function change(changes: ShopChoices) {
    const { kind } = { ...choices, ...changes };
    choose({ ...choices, model: kind === choices.kind ? choices.model : undefined, ...changes });
  }

  const { sort = 'nearest', service } = choices;
  const possibleSort = sort === 'cheapest' && !service ? 'nearest' : sort;
  return {
    filters,
    /** Without an origin, shops go by name. */
    sort: origin ? possibleSort : undefined,
    active: activeFilters(filters),
    origin,
    locationState,
    settled,
    change,
    clear: () => choose({ sort: choices.sort }),
  };
}
