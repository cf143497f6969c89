import type { Bounds, Point } from '@mendlane/domain';

export const FURTHEST_ZOOM = 1;
export const CLOSEST_ZOOM = 18;

const INHABITED_WORLD: Bounds = { west: -130, south: -45, east: 160, north: 65 };

export const wrapLongitude = (lng: number): number =>
  Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);

/** The narrowest box that holds the points, which may span 180°. With none, the world. */
export function boundsAround(points: Point[]): Bounds {
  const lngs = points.map(({ lng }) => lng).sort((a, b) => a - b);
  const lats = points.map(({ lat }) => lat);
  const [widestGap] = lngs
    .map((west, at) => {
      const east = lngs.at(at - 1) ?? west;
      return { west, east, gap: west - east + (at === 0 ? 360 : 0) };
    })
    .sort((a, b) => b.gap - a.gap);
  if (!widestGap) return INHABITED_WORLD;
  const { west, east } = widestGap;
  return { west, south: Math.min(...lats), east, north: Math.max(...lats) };
}
