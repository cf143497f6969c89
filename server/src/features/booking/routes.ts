import { bookingSchema, repairSchema } from '@mendlane/domain';
import { answers } from '../../http/schemas';
import { sendJson } from '../../http/send-json';
import type { App } from '../../http/types';
import type { Services } from '../../services';
import { book } from './book';

export function bookingRoutes(app: App, services: Services): void {
  app.post(
    '/repairs',
    {
      schema: {
        summary: 'Book a repair, saving its device',
        tags: ['Repairs'],
        body: bookingSchema,
        response: answers({ 200: repairSchema, 201: repairSchema }),
      },
    },
    async ({ caller, body }, reply) => {
      const { created, json } = await book(services, caller, body);
      return sendJson(reply.code(created ? 201 : 200), json);
    },
  );
}
