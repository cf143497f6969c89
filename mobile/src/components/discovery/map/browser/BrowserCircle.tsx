import type { Point } from '@mendlane/domain';
import { circle } from 'leaflet';
import { useEffect } from 'react';
import { useLeafletView } from '@/hooks/discovery/useLeafletView';
import { nearestCopy } from '@/lib/discovery/mapCamera';
import { usePalette } from '@/theme/usePalette';

const LOOKS = {
  ring: { weight: 1, dashArray: '4 4', fill: 'map-reach' },
  area: { weight: 2, className: 'map-area', fill: 'map-area' },
} as const;

interface Props {
  centre: Point;
  metres: number;
  look: keyof typeof LOOKS;
}

export function BrowserCircle({ centre, metres, look }: Props) {
  const { map, camera } = useLeafletView();
  const { lat, lng } = nearestCopy(centre, camera);
  const palette = usePalette();

  useEffect(() => {
    const { fill, ...line } = LOOKS[look];
    const outline = circle(
      { lat, lng },
      {
        ...line,
        radius: metres,
        color: palette['map-ring'],
        fillColor: palette[fill],
        fillOpacity: 1,
        interactive: false,
      },
    ).addTo(map);
    return () => {
      outline.remove();
    };
  }, [map, lat, lng, metres, look, palette]);

  return null;
}
