import { newShopSchema, shopChangeSchema, shopSchema } from '@mendlane/domain';
import { answers, idParams } from '../../http/schemas';
import type { App } from '../../http/types';
import type { Services } from '../../services';
import { changeShop } from './change';
import { createShop } from './create';
import { readVisibleShop } from './queries';

const tags = ['Shops'];

export function shopRoutes(app: App, services: Services): void {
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
    ({ params, caller }) => readVisibleShop(services.db, params.id, caller),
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
    ({ params, body, caller }) => changeShop(services, caller, params.id, body),
  );
}
