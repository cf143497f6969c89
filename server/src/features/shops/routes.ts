import { shopSchema } from '@mendlane/domain';
import { answers, idParams } from '../../http/schemas';
import type { App } from '../../http/types';
import type { Services } from '../../services';
import { readVisibleShop } from './queries';

const tags = ['Shops'];

export function shopRoutes(app: App, { db }: Services): void {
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
    ({ params, caller }) => readVisibleShop(db, params.id, caller),
  );
}
