import { photoQuerySchema } from '@mendlane/domain';
import { PUBLIC_PICTURE_HEADERS } from '../../../http/headers';
import { found, Refusal } from '../../../http/refusal';
import { fileAnswers, idParams, operationsUnder } from '../../../http/schemas';
import type { Routes } from '../../../http/types';
import { findShopPhoto } from './queries';

const publicOperation = operationsUnder('Shops', { public: true });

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
      if (approved) reply.headers(PUBLIC_PICTURE_HEADERS);
      else if ((await request.callerIfAny())?.shopId !== shopId) throw new Refusal('not_found');
      return reply.type('image/jpeg').send(jpeg);
    },
  );
};
