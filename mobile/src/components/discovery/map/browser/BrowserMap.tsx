import 'leaflet/dist/leaflet.css';
import { useTranslation } from 'react-i18next';
import { LAYERS, OriginFace, PinFace } from '@/components/discovery/map/MarkerFaces';
import { useLeaflet } from '@/hooks/discovery/useLeaflet';
import { LeafletContext, useLeafletView } from '@/hooks/discovery/useLeafletView';
import type { Size } from '@/lib/size';
import './map.css';
import { useRef } from 'react';
import { nearestCopy } from '@/lib/discovery/mapCamera';
import { clearOf } from '@/lib/discovery/mapLabels';
import { marksFor, type Mark } from '@/lib/discovery/mapMarks';
import { allInsets, type ShopMapProps } from '@/lib/discovery/mapProps';
import { ringsAround, scaleBar } from '@/lib/discovery/mapRings';
import { BaseTiles } from './BaseTiles';
import { BrowserCircle } from './BrowserCircle';
import { BrowserMarker } from './BrowserMarker';
import { BrowserRing } from './BrowserRing';
import { PlaceLabels } from './PlaceLabels';

function BrowserPin({ mark, onPress }: { mark: Mark; onPress: ShopMapProps['onPressPin'] }) {
  const { map, camera } = useLeafletView();
  return (
    <BrowserMarker at={mark.pin} layer={mark.selected ? LAYERS.selected : LAYERS.pin}>
      {onPress ? (
        <button
          type="button"
          className="map-pin"
          aria-label={mark.label}
          aria-current={mark.selected}
          onClick={() => onPress(mark.pin)}
          // Reaching a pin by Tab brings it into view.
          onKeyUp={({ key }) => {
            if (key === 'Tab') map.panInside(nearestCopy(mark.pin, camera), { padding: [24, 24] });
          }}
        >
          <PinFace mark={mark} />
        </button>
      ) : (
        <div role="img" aria-label={mark.label}>
          <PinFace mark={mark} />
        </div>
      )}
    </BrowserMarker>
  );
}

function Layers({ pins, origin, area, selectedShop, insets, onPressPin }: ShopMapProps) {
  const { t } = useTranslation();
  const { camera } = useLeafletView();
  const marks = marksFor(pins, selectedShop, camera.centre);
  const covered = allInsets(insets);
  const scale = scaleBar(camera);
  const marked = [...marks.map(({ pin }) => pin), ...(origin ? [origin] : [])];
  const rings = origin ? ringsAround(origin, camera, clearOf(marked, camera, covered)) : [];
  const ringLabels = rings.flatMap(({ labelAt }) => labelAt ?? []);
  return (
    <>
      <BaseTiles />
      <PlaceLabels isClear={clearOf([...marked, ...ringLabels], camera, covered)} />
      {area && <BrowserCircle look="area" centre={area} metres={area.km * 1000} />}
      {origin && (
        <>
          {rings.map((ring) => (
            <BrowserRing key={ring.label} origin={origin} ring={ring} />
          ))}
          <BrowserMarker at={origin} layer={LAYERS.origin}>
            <OriginFace />
          </BrowserMarker>
        </>
      )}
      {marks.map((mark) => (
        <BrowserPin key={mark.key} mark={mark} onPress={onPressPin} />
      ))}
      <div className="map-footer" style={{ left: covered.left, bottom: covered.bottom }}>
        <div aria-hidden>
          {scale.label}
          <div className="map-scale" style={{ width: scale.width }} />
        </div>
        {t('mapView.credits')}
      </div>
    </>
  );
}

export function BrowserMap({ size, ...props }: ShopMapProps & { size: Size }) {
  const elementRef = useRef<HTMLDivElement>(null);
  const view = useLeaflet(elementRef, props, size);
  return (
    <>
      <div
        ref={elementRef}
        className="shop-map"
        style={{ pointerEvents: props.interactive === false ? 'none' : 'auto' }}
      />
      {view && (
        <LeafletContext value={view}>
          <Layers {...props} />
        </LeafletContext>
      )}
    </>
  );
}
