import { useRef } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import MapView, { Circle } from 'react-native-maps';
import { usePhoneCamera } from '@/hooks/discovery/usePhoneCamera';
import { marksFor } from '@/lib/discovery/mapMarks';
import { allInsets, uncovered, type ShopMapProps } from '@/lib/discovery/mapProps';
import type { Size } from '@/lib/size';
import { useScreenReader } from '@/platform/useScreenReader';
import { usePalette } from '@/theme/usePalette';
import { LAYERS, PinFace } from './MarkerFaces';
import { PhoneMarker } from './PhoneMarker';
import { PhoneOrigin } from './PhoneOrigin';

export function PhoneMap({ size, ...props }: ShopMapProps & { size: Size }) {
  const { pins, origin, area, selectedShop, interactive = true, onPressPin } = props;
  const palette = usePalette();
  const isSpoken = useScreenReader();
  const insets = allInsets(props.insets);
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const mapRef = useRef<MapView>(null);
  const { camera, onTouchStart, ...steering } = usePhoneCamera(
    mapRef,
    props,
    uncovered(size, insets),
  );

  return (
    <View
      className="flex-1"
      style={{ pointerEvents: interactive ? 'auto' : 'none' }}
      onTouchStart={onTouchStart}
    >
      <MapView
        // Android reads the scheme only when it creates the map.
        key={scheme}
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        userInterfaceStyle={scheme}
        mapPadding={insets}
        scrollEnabled={interactive}
        zoomEnabled={interactive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsPointsOfInterests={false}
        {...steering}
      >
        {area && (
          <Circle
            center={{ latitude: area.lat, longitude: area.lng }}
            radius={area.km * 1000}
            strokeWidth={2}
            strokeColor={palette['map-ring']}
            fillColor={palette['map-area']}
          />
        )}
        {origin && <PhoneOrigin origin={origin} pins={pins} camera={camera} />}
        {marksFor(pins, selectedShop, camera.centre).map((mark) => (
          <PhoneMarker
            key={[mark.key, mark.selected, mark.label].join()}
            at={mark.pin}
            layer={mark.selected ? LAYERS.selected : LAYERS.pin}
            label={mark.label}
            titled={isSpoken}
            onPress={onPressPin && (() => onPressPin(mark.pin))}
          >
            <PinFace mark={mark} />
          </PhoneMarker>
        ))}
      </MapView>
    </View>
  );
}
