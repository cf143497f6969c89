import { TILE_EXTENT, type MapTile } from '@mendlane/domain';
import { TILE_POINTS } from '@/lib/discovery/mapTiles';
import type { Palette } from '@/theme/palette';

/** Neighbours overlap by a point, or seams would show between whole zooms. */
export const CANVAS_POINTS = TILE_POINTS + 1;
/** How far from a corner its rounding may start, in tile units. Under a third of the overhang. */
const ROUNDING = 80;
const GRID_POINTS = 64;

/** One square of a tile that is divided into `parts` by `parts`. */
interface Crop {
  parts: number;
  column: number;
  row: number;
}

function cornerOf(path: number[], at: number) {
  const index = (at + path.length) % path.length;
  return { x: path[index] ?? 0, y: path[index + 1] ?? 0 };
}

function traceRounded(context: CanvasRenderingContext2D, ring: number[]) {
  for (let at = 0; at < ring.length; at += 2) {
    const { x, y } = cornerOf(ring, at);
    const towards = (neighbour: number): [number, number] => {
      const other = cornerOf(ring, neighbour);
      const share = Math.min(0.5, ROUNDING / Math.hypot(other.x - x, other.y - y));
      return [x + (other.x - x) * share, y + (other.y - y) * share];
    };
    context[at === 0 ? 'moveTo' : 'lineTo'](...towards(at - 2));
    context.quadraticCurveTo(x, y, ...towards(at + 2));
  }
}

export function drawTile(
  canvas: HTMLCanvasElement,
  tile: MapTile,
  { parts, column, row }: Crop,
  palette: Palette,
): void {
  const density = Math.max(2, Math.ceil(window.devicePixelRatio));
  canvas.width = canvas.height = CANVAS_POINTS * density;
  const context = canvas.getContext('2d');
  if (!context) return;
  const scale = (TILE_POINTS * parts) / TILE_EXTENT;
  context.scale(density, density);

  // There are no streets, so inland a faint grid is what shows the map moving.
  context.fillStyle = palette['map-grid'];
  for (let at = GRID_POINTS / 2; at < TILE_POINTS; at += GRID_POINTS) {
    context.fillRect(at, 0, 1, CANVAS_POINTS);
    context.fillRect(0, at, CANVAS_POINTS, 1);
  }

  context.translate(-column * TILE_POINTS, -row * TILE_POINTS);
  context.scale(scale, scale);

  context.fillStyle = palette['map-water'];
  for (const ring of tile.water) traceRounded(context, ring);
  context.fill();

  context.strokeStyle = palette['map-border'];
  context.lineWidth = 0.8 / scale;
  context.lineJoin = 'round';
  for (const line of tile.borders) context.stroke(new Path2D(`M${line.join(' ')}`));
}
