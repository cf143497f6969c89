import { deletionQuerySchema, deletionSchema } from '@mendlane/domain';
import { answers, operationsUnder } from '../../../http/schemas';
import type { Routes } from '../../../http/types';
import { readUser } from '../auth/users';
import { readConsequences } from './consequences';
import { describeConsequences } from './describe';
import { requestDeletion } from './request';

const operation = operationsUnder('Profile');

export const deletionRoutes: Routes = (app, services) => {
  app.get(
    '/me/deletion',
    operation('See what deleting your account would do', {
      response: answers({ 200: deletionSchema }),
    }),
    async ({ caller }) => {
      const now = services.clock();
      const user = await readUser(services.db, caller.id);
      return describeConsequences(await readConsequences(services.db, user, now), now);
    },
  );

  app.post(
    '/me/deletion',
    operation('Delete your account, and have your data erased', {
      querystring: deletionQuerySchema,
      response: answers({ 202: deletionSchema }),
    }),
    async ({ caller, query }, reply) =>
      reply.code(202).send(await requestDeletion(services, caller.id, query.version)),
  );
};
