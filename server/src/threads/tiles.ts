import type { TileTask } from '../features/discovery/base-map/cache';
import { createTileCutter } from '../features/discovery/base-map/tiles';

let cutTile: ReturnType<typeof createTileCutter> | undefined;

export default async ({ dataDir, tile }: TileTask): Promise<string> => {
  cutTile ??= createTileCutter(dataDir);
  return JSON.stringify(await cutTile(tile));
};
