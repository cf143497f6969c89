import { codeCheckSchema, codeRequestSchema, signedInSchema } from '@mendlane/domain';
import * as z from 'zod';
import { clientNetwork } from '../../../http/client-network';
import { answers } from '../../../http/schemas';
import type { App } from '../../../http/types';
import type { Services } from '../../../services';
import { describeDevice } from './device';
import { requestCode } from './request-code';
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
    async (request, reply) => {
      await requestCode(services, { ...request.body, client: clientNetwork(request) });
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
    (request) => {
      const { deviceName, ...guess } = request.body;
      const device = describeDevice(deviceName, request.headers['user-agent']);
      return verifyCode(services, { ...guess, client: clientNetwork(request) }, device);
    },
  );
}
