import type { Point } from '@mendlane/domain';
import { Fragment } from 'react';
import { Circle } from 'react-native-maps';
import type { Camera } from '@/lib/discovery/mapCamera';
import { clearOf } from '@/lib/discovery/mapLabels';
import { ringsAround } from '@/lib/discovery/mapRings';
import { usePalette } from '@/theme/usePalette';
import { LAYERS, OriginFace, RingFace } from './MarkerFaces';
import { PhoneMarker } from './PhoneMarker';

export function PhoneOrigin({
  origin,
  pins,
  camera,
}: {
  origin: Point;
  pins: Point[];
  camera: Camera;
}) {
  const palette = usePalette();
  return (
    <>
      {ringsAround(origin, camera, clearOf(pins, camera)).map(({ metres, label, labelAt }) => (
        <Fragment key={label}>
          <Circle
            center={{ latitude: origin.lat, longitude: origin.lng }}
            radius={metres}
            strokeColor={palette['map-ring']}
            fillColor={palette['map-reach']}
          />
          {labelAt && (
            <PhoneMarker at={labelAt} layer={LAYERS.label}>
              <RingFace label={label} />
            </PhoneMarker>
          )}
        </Fragment>
      ))}
      <PhoneMarker at={origin} layer={LAYERS.origin}>
        <OriginFace />
      </PhoneMarker>
    </>
  );
}
