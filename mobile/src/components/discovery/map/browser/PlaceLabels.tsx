import { LAYERS } from '@/components/discovery/map/MarkerFaces';
import { useLeafletView } from '@/hooks/discovery/useLeafletView';
import { useMapPlaces } from '@/hooks/discovery/useMapTiles';
import { layOutLabels, type IsClear } from '@/lib/discovery/mapLabels';
import { tilesInView } from '@/lib/discovery/mapTiles';
import { BrowserMarker } from './BrowserMarker';

export function PlaceLabels({ isClear }: { isClear: IsClear }) {
  const { camera } = useLeafletView();
  const places = useMapPlaces(tilesInView(camera));
  return layOutLabels(places, camera, isClear).map(({ place, isCity, shift }) => (
    <BrowserMarker key={place.name} at={place} layer={LAYERS.label}>
      <div
        aria-hidden
        className={isCity ? 'map-place map-city' : 'map-place'}
        style={{ translate: `${shift.x}px ${shift.y}px` }}
      >
        {place.name}
      </div>
    </BrowserMarker>
  ));
}
