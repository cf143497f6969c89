import { mapTileSchema, tileAddressSchema } from '@mendlane/domain';
import { objectJson } from '../../../db/json';
import { Refusal } from '../../../http/refusal';
import { answers } from '../../../http/schemas';
import { sendJson } from '../../../http/send-json';
import type { App } from '../../../http/types';
import type { Services } from '../../../services';
import { createTileCutter } from './tiles';

const CACHE_SECONDS = 30 * 24 * 60 * 60;

export function baseMapRoutes(app: App, { dataDir }: Services): void {
  const cutTile = createTileCutter(dataDir);

  app.get(
    '/map/:z/:x/:y',
    {
      config: { public: true },
      schema: {
        summary: 'Read a tile of the browser’s base map: water, borders and place names',
        tags: ['Places'],
        params: tileAddressSchema,
        response: answers({ 200: mapTileSchema }),
      },
    },
    async ({ params }, reply) => {
      if (Math.max(params.x, params.y) >= 2 ** params.z) throw new Refusal('not_found');
      const tile = await cutTile(params);
      reply.header('cache-control', `public, max-age=${CACHE_SECONDS}`);
      return sendJson(reply, objectJson(tile, {}));
    },
  );
}
