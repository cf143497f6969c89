import type { Point } from '@mendlane/domain';
import { useMapPlaces } from '@/hooks/useMapTiles';
import { layOutLabels } from '@/lib/mapLabels';
import { tilesInView } from '@/lib/mapTiles';
import { LAYERS } from '../Faces';
import type { MapInsets } from '../props';
import { BrowserMarker } from './BrowserMarker';
import { useLeafletView } from './LeafletContext';

export function PlaceLabels({ avoid, insets }: { avoid: Point[]; insets: MapInsets }) {
  const { camera } = useLeafletView();
  const places = useMapPlaces(tilesInView(camera));
  return layOutLabels(places, avoid, camera, insets).map(({ place, isCity, shift }) => (
    <BrowserMarker key={place.name} at={place} layer={LAYERS.label}>
      <div
        aria-hidden
        className={isCity ? 'map-place map-city' : 'map-place'}
        style={{ translate: `0 ${shift}px` }}
      >
        {place.name}
      </div>
    </BrowserMarker>
  ));
}
