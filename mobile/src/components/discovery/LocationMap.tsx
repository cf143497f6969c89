import type { Point } from '@mendlane/domain';
import { useMemo } from 'react';
import { View } from 'react-native';
import { ShopMap } from '@/components/discovery/map/ShopMap';
import { boundsAround } from '@/lib/discovery/mapBounds';
import { pinAt } from '@/lib/discovery/mapFraming';
import { canShowMap } from '@/platform/canShowMap';

/** A picture of where one shop is. It takes no gestures, so the page scrolls over it. */
export function LocationMap({ spot: { lat, lng }, label }: { spot: Point; label: string }) {
  const frame = useMemo(() => boundsAround([{ lat, lng }]), [lat, lng]);
  if (!canShowMap) return null;
  return (
    <View className="h-[180px] overflow-hidden rounded-hero border border-hairline bg-well">
      <ShopMap interactive={false} label={label} frame={frame} pins={[pinAt({ lat, lng })]} />
    </View>
  );
}
