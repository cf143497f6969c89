import { mapTileSchema, tileAddressSchema } from '@mendlane/domain';
import { clientGone } from '../../../http/client-gone';
import { clientNetwork } from '../../../http/client-network';
import { Refusal } from '../../../http/refusal';
import { answers, operationsUnder } from '../../../http/schemas';
import { sendJson } from '../../../http/send-json';
import type { Routes } from '../../../http/types';
import { createTileCache } from './cache';

const publicOperation = operationsUnder('Places', { public: true, rate: 'tiles' });
const CACHE_SECONDS = 30 * 24 * 60 * 60;

export const baseMapRoutes: Routes = (app, services) => {
  const tiles = createTileCache(app, services);

  app.get(
    '/map/:z/:x/:y',
    publicOperation('Read a tile of the browser’s base map: water, borders and place names', {
      params: tileAddressSchema,
      response: answers({ 200: mapTileSchema }),
    }),
    async (request, reply) => {
      const { params } = request;
      if (Math.max(params.x, params.y) >= 2 ** params.z) throw new Refusal('not_found');
      const tile =
        tiles.find(params) ??
        (await tiles.cutFor(clientNetwork(request), params, clientGone(reply)));
      reply.header('cache-control', `public, max-age=${CACHE_SECONDS}`);
      return sendJson(reply, tile);
    },
  );
};
