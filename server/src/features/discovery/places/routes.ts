import {
  geocodeQuerySchema,
  geocodingSchema,
  pageOf,
  placeQuerySchema,
  placeSchema,
} from '@mendlane/domain';
import { Refusal } from '../../../http/refusal';
import { answers, operationsUnder } from '../../../http/schemas';
import type { Routes } from '../../../http/types';
import { previewAddress } from './preview-address';
import { suggestPlaces } from './suggest';

const operation = operationsUnder('Places');
const publicOperation = operationsUnder('Places', { public: true });

export const placeRoutes: Routes = (app, { db }) => {
  app.get(
    '/places',
    publicOperation('Suggest towns and postcodes for typed text, best first', {
      querystring: placeQuerySchema,
      response: answers({ 200: pageOf(placeSchema) }),
    }),
    async ({ query }) => ({ items: (await suggestPlaces(db, query)).places, next: null }),
  );

  app.get(
    '/geocode',
    operation('See where an address would place a shop, as staff', {
      querystring: geocodeQuerySchema,
      response: answers({ 200: geocodingSchema }),
    }),
    ({ query, caller }) => {
      if (caller.role !== 'staff') {
        throw new Refusal('not_allowed', { problem: 'only_business_places' });
      }
      return previewAddress(db, query);
    },
  );
};
