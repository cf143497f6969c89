import { geocodeQuerySchema, geocodingSchema } from '@mendlane/domain';
import { Refusal } from '../../http/refusal';
import { answers } from '../../http/schemas';
import type { App } from '../../http/types';
import type { Services } from '../../services';
import { previewAddress } from './preview';

export function geocodingRoutes(app: App, { db }: Services): void {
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
        throw new Refusal('not_allowed', { message: 'Only a business account can place a shop.' });
      }
      return previewAddress(db, query);
    },
  );
}
