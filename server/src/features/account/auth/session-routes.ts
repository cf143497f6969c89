import { revocationSchema, sessionListSchema } from '@mendlane/domain';
import { Refusal } from '../../../http/refusal';
import { answers, idParams, noContent, operationsUnder } from '../../../http/schemas';
import { bearerToken } from '../../../http/session';
import type { Routes } from '../../../http/types';
import { endSessions, listSessions, signOut } from './own-sessions';
import { hashToken } from './sessions';

const operation = operationsUnder('Sessions');
const publicOperation = operationsUnder('Sessions', { public: true });

export const sessionRoutes: Routes = (app, services) => {
  app.get(
    '/me/sessions',
    operation('List your signed-in devices', { response: answers({ 200: sessionListSchema }) }),
    async (request) => ({
      items: await listSessions(services, request.caller, bearerToken(request)),
      next: null,
    }),
  );

  app.delete(
    '/me/sessions',
    operation('End all your sessions but this one', { response: noContent }),
    async (request, reply) => {
      await endSessions(services, request.caller, { exceptToken: bearerToken(request) });
      return reply.code(204).send(null);
    },
  );

  app.delete(
    '/me/sessions/:id',
    operation('End one of your sessions', { params: idParams, response: noContent }),
    async ({ caller, params }, reply) => {
      if ((await endSessions(services, caller, params)) === 0) throw new Refusal('not_found');
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/auth/sign-out',
    operation('End this session', { response: noContent }),
    async (request, reply) => {
      await signOut(services, hashToken(bearerToken(request)));
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/auth/revoke',
    publicOperation('End a session by the hash of its token, which can do nothing else', {
      body: revocationSchema,
      response: noContent,
    }),
    async ({ body }, reply) => {
      await signOut(services, Buffer.from(body.tokenHash, 'hex'));
      return reply.code(204).send(null);
    },
  );
};
