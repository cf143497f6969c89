import { DEEPEST_TILE_ZOOM, type TileAddress } from '@mendlane/domain';
import { cornersOf, type Camera } from './mapCamera';

export const TILE_POINTS = 512;

/** Tiles are twice the usual 256 points wide, so they run one zoom behind the map. */
export const tileZoomAt = (zoom: number): number => Math.round(zoom) - 1;

const wholeNumbers = (from: number, to: number) =>
  Array.from({ length: Math.ceil(to) - Math.floor(from) }, (_, step) => Math.floor(from) + step);

export function tilesInView(camera: Camera): TileAddress[] {
  const z = Math.min(DEEPEST_TILE_ZOOM, tileZoomAt(camera.zoom));
  const side = 2 ** z;
  const { from, to } = cornersOf(camera);
  const columns = new Set(
    wholeNumbers(from.x * side, to.x * side).map((x) => ((x % side) + side) % side),
  );
  const rows = wholeNumbers(Math.max(0, from.y) * side, Math.min(1, to.y) * side);
  return [...columns].flatMap((x) => rows.map((y) => ({ z, x, y })));
}
