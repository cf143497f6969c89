import { toWorld, type MapPlace, type MapTile, type TileAddress } from '@mendlane/domain';
import { clipPolygon, clipPolyline } from 'lineclip';
import simplify from 'simplify-js';

/** Shapes run on past a tile's edge by this many of its units, so the cut itself is never drawn. */
const OVERHANG = 256;

/** Corners on the world's square, from 0 to 1. */
export type Path = [x: number, y: number][];

export interface Shapes {
  water: Path[];
  borders: Path[];
  /** Largest first. */
  places: MapPlace[];
}

type Box = [left: number, top: number, right: number, bottom: number];

/** True of most of a sheet's paths, and far quicker to tell than by clipping them. */
const liesBeside = (path: Path, [left, top, right, bottom]: Box): boolean =>
  path.every(([x]) => x < left) ||
  path.every(([x]) => x > right) ||
  path.every(([, y]) => y < top) ||
  path.every(([, y]) => y > bottom);

export function cutOut(
  { water, borders, places }: Shapes,
  { z, x, y }: TileAddress,
  extent: number,
): Shapes {
  const overhang = OVERHANG / extent;
  const side = 2 ** z;
  const box: Box = [
    (x - overhang) / side,
    (y - overhang) / side,
    (x + 1 + overhang) / side,
    (y + 1 + overhang) / side,
  ];
  const near = (paths: Path[]) => paths.filter((path) => !liesBeside(path, box));
  return {
    water: near(water)
      .map((ring) => clipPolygon(ring, box))
      .filter((ring) => ring.length > 2),
    borders: near(borders).flatMap((line) => clipPolyline(line, box)),
    places: places.filter((place) => {
      const at = toWorld(place);
      return Math.floor(at.x * side) === x && Math.floor(at.y * side) === y;
    }),
  };
}

export const areaOf = (ring: Path): number =>
  Math.abs(
    ring.reduce((sum, [x, y], at) => {
      const [lastX, lastY] = ring.at(at - 1) ?? [x, y];
      return sum + (lastX + x) * (lastY - y);
    }, 0),
  ) / 2;

const SMALLEST_RING = 4;

/** Drops bends finer than the tolerance, and the ponds and islets that would be specks. */
export function coarsen({ water, borders, places }: Shapes, tolerance: number): Shapes {
  const straighten = (path: Path): Path =>
    simplify(
      path.map(([x, y]) => ({ x, y })),
      tolerance,
    ).map(({ x, y }) => [x, y]);
  return {
    water: water.filter((ring) => areaOf(ring) > (SMALLEST_RING * tolerance) ** 2).map(straighten),
    borders: borders.map(straighten),
    places,
  };
}

/** A path as x, y, x, y… in whole units of a tile that is `extent` wide, with no corner twice running. */
function toTileUnits(path: Path, tile: TileAddress, extent: number, closed: boolean): number[] {
  const side = 2 ** tile.z;
  const inUnits = (at: number, start: number) => Math.round((at * side - start) * extent);
  const [endX, endY] = (closed ? path.at(-1) : undefined) ?? [NaN, NaN];
  let [lastX, lastY] = [inUnits(endX, tile.x), inUnits(endY, tile.y)];
  const units: number[] = [];
  for (const corner of path) {
    const x = inUnits(corner[0], tile.x);
    const y = inUnits(corner[1], tile.y);
    if (x !== lastX || y !== lastY) units.push(x, y);
    lastX = x;
    lastY = y;
  }
  return units;
}

export const toTile = (
  { water, borders, places }: Shapes,
  tile: TileAddress,
  extent: number,
): MapTile => ({
  water: water
    .map((ring) => toTileUnits(ring, tile, extent, true))
    .filter((ring) => ring.length > 4),
  borders: borders
    .map((line) => toTileUnits(line, tile, extent, false))
    .filter((line) => line.length > 2),
  places,
});
