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
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useDebounce } from 'use-debounce';
import { fetchGeocoding } from '@/api/shops';
import { loadable } from '@/hooks/loadable';
import type { ShopPin } from '@/lib/discovery/pinArea';
import {
  correctionsOf,
  placeShop,
  problemOf,
  spotOf,
  type Address,
  type Corrections,
} from '@/lib/shop/placement';
import type { TypedShop } from '@/lib/shop/shopForm';

const TYPING_PAUSE_MS = 400;

type Form = Pick<UseFormReturn<TypedShop, unknown, NewShop>, 'control' | 'clearErrors'>;

interface Start {
  /** The shop being edited. */
  saved?: Shop;
  /** Where the corrections are kept until they are saved. */
  draft: [Corrections, (corrections: Corrections) => void];
}

interface Settling {
  typed: Address;
  save: (placed: ShopChange) => void;
  answer?: Corrections;
}

const doorAt = ({ lat, lng }: Point): ShopPin => ({ lat, lng, pinPrecision: 'door' });

const geocodingOf = (query: GeocodeQuery) =>
  queryOptions({
    queryKey: ['geocoding', query],
    queryFn: () => fetchGeocoding(query),
    staleTime: Infinity,
  });

/** Where the form's address puts the shop, with the owner's corrections. */
export function usePlacement({ control, clearErrors }: Form, enabled: boolean, start: Start) {
  const { saved, draft } = start;
  const queryClient = useQueryClient();
  const [addressText, country] = useWatch({ control, name: ['addressText', 'country'] });
  const [changes, setChanges] = draft;
  const corrections = { ...(saved && correctionsOf(saved)), ...changes };
  const [paused] = useDebounce(addressText, TYPING_PAUSE_MS);
  const address = geocodeQuerySchema.safeParse({ addressText: paused, country }).data;

  const lookUp = (query: GeocodeQuery) => queryClient.query(geocodingOf(query));
  const placement = useQuery({
    queryKey: ['placement', address, corrections],
    queryFn: enabled && address ? () => placeShop(lookUp, address, corrections) : skipToken,
    placeholderData: keepPreviousData,
  });
  const correct = (change: Corrections) => setChanges({ ...changes, ...change });

  const last = useMutation({
    mutationFn: ({ typed, answer }: Settling) =>
      placeShop(lookUp, typed, { ...corrections, ...answer }),
  });
  const settle = (settling: Settling) =>
    last.mutate(settling, {
      onSuccess: (placed) => {
        // An edit with no spot of its own would be sent with the old one.
        if (placed.formerDoor || (saved && problemOf(placed))) return;
        const { timezone, currency } = placed;
        const spot = spotOf(placed);
        const position = spot && { lat: spot.lat, lng: spot.lng };
        settling.save({ ...position, timezone: timezone ?? undefined, currency });
      },
    });

  function answerFor(typed: Address, door: Point | null) {
    const answer = { pin: door ? { value: doorAt(door), address: typed } : null };
    correct(answer);
    return answer;
  }
  function movePin(value: ShopPin | null) {
    correct({ pin: value && address ? { value, address } : null });
    clearErrors('addressText');
  }

  return {
    hasAddress: address !== undefined,
    isNewShop: saved === undefined,
    ...loadable(placement),
    changed: Object.keys(changes).length > 0,
    /** Gives the fields to save for the address as typed, which the map may not show yet. */
    settle: ({ addressText, country }: Address, save: Settling['save']) =>
      enabled ? settle({ typed: { addressText, country }, save }) : save({}),
    settling: last.isPending,
    settleError: last.error,
    /** Why a save was held back, until that is put right. */
    problem: last.data && placement.data && problemOf(placement.data),
    /** Set while a save waits to hear whether the shop has moved from its door. */
    question: last.data?.formerDoor && {
      formerDoor: last.data.formerDoor,
      onAnswer: (door: Point | null) =>
        settle({ ...last.variables, answer: answerFor(last.variables.typed, door) }),
      onClose: last.reset,
    },
    movePin,
    pinDoor: (door: Point | null) => movePin(door && doorAt(door)),
    chooseTimezone: (value: string) => {
      const { lat, lng } = placement.data?.pin ?? {};
      correct({ timezone: address && { value, at: { ...address, lat, lng } } });
    },
    chooseCurrency: (value: string) => correct({ currency: { value, country } }),
  };
}

export type PlacementEditor = ReturnType<typeof usePlacement>;
