import type { PlacementEditor } from '@/hooks/shop/usePlacement';
import { PinFields } from './PinFields';
import { RegionFields } from './RegionFields';

/** What follows from the address, each part open to correction. */
export function PlacementFields({ placement }: { placement: PlacementEditor }) {
  const { hasAddress, data, isNewShop } = placement;
  return (
    <>
      <PinFields placement={placement} comesLater={isNewShop} />
      {hasAddress && data && <RegionFields placement={placement} />}
    </>
  );
}
