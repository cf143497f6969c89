import { typicalTurnaroundDays, type Shop } from '@mendlane/domain';
import { isAtDoor } from '@/lib/discovery/pinArea';
import type { ShopSection } from './shopForm';

export interface SetupStep {
  name: 'details' | 'phone' | 'turnaround' | 'pin' | 'approval';
  done: boolean;
  /** Where the owner does it, if it is theirs to do. */
  section?: ShopSection;
}

export function setupStepsOf(shop: Shop): SetupStep[] {
  const saysHowLong = typicalTurnaroundDays(shop) !== null || shop.turnaroundNote !== null;
  return [
    { name: 'details', done: true },
    { name: 'phone', done: shop.phone !== null, section: 'address' },
    { name: 'turnaround', done: saysHowLong, section: 'basics' },
    { name: 'pin', done: isAtDoor(shop), section: 'pin' },
    { name: 'approval', done: shop.approved },
  ];
}
