import { messageSchema, newMessageSchema, pageOf, pageQuerySchema } from '@mendlane/domain';
import { answers, idParams } from '../../../http/schemas';
import { sendJson } from '../../../http/send-json';
import type { App } from '../../../http/types';
import type { Services } from '../../../services';
import { repairKey } from '../access';
import { listMessagesJson } from './queries';
import { sendMessage } from './send';

const tags = ['Messages'];

export function messageRoutes(app: App, services: Services): void {
  app.get(
    '/repairs/:id/messages',
    {
      schema: {
        summary: 'List a repair’s messages, oldest first',
        tags,
        params: idParams,
        querystring: pageQuerySchema,
        response: answers({ 200: pageOf(messageSchema) }),
      },
    },
    async ({ caller, params, query }, reply) =>
      sendJson(reply, await listMessagesJson(services.db, repairKey(caller, params.id), query)),
  );

  app.post(
    '/repairs/:id/messages',
    {
      schema: {
        summary: 'Send a message, or record a customer’s answer',
        tags,
        params: idParams,
        body: newMessageSchema,
        response: answers({ 200: messageSchema, 201: messageSchema }),
      },
    },
    async ({ caller, params, body }, reply) => {
      const { created, json } = await sendMessage(services, caller, params.id, body);
      return sendJson(reply.code(created ? 201 : 200), json);
    },
  );
}
