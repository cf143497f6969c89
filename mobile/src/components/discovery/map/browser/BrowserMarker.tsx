import type { Point } from '@mendlane/domain';
import { divIcon, marker } from 'leaflet';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { createPortal } from 'react-dom';
import { useLeafletView } from '@/hooks/discovery/useLeafletView';
import { nearestCopy } from '@/lib/discovery/mapCamera';

// Leaflet stacks markers by their height on screen, so a layer must outweigh any screen.
const LAYER_STEP = 10_000;

interface Props extends PropsWithChildren {
  at: Point;
  layer: number;
}

/** Centres its children on a point of the map. */
export function BrowserMarker({ at, layer, children }: Props) {
  const { map, camera } = useLeafletView();
  const { lat, lng } = nearestCopy(at, camera);
  const [html] = useState(() => document.createElement('div'));
  const [anchor] = useState(() =>
    marker(
      { lat, lng },
      {
        icon: divIcon({ html, className: 'map-marker', iconSize: [0, 0] }),
        interactive: false,
        keyboard: false,
      },
    ),
  );

  useEffect(() => {
    anchor.addTo(map);
    return () => {
      anchor.remove();
    };
  }, [anchor, map]);

  useEffect(() => {
    anchor.setLatLng({ lat, lng }).setZIndexOffset(layer * LAYER_STEP);
  }, [anchor, lat, lng, layer]);

  return createPortal(children, html);
}
