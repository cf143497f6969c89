import { mapTileSchema, type TileAddress } from '@mendlane/domain';
import { create } from 'axios';
import { apiOrigin } from '@/platform/apiOrigin';
import { TIMEOUT_MS } from './client';

// Not the usual client, which would take a tile from the browser's cache as proof of being online.
const tiles = create({ baseURL: `${apiOrigin}/map`, timeout: TIMEOUT_MS });

export const fetchMapTile = async ({ z, x, y }: TileAddress) =>
  mapTileSchema.parse((await tiles.get<unknown>(`/${z}/${x}/${y}`)).data);
