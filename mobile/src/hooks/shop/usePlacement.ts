import {
  geocodeQuerySchema,
  type GeocodeQuery,
  type NewShop,
  type Point,
  type Shop,
  type ShopChange,
} from '@mendlane/domain';
import {
  keepPreviousData,
  queryOptions,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useDebounce } from 'use-debounce';
import { fetchGeocoding } from '@/api/shops';
import { loadable } from '@/hooks/loadable';
import { correctionsOf, placeShop, type Address, type Corrections } from '@/lib/shop/placement';
import type { TypedShop } from '@/lib/shop/shopForm';

const TYPING_PAUSE_MS = 400;

type Form = Pick<UseFormReturn<TypedShop, unknown, NewShop>, 'control' | 'clearErrors'>;

interface Start {
  /** The shop being edited. */
  saved?: Shop;
  /** Corrections made earlier in its setup. */
  drafted?: Corrections;
}

export const geocodingOf = (query: GeocodeQuery) =>
  queryOptions({
    queryKey: ['geocoding', query],
    queryFn: () => fetchGeocoding(query),
    staleTime: Infinity,
  });

/** Where the form's address puts the shop, with the owner's corrections. */
export function usePlacement({ control, clearErrors }: Form, enabled: boolean, start: Start) {
  const { saved, drafted = {} } = start;
  const queryClient = useQueryClient();
  const [addressText, country] = useWatch({ control, name: ['addressText', 'country'] });
  const [changes, setChanges] = useState(drafted);
  const corrections = { ...(saved && correctionsOf(saved)), ...changes };
  const [paused] = useDebounce(addressText, TYPING_PAUSE_MS);
  const address = geocodeQuerySchema.safeParse({ addressText: paused, country }).data;

  const lookUp = (query: GeocodeQuery) => queryClient.query(geocodingOf(query));
  const placement = useQuery({
    queryKey: ['placement', address, corrections],
    queryFn: enabled && address ? () => placeShop(lookUp, address, corrections) : skipToken,
    placeholderData: keepPreviousData,
  });
  const last = useMutation({
    mutationFn: async (typed: Address) => {
      const { pin, found, timezone, currency } = await placeShop(
        lookUp,
        { addressText: typed.addressText, country: typed.country },
        corrections,
      );
      return { ...(pin ?? found), timezone: timezone ?? undefined, currency };
    },
  });
  const correct = (change: Corrections) => setChanges((earlier) => ({ ...earlier, ...change }));

  return {
    hasAddress: address !== undefined,
    ...loadable(placement),
    changes,
    changed: Object.keys(changes).length > 0,
    /** Gives the fields to save for the address as typed, which the map may not show yet. */
    settle: (typed: Address, save: (placed: ShopChange) => void) =>
      enabled ? last.mutate(typed, { onSuccess: save }) : save({}),
    settling: last.isPending,
    settleError: last.error,
    movePin: (point: Point | null) => {
      correct({ pin: point && address ? { value: point, address } : undefined });
      clearErrors('addressText');
    },
    chooseTimezone: (value: string) =>
      correct({ timezone: address && { value, at: { ...address, ...placement.data?.pin } } }),
    chooseCurrency: (value: string) => correct({ currency: { value, country } }),
  };
}

export type PlacementEditor = ReturnType<typeof usePlacement>;
