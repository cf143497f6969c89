import type { MapTile, TileAddress } from '@mendlane/domain';
import type { JsonText } from '../db/json';
import { createTileCutter } from '../features/discovery/base-map/tiles';

let cutTile: ReturnType<typeof createTileCutter> | undefined;

export default async ({ dataDir, tile }: { dataDir: string; tile: TileAddress }) => {
  cutTile ??= createTileCutter(dataDir);
  return JSON.stringify(await cutTile(tile)) as JsonText<MapTile>;
};
