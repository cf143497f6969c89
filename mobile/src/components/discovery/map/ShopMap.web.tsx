import { View } from 'react-native';
import { PartFailure } from '@/components/layout/PartFailure';
import { usePart } from '@/hooks/usePart';
import type { ShopMapProps } from '@/lib/discovery/mapProps';
import { lazyPart } from '@/lib/lazyPart';
import { MapGround } from './MapGround';

const mapPart = lazyPart(async () => (await import('./browser/BrowserMap')).BrowserMap);

export function ShopMap(props: ShopMapProps) {
  const { code: BrowserMap, failed } = usePart(mapPart);
  return (
    <>
      <MapGround label={props.label}>
        {(size) => BrowserMap && <BrowserMap {...props} size={size} />}
      </MapGround>
      {failed && (
        <View className="absolute inset-0 mx-auto max-w-[420px] justify-center p-4">
          <PartFailure part={mapPart} />
        </View>
      )}
    </>
  );
}
