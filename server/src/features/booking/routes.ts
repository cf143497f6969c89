import { bookingSchema, repairSchema } from '@mendlane/domain';
import { answers, operationsUnder } from '../../http/schemas';
import { sendJson } from '../../http/send-json';
import type { Routes } from '../../http/types';
import { book } from './book';

const operation = operationsUnder('Repairs');

export const bookingRoutes: Routes = (app, services) => {
  app.post(
    '/repairs',
    operation('Book a repair, saving its device', {
      body: bookingSchema,
      response: answers({ 200: repairSchema, 201: repairSchema }),
    }),
    async ({ caller, body }, reply) => {
      const { created, json } = await book(services, caller, body);
      return sendJson(reply.code(created ? 201 : 200), json);
    },
  );
};
