import { codeRequestSchema, emailChangeSchema, userSchema } from '@mendlane/domain';
import * as z from 'zod';
import { clientNetwork } from '../../../http/client-network';
import { Refusal } from '../../../http/refusal';
import { answers, operationsUnder } from '../../../http/schemas';
import { bearerToken } from '../../../http/session';
import type { Request, Routes } from '../../../http/types';
import { requestCode } from '../auth/request-code';
import { isBorrowed } from '../auth/sessions';
import { readUser } from '../auth/users';
import { changeEmail } from './change';

const operation = operationsUnder('Profile');

export const emailRoutes: Routes = (app, services) => {
  /** A tab that was left open on a borrowed computer must not be enough to take the account. */
  async function whoAsks(request: Request) {
    if (await isBorrowed(services.db, bearerToken(request)))
      throw new Refusal('not_allowed', { problem: 'address_from_borrowed' });
    return { client: clientNetwork(request), forUserId: request.caller.id };
  }

  app.post(
    '/me/email/code',
    operation('E-mail a code to the address that you want to change to', {
      body: codeRequestSchema,
      response: answers({ 202: z.object({}) }),
    }),
    async (request, reply) => {
      const asker = { ...request.body, ...(await whoAsks(request)) };
      const { email } = await readUser(services.db, request.caller.id);
      if (email === asker.email)
        throw new Refusal('invalid', {
          problem: 'same_address',
          fields: { email: 'same_address' },
        });
      await requestCode(services, asker);
      return reply.code(202).send({});
    },
  );

  app.post(
    '/me/email',
    operation('Change your address, with the code that it was sent', {
      body: emailChangeSchema,
      response: answers({ 200: userSchema }),
    }),
    async (request) => changeEmail(services, { ...request.body, ...(await whoAsks(request)) }),
  );
};
