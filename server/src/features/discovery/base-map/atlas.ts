// The bundled file holds the world cut into sheets at three zooms: see server/data/README.md.
import { open } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliDecompress } from 'node:zlib';
import { TILE_EXTENT, type MapTile, type TileAddress } from '@mendlane/domain';
import type { Path, Shapes } from './shapes';

export const ATLAS_FILE = 'base-map.bin';
export const ZOOMS_PER_SHEET = 4;
export const SHEET_EXTENT = TILE_EXTENT * 2 ** (ZOOMS_PER_SHEET - 1);
export const ENTRY_BYTES = 8;

export function sheetOf({ z, x, y }: TileAddress): TileAddress {
  const deeper = z % ZOOMS_PER_SHEET;
  return { z: z - deeper, x: x >> deeper, y: y >> deeper };
}

/** Sheets are numbered by zoom, then row, then column. */
export const sheetNumber = ({ z, x, y }: TileAddress): number =>
  (4 ** z - 1) / (4 ** ZOOMS_PER_SHEET - 1) + y * 2 ** z + x;

function followSteps(steps: number[], sheet: TileAddress): Path {
  const worldUnits = SHEET_EXTENT * 2 ** sheet.z;
  const path: Path = [];
  let x = sheet.x * SHEET_EXTENT;
  let y = sheet.y * SHEET_EXTENT;
  for (let at = 0; at < steps.length; at += 2) {
    x += steps[at] ?? 0;
    y += steps[at + 1] ?? 0;
    path.push([x / worldUnits, y / worldUnits]);
  }
  return path;
}

export async function readSheet(file: string, sheet: TileAddress): Promise<Shapes> {
  const atlas = await open(file);
  const read = async (from: number, length: number) =>
    (await atlas.read(Buffer.alloc(length), 0, length, from)).buffer;
  try {
    const entry = await read(sheetNumber(sheet) * ENTRY_BYTES, ENTRY_BYTES);
    const json = await promisify(brotliDecompress)(
      await read(entry.readUInt32LE(0), entry.readUInt32LE(4)),
    );
    const { water, borders, places } = JSON.parse(json.toString()) as MapTile;
    const follow = (steps: number[]) => followSteps(steps, sheet);
    return { water: water.map(follow), borders: borders.map(follow), places };
  } finally {
    await atlas.close();
  }
}
