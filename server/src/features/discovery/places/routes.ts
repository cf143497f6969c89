import {
  geocodeQuerySchema,
  geocodingSchema,
  pageOf,
  placeQuerySchema,
  placeSchema,
} from '@mendlane/domain';
import { Refusal } from '../../../http/refusal';
import { answers } from '../../../http/schemas';
import type { App } from '../../../http/types';
import type { Services } from '../../../services';
import { previewAddress } from './preview-address';
import { suggestPlaces } from './suggest';

export function placeRoutes(app: App, { db }: Services): void {
  app.get(
    '/places',
    {
      schema: {
        summary: 'Suggest towns and postcodes for typed text, best first',
        tags: ['Places'],
        querystring: placeQuerySchema,
        response: answers({ 200: pageOf(placeSchema) }),
      },
    },
    async ({ query }) => ({ items: await suggestPlaces(db, query), next: null }),
  );

  app.get(
    '/geocode',
    {
      schema: {
        summary: 'See where an address would place a shop, as staff',
        tags: ['Places'],
        querystring: geocodeQuerySchema,
        response: answers({ 200: geocodingSchema }),
      },
    },
    ({ query, caller }) => {
      if (caller.role !== 'staff') {
        throw new Refusal('not_allowed', { problem: 'only_business_places' });
      }
      return previewAddress(db, query);
    },
  );
}
