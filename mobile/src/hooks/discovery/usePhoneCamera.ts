import { fromWorld, toWorld } from '@mendlane/domain';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type MapView from 'react-native-maps';
import type { Details, Region } from 'react-native-maps';
import { wrapLongitude } from '@/lib/discovery/mapBounds';
import { boundsOf, cameraFor, type Camera } from '@/lib/discovery/mapCamera';
import type { ShopMapProps } from '@/lib/discovery/mapProps';
import type { Size } from '@/lib/size';
import { useReducedMotion } from '@/platform/motion';

const MOVE_MS = 350;
// Google's map reads a whole turn of the world as no width at all.
const WIDEST_DEGREES = 359;

function toRegion(camera: Camera): Region {
  const { south, north } = boundsOf(camera);
  return {
    latitude: (south + north) / 2,
    longitude: camera.centre.lng,
    latitudeDelta: north - south,
    longitudeDelta: Math.min(WIDEST_DEGREES, (360 * camera.width) / (256 * 2 ** camera.zoom)),
  };
}

function toCamera(
  { latitude, longitude, latitudeDelta, longitudeDelta }: Region,
  size: Size,
): Camera {
  const lng = wrapLongitude(longitude);
  const top = toWorld({ lat: latitude + latitudeDelta / 2, lng });
  const bottom = toWorld({ lat: latitude - latitudeDelta / 2, lng });
  // Android subtracts west from east, which is negative across 180°.
  const degrees = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  return {
    ...size,
    centre: { lat: fromWorld({ x: top.x, y: (top.y + bottom.y) / 2 }).lat, lng },
    zoom: Math.max(0, Math.min(22, Math.log2((360 * size.width) / (256 * degrees)))),
  };
}

/** Moves the native map to each new frame, and reports where it comes to rest. */
export function usePhoneCamera(
  mapRef: RefObject<MapView | null>,
  { frame, onViewChange }: ShopMapProps,
  size: Size,
) {
  const [camera, setCamera] = useState(() => cameraFor(frame, size));
  const [ready, setReady] = useState(false);
  // Apple's map does not say whether a move was a gesture.
  const touched = useRef(false);
  const reducedMotion = useReducedMotion();

  const showFrame = useEffectEvent(() => {
    touched.current = false;
    mapRef.current?.animateToRegion(toRegion(cameraFor(frame, size)), reducedMotion ? 0 : MOVE_MS);
  });
  useEffect(() => {
    if (ready) showFrame();
  }, [frame, ready]);

  const report = (at: Camera, byUser: boolean) =>
    onViewChange?.({ bounds: boundsOf(at), zoom: at.zoom, centre: at.centre, byUser });

  return {
    camera,
    initialRegion: toRegion(camera),
    onTouchStart: () => {
      touched.current = true;
    },
    onMapReady: () => {
      setReady(true);
      report(camera, false);
    },
    onRegionChangeComplete: (region: Region, { isGesture }: Details) => {
      const rested = toCamera(region, size);
      const byUser = isGesture === true || touched.current;
      setCamera(rested);
      report(rested, byUser);
    },
  };
}
