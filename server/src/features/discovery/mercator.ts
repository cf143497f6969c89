import { toRadians, type Point } from '@mendlane/domain';

/** A place on the square web map, from 0 to 1 rightwards and downwards. */
export interface Spot {
  x: number;
  y: number;
}

/** The map stops short of the poles, so what lies beyond is put on its edge. */
export function toSpot({ lat, lng }: Point): Spot {
  const y = 0.5 - Math.atanh(Math.sin(toRadians(lat))) / (2 * Math.PI);
  return { x: lng / 360 + 0.5, y: Math.min(1, Math.max(0, y)) };
}

export const toPoint = ({ x, y }: Spot): Point => ({
  lat: (Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) * 180) / Math.PI,
  lng: (x - 0.5) * 360,
});

/** The shorter way round the world. */
export function across(fromX: number, toX: number): number {
  const direct = Math.abs(toX - fromX);
  return Math.min(direct, 1 - direct);
}
