import { useMemo } from 'react';
import { View } from 'react-native';
import { ShopMap } from '@/components/discovery/map/ShopMap';
import { pinAt } from '@/lib/discovery/mapFraming';
import { areaOf, boundsOfPin, type ShopPin } from '@/lib/discovery/pinArea';
import { canShowMap } from '@/platform/canShowMap';

/** A picture of one shop's door, or else its area. It takes no gestures, so the page scrolls over it. */
export function LocationMap({ spot, label }: { spot: ShopPin; label: string }) {
  const { lat, lng, pinPrecision } = spot;
  const frame = useMemo(() => boundsOfPin({ lat, lng, pinPrecision }), [lat, lng, pinPrecision]);
  if (!canShowMap) return null;
  const area = areaOf(spot);
  return (
    <View className="h-[180px] overflow-hidden rounded-hero border border-hairline bg-well">
      <ShopMap
        interactive={false}
        label={label}
        frame={frame}
        area={area}
        pins={area ? [] : [pinAt(spot)]}
      />
    </View>
  );
}
