import {
  listedModelSchema,
  modelQuerySchema,
  pageOf,
  pinQuerySchema,
  pinSchema,
  servedTownQuerySchema,
  servedTownSchema,
  shopPageSchema,
  shopQuerySchema,
  suggestionQuerySchema,
  suggestionsSchema,
} from '@mendlane/domain';
import { answers, operationsUnder } from '../../http/schemas';
import { sendJson } from '../../http/send-json';
import type { Routes } from '../../http/types';
import { awaitingTimetables } from '../shop/listing/renew';
import { readsTimetables } from '../shop/listing/timetable';
import { Directory } from './directory';
import { listShops } from './list';
import { findModelsNear } from './needs/queries';
import { findPins } from './pins';
import { PriceBook } from './price-book';
import { suggest } from './suggest';
import { findServedTowns } from './towns';

const publicOperation = operationsUnder('Discovery', { public: true });

export const discoveryRoutes: Routes = (app, services) => {
  const { db, clock } = services;
  const directory = new Directory(db);
  const sources = { db, directory, prices: new PriceBook(services) };
  const currentTimetables = awaitingTimetables(app, services);

  // The server opens meanwhile. A search that comes sooner, or after a fault, reads what it lacks.
  app.addHook('onReady', (done) => {
    directory.read().then(
      ({ shops }) => sources.prices.readAhead(shops),
      () => undefined,
    );
    done();
  });

  app.get(
    '/shops',
    publicOperation(
      'List approved shops, nearest first by default, or by name without a position',
      {
        querystring: shopQuerySchema,
        response: answers({ 200: shopPageSchema }),
      },
    ),
    async ({ query }, reply) => {
      if (readsTimetables(query) || query.name) await currentTimetables();
      return sendJson(reply, await listShops(sources, query, clock()));
    },
  );

  app.get(
    '/shops/map',
    publicOperation('List the pins of a map view: single shops, and clusters with their counts', {
      querystring: pinQuerySchema,
      response: answers({ 200: pageOf(pinSchema) }),
    }),
    async ({ query }, reply) => {
      if (readsTimetables(query) || query.name) await currentTimetables();
      return sendJson(reply, await findPins(sources, query, clock()));
    },
  );

  app.get(
    '/suggestions',
    publicOperation('Suggest models, services, shops, towns and postcodes for typed text', {
      querystring: suggestionQuerySchema,
      response: answers({ 200: suggestionsSchema }),
    }),
    async ({ query }, reply) => sendJson(reply, await suggest(db, query)),
  );

  app.get(
    '/models',
    publicOperation('List the models of a kind that the nearest shops have prices for', {
      querystring: modelQuerySchema,
      response: answers({ 200: pageOf(listedModelSchema) }),
    }),
    async ({ query }) => ({ items: await findModelsNear(db, query), next: null }),
  );

  app.get(
    '/towns',
    publicOperation('List a few towns that have shops: the nearest, or else the best served', {
      querystring: servedTownQuerySchema,
      response: answers({ 200: pageOf(servedTownSchema) }),
    }),
    async ({ query }) => ({ items: await findServedTowns(db, directory, query), next: null }),
  );
};
