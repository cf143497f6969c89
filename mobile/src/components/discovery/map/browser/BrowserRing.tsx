import type { Point } from '@mendlane/domain';
import { circle } from 'leaflet';
import { useEffect } from 'react';
import { LAYERS, RingFace } from '@/components/discovery/map/MarkerFaces';
import { useLeafletView } from '@/hooks/discovery/useLeafletView';
import type { Ring } from '@/lib/discovery/mapRings';
import { usePalette } from '@/theme/usePalette';
import { BrowserMarker } from './BrowserMarker';

export function BrowserRing({ origin: { lat, lng }, ring }: { origin: Point; ring: Ring }) {
  const { map } = useLeafletView();
  const palette = usePalette();

  useEffect(() => {
    const outline = circle(
      { lat, lng },
      {
        radius: ring.metres,
        color: palette['map-ring'],
        weight: 1,
        dashArray: '4 4',
        fillColor: palette['map-reach'],
        fillOpacity: 1,
        interactive: false,
      },
    ).addTo(map);
    return () => {
      outline.remove();
    };
  }, [map, lat, lng, ring.metres, palette]);

  if (!ring.labelAt) return null;
  return (
    <BrowserMarker at={ring.labelAt} layer={LAYERS.label}>
      <div aria-hidden>
        <RingFace label={ring.label} />
      </div>
    </BrowserMarker>
  );
}
