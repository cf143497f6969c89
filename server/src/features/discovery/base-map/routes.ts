import { mapTileSchema, tileAddressSchema } from '@mendlane/domain';
import { objectJson } from '../../../db/json';
import { Refusal } from '../../../http/refusal';
import { answers, operationsUnder } from '../../../http/schemas';
import { sendJson } from '../../../http/send-json';
import type { Routes } from '../../../http/types';
import { createTileCutter } from './tiles';

const publicOperation = operationsUnder('Places', { public: true });
const CACHE_SECONDS = 30 * 24 * 60 * 60;

export const baseMapRoutes: Routes = (app, { dataDir }) => {
  const cutTile = createTileCutter(dataDir);

  app.get(
    '/map/:z/:x/:y',
    publicOperation('Read a tile of the browser’s base map: water, borders and place names', {
      params: tileAddressSchema,
      response: answers({ 200: mapTileSchema }),
    }),
    async ({ params }, reply) => {
      if (Math.max(params.x, params.y) >= 2 ** params.z) throw new Refusal('not_found');
      const tile = await cutTile(params);
      reply.header('cache-control', `public, max-age=${CACHE_SECONDS}`);
      return sendJson(reply, objectJson(tile, {}));
    },
  );
};
