import {
  deviceNeedSchema,
  foundShopSchema,
  newShopSchema,
  shopChangeSchema,
  shopSchema,
} from '@mendlane/domain';
import { answers, idParams, operationsUnder } from '../../http/schemas';
import type { Routes } from '../../http/types';
import { changeShop } from './change';
import { createShop } from './create';
import { readShopOfRepair } from './of-repair';
import { withPrice } from './prices/priced-shop';
import { readPublicShop } from './queries';

const operation = operationsUnder('Shops');
const publicOperation = operationsUnder('Shops', { public: true });

export const shopRoutes: Routes = (app, services) => {
  app.get(
    '/shops/:id',
    publicOperation('Read an approved shop, or your own', {
      params: idParams,
      querystring: deviceNeedSchema,
      response: answers({ 200: foundShopSchema }),
    }),
    async (request) => {
      const shop = await readPublicShop(services.db, request.params.id, request);
      return withPrice(services.db, shop, request.query);
    },
  );

  app.get(
    '/repairs/:id/shop',
    operation('Read the shop of your open repair, even if it is no longer listed', {
      params: idParams,
      response: answers({ 200: shopSchema }),
    }),
    ({ params, caller }) => readShopOfRepair(services.db, caller, params.id),
  );

  app.post(
    '/shops',
    operation('Set up a shop as its owner; it is hidden until approved', {
      body: newShopSchema,
      response: answers({ 201: shopSchema }),
    }),
    async ({ body, caller }, reply) =>
      reply.code(201).send(await createShop(services, caller.id, body)),
  );

  app.patch(
    '/shops/:id',
    operation('Change a shop, as its owner', {
      params: idParams,
      body: shopChangeSchema,
      response: answers({ 200: shopSchema }),
    }),
    ({ params, body, caller }) => changeShop(services, caller, params.id, body),
  );
};
