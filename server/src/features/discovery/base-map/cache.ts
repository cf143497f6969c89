import { LIMITS, type MapTile, type TileAddress } from '@mendlane/domain';
import { LRUCache } from 'lru-cache';
import type { JsonText } from '../../../db/json';
import { clientTurns } from '../../../http/client-turns';
import type { App } from '../../../http/types';
import type { Services } from '../../../services';
import { openThreadPool } from '../../../thread-pool';

export interface TileTask {
  dataDir: string;
  tile: TileAddress;
}

const CACHE_CHARS = 16 * 1024 * 1024;

const keyOf = ({ z, x, y }: TileAddress) => `${z}/${x}/${y}`;

/** Keeps recent tiles, and has a thread cut the others. Clients take turns at it, a tile each. */
export function createTileCache(app: App, { dataDir, threadsDir }: Services) {
  const cut = openThreadPool<TileTask, JsonText<MapTile>>(app, {
    threadsDir,
    name: 'tiles',
    threads: 1,
    waiting: 200,
  });
  const turns = clientTurns('rate_limited', { atOnce: 1, inAll: LIMITS.newTilesAtOnce });
  const tiles = new LRUCache<string, JsonText<MapTile>, TileAddress>({
    max: 5000,
    maxSize: CACHE_CHARS,
    sizeCalculation: (json) => json.length,
    // A tile that is pushed out while it is cut is still owed to those who asked.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: tile }) => cut(() => ({ dataDir, tile })),
  });

  return {
    find: (tile: TileAddress) => tiles.get(keyOf(tile)),
    cutFor: (client: string, tile: TileAddress, gone: AbortSignal) =>
      turns.run(client, () => tiles.forceFetch(keyOf(tile), { context: tile }), gone),
  };
}
