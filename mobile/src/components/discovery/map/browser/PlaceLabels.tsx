import { useMapPlaces } from '@/hooks/discovery/useMapTiles';
import { layOutLabels, type IsClear } from '@/lib/discovery/mapLabels';
import { tilesInView } from '@/lib/discovery/mapTiles';
import { LAYERS } from '../Faces';
import { BrowserMarker } from './BrowserMarker';
import { useLeafletView } from './LeafletContext';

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
