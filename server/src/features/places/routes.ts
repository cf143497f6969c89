import { pageOf, placeQuerySchema, placeSchema } from '@mendlane/domain';
import { answers } from '../../http/schemas';
import type { App } from '../../http/types';
import type { Services } from '../../services';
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
}
