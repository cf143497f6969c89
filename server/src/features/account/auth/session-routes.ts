import { sessionListSchema } from '@mendlane/domain';
import * as z from 'zod';
import { found } from '../../../http/refusal';
import { answers, idParams } from '../../../http/schemas';
import { bearerToken } from '../../../http/session';
import type { App } from '../../../http/types';
import type { Services } from '../../../services';
import { endSessions, listSessions } from './own-sessions';

const tags = ['Sessions'];
const ending = { tags, response: answers({ 204: z.null() }) };

export function sessionRoutes(app: App, services: Services): void {
  app.get(
    '/me/sessions',
    {
      schema: {
        summary: 'List your signed-in devices',
        tags,
        response: answers({ 200: sessionListSchema }),
      },
    },
    async (request) => ({
      items: await listSessions(services, request.caller, bearerToken(request)),
      next: null,
    }),
  );

  app.delete(
    '/me/sessions',
    { schema: { ...ending, summary: 'End all your sessions but this one' } },
    async (request, reply) => {
      await endSessions(services, request.caller, { exceptToken: bearerToken(request) });
      return reply.code(204).send(null);
    },
  );

  app.delete(
    '/me/sessions/:id',
    { schema: { ...ending, summary: 'End one of your sessions', params: idParams } },
    async ({ caller, params }, reply) => {
      found(await endSessions(services, caller, params));
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/auth/sign-out',
    { schema: { ...ending, summary: 'End this session' } },
    async (request, reply) => {
      await endSessions(services, request.caller, { token: bearerToken(request) });
      return reply.code(204).send(null);
    },
  );
}
