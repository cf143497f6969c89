import { typicalTurnaroundDays, type Shop } from '@mendlane/domain';
import { useQuery } from '@tanstack/react-query';
import { isSameSpot } from '@/lib/shop/placement';
import type { ShopSection } from '@/lib/shop/shopForm';
import { geocodingOf } from './usePlacement';

export interface SetupStep {
  name: 'details' | 'phone' | 'turnaround' | 'pin' | 'approval';
  done: boolean;
  /** Where the owner does it, if it is theirs to do. */
  section?: ShopSection;
}

/** Undefined until it is known whether the pin is the owner's own, or a postcode's centre. */
export function useSetupSteps(shop: Shop): SetupStep[] | undefined {
  const { addressText, country, lat, lng } = shop;
  const { data } = useQuery(geocodingOf({ addressText, country, lat, lng }));
  if (!data) return undefined;

  const isGuessed = [data.found, ...data.choices].some((guess) => isSameSpot(guess, shop));
  const saysHowLong = typicalTurnaroundDays(shop) !== null || shop.turnaroundNote !== null;
  return [
    { name: 'details', done: true },
    { name: 'phone', done: shop.phone !== null, section: 'address' },
    { name: 'turnaround', done: saysHowLong, section: 'basics' },
    { name: 'pin', done: !isGuessed, section: 'address' },
    { name: 'approval', done: shop.approved },
  ];
}
