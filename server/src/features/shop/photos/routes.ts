import { photoQuerySchema } from '@mendlane/domain';
import { found, Refusal } from '../../../http/refusal';
import { fileAnswers, idParams, operationsUnder } from '../../../http/schemas';
import type { Routes } from '../../../http/types';
import { findShopPhoto } from './queries';

const publicOperation = operationsUnder('Shops', { public: true });

/** For a link's preview on any site. Only for an hour, since a picture can be taken down. */
const FOR_ANYONE = {
  'cache-control': 'public, max-age=3600',
  'cross-origin-resource-policy': 'cross-origin',
};

export const shopPhotoRoutes: Routes = (app, { db }) => {
  app.get(
    '/shop-photos/:id',
    publicOperation('Read the logo or a photo of an approved shop, or of your own', {
      params: idParams,
      querystring: photoQuerySchema,
      response: fileAnswers('image/jpeg', 'A JPEG'),
    }),
    async (request, reply) => {
      const { params, query } = request;
      const { jpeg, approved, shopId } = found(await findShopPhoto[query.size](db, params));
      if (approved) reply.headers(FOR_ANYONE);
      else if ((await request.callerIfAny())?.shopId !== shopId) throw new Refusal('not_found');
      return reply.type('image/jpeg').send(jpeg);
    },
  );
};
