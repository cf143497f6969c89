import type { Point } from '@mendlane/domain';
import { Fragment } from 'react';
import { Circle } from 'react-native-maps';
import type { Camera } from '@/lib/mapCamera';
import { ringsAround } from '@/lib/mapRings';
import { usePalette } from '@/theme/usePalette';
import { LAYERS, OriginFace, RingFace } from './Faces';
import { PhoneMarker } from './PhoneMarker';

export function PhoneOrigin({ origin, camera }: { origin: Point; camera: Camera }) {
  const palette = usePalette();
  return (
    <>
      {ringsAround(origin, camera).map(({ metres, label, labelAt }) => (
        <Fragment key={label}>
          <Circle
            center={{ latitude: origin.lat, longitude: origin.lng }}
            radius={metres}
            strokeColor={palette['map-ring']}
            fillColor={palette['map-reach']}
          />
          <PhoneMarker at={labelAt} layer={LAYERS.label}>
            <RingFace label={label} />
          </PhoneMarker>
        </Fragment>
      ))}
      <PhoneMarker at={origin} layer={LAYERS.origin}>
        <OriginFace />
      </PhoneMarker>
    </>
  );
}
