import { useEffect, useEffectEvent, useImperativeHandle, type Ref } from 'react';
import { View } from 'react-native';
import type { MapViewProps, Region } from 'react-native-maps';

/** Is ready at once, and comes to rest wherever it is sent. */
export default function MapView({ ref, ...props }: MapViewProps & { ref?: Ref<unknown> }) {
  useImperativeHandle(ref, () => ({
    animateToRegion: (region: Region) => props.onRegionChangeComplete?.(region, {}),
  }));
  const announce = useEffectEvent(() => props.onMapReady?.());
  useEffect(() => announce(), []);
  return <View testID="map" {...props} />;
}

export const Marker = (props: object) => <View testID="marker" {...props} />;
export const Circle = (props: object) => <View testID="ring" {...props} />;
