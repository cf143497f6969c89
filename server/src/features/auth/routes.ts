import { codeCheckSchema, codeRequestSchema, signedInSchema } from '@mendlane/domain';
import * as z from 'zod';
import { answers } from '../../http/schemas';
import { bearerToken } from '../../http/session';
import type { App } from '../../http/types';
import type { Services } from '../../services';
import { requestCode } from './request-code';
import { endSession } from './sessions';
import { verifyCode } from './verify-code';

const tags = ['Sign-in'];

export function authRoutes(app: App, services: Services): void {
  app.post(
    '/auth/code',
    {
      config: { public: true },
      schema: {
        summary: 'E-mail a sign-in code',
        tags,
        body: codeRequestSchema,
        response: answers({ 202: z.object({}) }),
      },
    },
    async ({ body }, reply) => {
      await requestCode(services, body.email);
      return reply.code(202).send({});
    },
  );

  app.post(
    '/auth/verify',
    {
      config: { public: true },
      schema: {
        summary: 'Trade a code for a session, opening an account for a new address',
        tags,
        body: codeCheckSchema,
        response: answers({ 200: signedInSchema }),
      },
    },
    ({ body }) => verifyCode(services, body),
  );

  app.post(
    '/auth/sign-out',
    { schema: { summary: 'End this session', tags, response: answers({ 204: z.null() }) } },
    async (request, reply) => {
      await endSession(services.db, bearerToken(request));
      return reply.code(204).send(null);
    },
  );
}
