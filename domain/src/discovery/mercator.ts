import { toRadians, type Point } from './distance';

/** A position on the square Web Mercator world: 0 to 1, from its north-west corner. */
export interface WorldPoint {
  x: number;
  y: number;
}

const EDGE_LATITUDE = 85.0511;

export function toWorld({ lat, lng }: Point): WorldPoint {
  const onMap = Math.max(-EDGE_LATITUDE, Math.min(EDGE_LATITUDE, lat));
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(toRadians(onMap))) / (2 * Math.PI) };
}

export const fromWorld = ({ x, y }: WorldPoint): Point => ({
  lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
  lng: (x - 0.5) * 360,
});
