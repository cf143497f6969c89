import type { Point } from '@mendlane/domain';
import { LAYERS, RingFace } from '@/components/discovery/map/MarkerFaces';
import type { Ring } from '@/lib/discovery/mapRings';
import { BrowserCircle } from './BrowserCircle';
import { BrowserMarker } from './BrowserMarker';

export function BrowserRing({ origin, ring }: { origin: Point; ring: Ring }) {
  return (
    <>
      <BrowserCircle look="ring" centre={origin} metres={ring.metres} />
      {ring.labelAt && (
        <BrowserMarker at={ring.labelAt} layer={LAYERS.label}>
          <div aria-hidden>
            <RingFace label={ring.label} />
          </div>
        </BrowserMarker>
      )}
    </>
  );
}
