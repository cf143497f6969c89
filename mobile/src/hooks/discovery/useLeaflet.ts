import { map as createMap, point, type Map as LeafletMap } from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { CLOSEST_ZOOM, FURTHEST_ZOOM } from '@/lib/discovery/mapBounds';
import { boundsOf, cameraFor, kmPerPoint } from '@/lib/discovery/mapCamera';
import { allInsets, uncovered, type ShopMapProps } from '@/lib/discovery/mapProps';
import type { Size } from '@/lib/size';
import { useReducedMotion } from '@/platform/motion';
import type { LeafletView } from './useLeafletView';

const ZOOM_STEP = 0.25;
/** With no streets drawn, it takes this much of a town to recognise it. */
const SURROUNDINGS_KM = 3.5;
const GESTURES = ['pointerdown', 'wheel', 'keydown'];

/** Keeps a Leaflet map in the element, moves it to each new frame and reports where it rests. */
export function useLeaflet(
  elementRef: RefObject<HTMLElement | null>,
  { frame, interactive = true, insets, onViewChange }: ShopMapProps,
  size: Size,
): LeafletView | undefined {
  const [view, setView] = useState<LeafletView>();
  const mapRef = useRef<LeafletMap>(null);
  // What the user last touched since the map was framed.
  const touched = useRef<'pin' | 'map'>(null);
  const animate = !useReducedMotion();
  const covered = allInsets(insets);
  const offCentre = point(covered.left - covered.right, covered.top - covered.bottom).divideBy(2);

  const showFrame = useEffectEvent((map: LeafletMap) => {
    const camera = cameraFor(frame, uncovered(size, covered));
    const shownKm =
      Math.min(camera.width, camera.height) * kmPerPoint(camera.centre.lat, camera.zoom);
    const mayGoClose = frame.zoom !== undefined || touched.current === 'pin';
    const stepBack = mayGoClose ? 0 : Math.max(0, Math.log2(SURROUNDINGS_KM / shownKm));
    const zoom = Math.floor((camera.zoom - stepBack) / ZOOM_STEP) * ZOOM_STEP;
    touched.current = null;
    map.setView(
      map.unproject(map.project(camera.centre, zoom).subtract(offCentre), zoom),
      zoom,
      animate ? {} : { animate },
    );
  });

  const report = useEffectEvent((map: LeafletMap) => {
    const camera = { ...size, centre: map.getCenter(), zoom: map.getZoom() };
    const { lat, lng } = map.unproject(map.project(camera.centre).add(offCentre)).wrap();
    setView({ map, camera });
    onViewChange?.({
      bounds: boundsOf(camera),
      zoom: camera.zoom,
      centre: { lat, lng },
      byUser: touched.current !== null,
    });
  });

  useEffect(() => {
    const element = elementRef.current;
    if (!element) return;
    const map = createMap(element, {
      minZoom: FURTHEST_ZOOM,
      maxZoom: CLOSEST_ZOOM,
      zoomSnap: ZOOM_STEP,
      zoomControl: false,
      attributionControl: false,
      trackResize: false,
      keyboard: interactive,
    });
    mapRef.current = map;
    const listening = new AbortController();
    // Leaflet ends an animated zoom on a timer, which throws if the map has been removed by then.
    let zooming = false;
    map.on('zoomanim', () => (zooming = true));
    map.on('zoomend', () => {
      zooming = false;
      if (listening.signal.aborted) setTimeout(() => map.remove());
    });
    map.on('moveend', () => {
      if (!listening.signal.aborted) report(map);
    });
    const noteTouch = ({ target }: Event) => {
      touched.current = target instanceof Element && target.closest('.map-pin') ? 'pin' : 'map';
    };
    for (const gesture of GESTURES) {
      element.addEventListener(gesture, noteTouch, {
        capture: true,
        passive: true,
        signal: listening.signal,
      });
    }
    return () => {
      listening.abort();
      if (!zooming) map.remove();
    };
  }, [elementRef, interactive]);

  useEffect(() => {
    if (mapRef.current) showFrame(mapRef.current);
  }, [frame, interactive]);

  useEffect(() => {
    const map = mapRef.current;
    if (!map || map.getSize().equals([size.width, size.height])) return;
    map.invalidateSize();
    if (!touched.current) showFrame(map);
  }, [size]);

  return view;
}
