import { brotliCompressSync, constants } from 'node:zlib';
import { DEEPEST_TILE_ZOOM, type TileAddress } from '@mendlane/domain';
import {
  ENTRY_BYTES,
  SHEET_EXTENT,
  sheetNumber,
  sheetOf,
  ZOOMS_PER_SHEET,
} from '../../src/features/discovery/base-map/atlas';
import { coarsen, cutOut, toTile, type Shapes } from '../../src/features/discovery/base-map/shapes';

const DEEPEST = sheetOf({ z: DEEPEST_TILE_ZOOM, x: 0, y: 0 }).z;
const PACKING = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** In a sheet's units. Fine shores are kept for where people live, which keeps the file small. */
function toleranceOf({ places: [largest] }: Shapes, z: number): number {
  if (z < DEEPEST) return 8;
  const population = largest?.population ?? 0;
  if (population >= 100_000) return 3;
  return population >= 10_000 ? 10 : 48;
}

const toSteps = (path: number[]) => path.map((value, at) => value - (path[at - 2] ?? 0));

function* sheetsWithin(shapes: Shapes, sheet: TileAddress): Generator<[number, string]> {
  const { z, x, y } = sheet;
  const cut = cutOut(shapes, sheet, SHEET_EXTENT);
  if (z % ZOOMS_PER_SHEET === 0) {
    const tolerance = toleranceOf(cut, z) / SHEET_EXTENT / 2 ** z;
    const { water, borders, places } = toTile(coarsen(cut, tolerance), sheet, SHEET_EXTENT);
    yield [
      sheetNumber(sheet),
      JSON.stringify({
        water: water.map(toSteps),
        borders: borders.map(toSteps),
        places: places.filter(({ population }) => population >= smallestTown(z)),
      }),
    ];
  }
  if (z === DEEPEST) return;
  for (const down of [0, 1]) {
    for (const across of [0, 1])
      yield* sheetsWithin(cut, { z: z + 1, x: 2 * x + across, y: 2 * y + down });
  }
}

function smallestTown(z: number): number {
  if (z === DEEPEST) return 0;
  return z === 0 ? 200_000 : 10_000;
}

export function packAtlas(world: Shapes): Buffer {
  const index = Buffer.alloc(
    sheetNumber({ z: DEEPEST + ZOOMS_PER_SHEET, x: 0, y: 0 }) * ENTRY_BYTES,
  );
  // Most sheets are open sea or bare land, and those are stored once.
  const stored = new Map<string, { from: number; bytes: Buffer }>();
  let end = index.length;
  for (const [number, json] of sheetsWithin(world, { z: 0, x: 0, y: 0 })) {
    let entry = stored.get(json);
    if (!entry) {
      entry = { from: end, bytes: brotliCompressSync(json, PACKING) };
      stored.set(json, entry);
      end += entry.bytes.length;
    }
    index.writeUInt32LE(entry.from, number * ENTRY_BYTES);
    index.writeUInt32LE(entry.bytes.length, number * ENTRY_BYTES + 4);
  }
  return Buffer.concat([index, ...[...stored.values()].map(({ bytes }) => bytes)]);
}
