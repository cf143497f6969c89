import { deletionSchema } from '@mendlane/domain';
import { answers } from '../../../http/schemas';
import type { App } from '../../../http/types';
import type { Services } from '../../../services';
import { describeConsequences, readConsequences } from './consequences';
import { requestDeletion } from './request';

const tags = ['Profile'];

export function deletionRoutes(app: App, services: Services): void {
  app.get(
    '/me/deletion',
    {
      schema: {
        summary: 'See what deleting your account would do',
        tags,
        response: answers({ 200: deletionSchema }),
      },
    },
    async ({ caller }) =>
      describeConsequences(await readConsequences(services.db, caller.id), services.clock()),
  );

  app.post(
    '/me/deletion',
    {
      schema: {
        summary: 'Delete your account, and have your data erased',
        tags,
        response: answers({ 202: deletionSchema }),
      },
    },
    async ({ caller }, reply) => reply.code(202).send(await requestDeletion(services, caller.id)),
  );
}
