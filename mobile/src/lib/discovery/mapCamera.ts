import {
  EARTH_RADIUS_KM,
  fromWorld,
  toRadians,
  toWorld,
  type Bounds,
  type Point,
} from '@mendlane/domain';
import type { Size } from '@/lib/size';
import { CLOSEST_ZOOM, FURTHEST_ZOOM, wrapLongitude } from './mapBounds';

const LONE_POINT_ZOOM = 13;
/** Keeps a pin on the frame's edge whole. */
const FRAME_PADDING = 34;

/** An area to fit, or with `zoom`, to centre on. */
export type Frame = Bounds & { zoom?: number };

/** What a map of some size looks at. */
export interface Camera extends Size {
  centre: Point;
  zoom: number;
}

const worldWidth = (zoom: number) => 256 * 2 ** zoom;

export function cameraFor(frame: Frame, { width, height }: Size): Camera {
  const { west, south, east, north } = frame;
  const from = toWorld({ lat: north, lng: west });
  const to = toWorld({ lat: south, lng: east < west ? east + 360 : east });
  const zoomToFit = (room: number, span: number) =>
    Math.log2(Math.max(1, room - 2 * FRAME_PADDING) / (span * worldWidth(0)));
  const fit = Math.min(zoomToFit(width, to.x - from.x), zoomToFit(height, to.y - from.y));
  const zoom =
    fit === Infinity ? LONE_POINT_ZOOM : Math.max(FURTHEST_ZOOM, Math.min(CLOSEST_ZOOM, fit));
  const { lat, lng } = fromWorld({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 });
  return { centre: { lat, lng: wrapLongitude(lng) }, zoom: frame.zoom ?? zoom, width, height };
}

/** The view's north-west and south-east corners, which may lie off the world's square. */
export function cornersOf({ centre, zoom, width, height }: Camera) {
  const { x, y } = toWorld(centre);
  const across = width / 2 / worldWidth(zoom);
  const down = height / 2 / worldWidth(zoom);
  return { from: { x: x - across, y: y - down }, to: { x: x + across, y: y + down } };
}

export function boundsOf(camera: Camera): Bounds {
  const { from, to } = cornersOf(camera);
  const { lat: north, lng: west } = fromWorld(from);
  const { lat: south, lng: east } = fromWorld(to);
  return east - west >= 360
    ? { west: -180, south, east: 180, north }
    : { west: wrapLongitude(west), south, east: wrapLongitude(east), north };
}

/** The world repeats sideways. This is the point's copy nearest to the middle of the view. */
export const nearestCopy = ({ lat, lng }: Point, { centre }: Camera): Point => ({
  lat,
  lng: lng + 360 * Math.round((centre.lng - lng) / 360),
});

export function toScreen(point: Point, camera: Camera) {
  const { from } = cornersOf(camera);
  const { x, y } = toWorld(nearestCopy(point, camera));
  return { x: (x - from.x) * worldWidth(camera.zoom), y: (y - from.y) * worldWidth(camera.zoom) };
}

export const kmPerPoint = (lat: number, zoom: number): number =>
  (2 * Math.PI * EARTH_RADIUS_KM * Math.cos(toRadians(lat))) / worldWidth(zoom);
