import {
  LIMITS,
  newPriceListSchema,
  priceEditSchema,
  priceListSchema,
  pricePreviewSchema,
} from '@mendlane/domain';
import * as z from 'zod';
import { asAttachment, CSV_TYPE } from '../../../http/attachment';
import { Refusal } from '../../../http/refusal';
import { answers, fileAnswers, idParams, operationsUnder } from '../../../http/schemas';
import { sendJson } from '../../../http/send-json';
import type { App, Request, Routes } from '../../../http/types';
import { translator } from '../../../i18n';
import { requireMember, requireOwner } from '../membership';
import { readPublicShop, readVisibleShop } from '../queries';
import { editPrices, replacePrices } from './change';
import { readPriceFile } from './file/read';
import { writePriceFile } from './file/write';
import { readOwnPrices, readPriceListJson } from './queries';

const operation = operationsUnder('Prices');
const publicOperation = operationsUnder('Prices', { public: true });
const fileOperation = operationsUnder('Prices', { rate: 'exports' });
const response = answers({ 200: priceListSchema });

/** These bodies can be large, so only the owner's is read. */
const ownersBody = (bodyLimit: number) => ({
  bodyLimit,
  onRequest({ caller, params }: Request, _reply: unknown, done: () => void) {
    requireOwner(caller, idParams.safeParse(params).data?.id ?? '');
    done();
  },
});

export const priceRoutes: Routes = (app, services) => {
  const { db } = services;

  app.get(
    '/shops/:id/prices',
    publicOperation('Read a shop’s price list', { params: idParams, response }),
    async (request, reply) => {
      const shop = await readPublicShop(db, request.params.id, request);
      return sendJson(reply, await readPriceListJson(db, shop, request));
    },
  );

  app.put(
    '/shops/:id/prices',
    {
      ...ownersBody(LIMITS.priceListBytes),
      ...operation('Replace the whole list, as the owner', {
        params: idParams,
        body: newPriceListSchema,
        response,
      }),
    },
    async (request, reply) => sendJson(reply, await replacePrices(services, request, request.body)),
  );

  app.patch(
    '/shops/:id/prices',
    {
      ...ownersBody(LIMITS.priceListBytes),
      ...operation('Add, change and remove some rows, as the owner', {
        params: idParams,
        body: priceEditSchema,
        response,
      }),
    },
    async (request, reply) => sendJson(reply, await editPrices(services, request, request.body)),
  );

  app.get(
    '/shops/:id/prices.csv',
    fileOperation('Export the list, as one of its staff', {
      params: idParams,
      response: fileAnswers('text/csv', 'A file that the preview reads as the same list'),
    }),
    async ({ caller, params }, reply) => {
      requireMember(caller, params.id);
      const shop = await readVisibleShop(db, params.id, caller);
      const file = writePriceFile(translator(), await readOwnPrices(db, shop), shop);
      return asAttachment(reply, CSV_TYPE, 'prices.csv').send(file);
    },
  );

  // In a scope of its own, since every other route takes JSON alone.
  void app.register((scope: App, _options, registered) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('text/csv', { parseAs: 'buffer' }, (_request, body, done) => {
      done(null, body);
    });
    scope.addContentTypeParser('*', (_request, _body, done) => {
      done(new Refusal('unsupported_type', { problem: 'price_file_type' }));
    });
    scope.post(
      '/shops/:id/prices/preview',
      {
        ...ownersBody(LIMITS.priceFileBytes),
        ...fileOperation('Read a CSV file as a price list, and store nothing', {
          params: idParams,
          consumes: ['text/csv'],
          body: z.unknown(),
          response: answers({ 200: pricePreviewSchema }),
        }),
      },
      async ({ caller, params, body }) =>
        readPriceFile(
          Buffer.isBuffer(body) ? body : Buffer.alloc(0),
          await readVisibleShop(db, params.id, caller),
        ),
    );
    registered();
  });
};
