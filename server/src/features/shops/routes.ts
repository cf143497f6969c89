import {
  newShopSchema,
  pageOf,
  shopChangeSchema,
  shopQuerySchema,
  shopSchema,
} from '@mendlane/domain';
import { answers, idParams } from '../../http/schemas';
import { sendJson } from '../../http/send-json';
import type { App } from '../../http/types';
import type { Services } from '../../services';
import { changeShop } from './change';
import { createShop } from './create';
import { listShops } from './list';
import { readVisibleShop } from './queries';

const tags = ['shops'];

export function shopRoutes(app: App, services: Services): void {
  const { db } = services;

  app.get(
    '/shops',
    {
      schema: {
        summary: 'List approved shops, nearest first, or by name without a position',
        tags,
        querystring: shopQuerySchema,
        response: answers({ 200: pageOf(shopSchema) }),
      },
    },
    async ({ query }, reply) => sendJson(reply, await listShops(db, query)),
  );

  app.get(
    '/shops/:id',
    {
      schema: {
        summary: 'Read a shop',
        tags,
        params: idParams,
        response: answers({ 200: shopSchema }),
      },
    },
    ({ params, caller }) => readVisibleShop(db, params.id, caller),
  );

  app.post(
    '/shops',
    {
      schema: {
        summary: 'Set up a shop as its owner; it is hidden until approved',
        tags,
        body: newShopSchema,
        response: answers({ 201: shopSchema }),
      },
    },
    async ({ body, caller }, reply) =>
      reply.code(201).send(await createShop(services, caller.id, body)),
  );

  app.patch(
    '/shops/:id',
    {
      schema: {
        summary: 'Change a shop, as its owner',
        tags,
        params: idParams,
        body: shopChangeSchema,
        response: answers({ 200: shopSchema }),
      },
    },
    ({ params, body, caller }) => changeShop(db, caller.id, params.id, body),
  );
}
