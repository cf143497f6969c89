import { deviceSchema, pageOf, pageQuerySchema } from '@mendlane/domain';
import { answers } from '../../http/schemas';
import type { App } from '../../http/types';
import type { Services } from '../../services';
import { listDevices } from './queries';

export function deviceRoutes(app: App, { db }: Services): void {
  app.get(
    '/devices',
    {
      schema: {
        summary: 'List your saved devices, last booked first',
        tags: ['Devices'],
        querystring: pageQuerySchema,
        response: answers({ 200: pageOf(deviceSchema) }),
      },
    },
    ({ caller, query }) => listDevices(db, caller.id, query),
  );
}
