import { toWorld, type WorldPoint } from './mercator';
import type { PinQuery } from './queries';

const WORLD_POINTS = 256;
const PIN_POINTS = 44;
const MOST_CELLS = 110;

/** A map's middle and size, in the units of a WorldPoint. */
export interface View extends WorldPoint {
  width: number;
  height: number;
  /** The room that a pin needs. */
  gap: number;
  /** How many cells of the clustering grid go round the world. */
  columns: number;
}

export function viewOf({ west, south, east, north, zoom }: PinQuery): View {
  const corner = toWorld({ lat: north, lng: west });
  const width = (east - west) / 360 + (west > east ? 1 : 0);
  const height = toWorld({ lat: south, lng: west }).y - corner.y;
  // In steps, since the zoom that a phone reports wavers as its map pans.
  const gap = PIN_POINTS / (WORLD_POINTS * 2 ** (Math.floor(zoom * 4 + 0.1) / 4));

  // The grid is fixed to the world and depends on the view's size alone, so panning keeps it.
  let cell = gap;
  while ((width / cell + 1) * (height / cell + 1) > MOST_CELLS) cell *= 2 ** (1 / 4);
  return {
    x: (corner.x + width / 2) % 1,
    y: corner.y + height / 2,
    width,
    height,
    gap,
    columns: Math.floor(1 / cell),
  };
}

/** The shorter way round the world. */
export function across(fromX: number, toX: number): number {
  const direct = Math.abs(toX - fromX);
  return Math.min(direct, 1 - direct);
}

// Far less than a metre: rounding must not drop a shop that lies on the view's very edge.
const ROUNDING = 1e-12;

export const isInView = (view: View, x: number, y: number, margin = ROUNDING): boolean =>
  across(view.x, x) <= view.width / 2 + margin && Math.abs(view.y - y) <= view.height / 2 + margin;
