import { join } from 'node:path';
import { DEEPEST_TILE_ZOOM, TILE_EXTENT, type TileAddress } from '@mendlane/domain';
import { LRUCache } from 'lru-cache';
import { ATLAS_FILE, readSheet, sheetNumber, sheetOf } from './atlas';
import { coarsen, cutOut, toTile, type Shapes } from './shapes';

const SHEETS_KEPT = 8;
const PLACES_PER_TILE = 200;
/** Half a point, on a tile drawn 512 wide. */
const TOLERANCE = 1 / 1024;

/** Cuts tiles from the bundled sheets. Nothing is read until the first is asked for. */
export function createTileCutter(dataDir: string) {
  const sheets = new LRUCache<number, Shapes, TileAddress>({
    max: SHEETS_KEPT,
    // A sheet that is pushed out while it loads is still owed to those who asked.
    ignoreFetchAbort: true,
    fetchMethod: (_number, _stale, { context }) => readSheet(join(dataDir, ATLAS_FILE), context),
  });

  return async (tile: TileAddress) => {
    const sheet = sheetOf(tile);
    const cut = cutOut(
      await sheets.forceFetch(sheetNumber(sheet), { context: sheet }),
      tile,
      TILE_EXTENT,
    );
    // The deepest tiles are also drawn enlarged, so they keep all that is known.
    if (tile.z === DEEPEST_TILE_ZOOM) return toTile(cut, tile, TILE_EXTENT);
    const places = cut.places.slice(0, PLACES_PER_TILE);
    return toTile(coarsen({ ...cut, places }, TOLERANCE / 2 ** tile.z), tile, TILE_EXTENT);
  };
}
