import { typicalTurnaroundDays, type Shop } from '@mendlane/domain';
import { isAtDoor } from '@/lib/discovery/pinArea';
import type { ShopSection } from './shopForm';

export interface SetupStep {
  name: 'details' | 'prices' | 'phone' | 'turnaround' | 'warranty' | 'pin' | 'approval';
  done: boolean;
  /** Where the owner does it, if it is theirs to do. */
  section?: ShopSection | 'prices';
}

export function setupStepsOf(shop: Shop, hasPrices: boolean): SetupStep[] {
  const saysHowLong = typicalTurnaroundDays(shop) !== null || shop.turnaroundNote !== null;
  return [
    { name: 'details', done: true },
    { name: 'prices', done: hasPrices, section: 'prices' },
    { name: 'phone', done: shop.phone !== null, section: 'address' },
    { name: 'turnaround', done: saysHowLong, section: 'basics' },
    { name: 'warranty', done: shop.warrantyDays > 0, section: 'warranty' },
    { name: 'pin', done: isAtDoor(shop), section: 'pin' },
    { name: 'approval', done: shop.approved },
  ];
}
