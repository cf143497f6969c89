import { codeCheckSchema, codeRequestSchema, signedInSchema } from '@mendlane/domain';
import * as z from 'zod';
import { clientNetwork } from '../../../http/client-network';
import { acceptedLanguage } from '../../../http/language';
import { answers, operationsUnder } from '../../../http/schemas';
import type { Routes } from '../../../http/types';
import { describeDevice } from './device';
import { requestCode } from './request-code';
import { verifyCode } from './verify-code';

const publicOperation = operationsUnder('Sign-in', { public: true });

export const authRoutes: Routes = (app, services) => {
  app.post(
    '/auth/code',
    publicOperation('E-mail a sign-in code', {
      body: codeRequestSchema,
      response: answers({ 202: z.object({}) }),
    }),
    async (request, reply) => {
      const asker = { ...request.body, client: clientNetwork(request) };
      await requestCode(services, asker, acceptedLanguage(request));
      return reply.code(202).send({});
    },
  );

  app.post(
    '/auth/verify',
    publicOperation('Trade a code for a session, opening an account for a new address', {
      body: codeCheckSchema,
      response: answers({ 200: signedInSchema }),
    }),
    (request) => {
      const { deviceName, borrowed, ...guess } = request.body;
      const device = { ...describeDevice(deviceName, request.headers['user-agent']), borrowed };
      return verifyCode(services, { ...guess, client: clientNetwork(request) }, device);
    },
  );
};
