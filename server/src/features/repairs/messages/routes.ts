import { messageSchema, newMessageSchema, pageOf, pageQuerySchema } from '@mendlane/domain';
import { answers, idParams, operationsUnder } from '../../../http/schemas';
import { sendJson } from '../../../http/send-json';
import type { Routes } from '../../../http/types';
import { repairKey } from '../access';
import { listMessagesJson } from './queries';
import { sendMessage } from './send';

const operation = operationsUnder('Messages');

export const messageRoutes: Routes = (app, services) => {
  app.get(
    '/repairs/:id/messages',
    operation('List a repair’s messages, oldest first', {
      params: idParams,
      querystring: pageQuerySchema,
      response: answers({ 200: pageOf(messageSchema) }),
    }),
    async ({ caller, params, query }, reply) =>
      sendJson(reply, await listMessagesJson(services.db, repairKey(caller, params.id), query)),
  );

  app.post(
    '/repairs/:id/messages',
    operation('Send a message, or record a customer’s answer', {
      params: idParams,
      body: newMessageSchema,
      response: answers({ 200: messageSchema, 201: messageSchema }),
    }),
    async ({ caller, params, body }, reply) => {
      const { created, json } = await sendMessage(services, caller, params.id, body);
      return sendJson(reply.code(created ? 201 : 200), json);
    },
  );
};
