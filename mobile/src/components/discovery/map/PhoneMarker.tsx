import type { Point } from '@mendlane/domain';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import { wrapLongitude } from '@/lib/discovery/mapBounds';

const DRAWING_MS = 500;
const MIDDLE = { x: 0.5, y: 0.5 };

interface Props extends PropsWithChildren {
  at: Point;
  layer: number;
  label?: string;
  /** Makes the label its title, which the maps read aloud, but also show in a bubble. */
  titled?: boolean;
  onPress?: () => void;
}

/** Android redraws a tracked marker on every frame, so a new look needs a new key. */
export function PhoneMarker({ at, layer, label, titled, onPress, children }: Props) {
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true), DRAWING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: at.lat, longitude: wrapLongitude(at.lng) }}
      anchor={MIDDLE}
      zIndex={layer}
      tracksViewChanges={!drawn}
      title={titled ? label : undefined}
      onPress={onPress}
    >
      <View
        collapsable={false}
        accessible={Boolean(label)}
        aria-label={label}
        role={onPress && 'button'}
        onAccessibilityTap={onPress}
      >
        {children}
      </View>
    </Marker>
  );
}
