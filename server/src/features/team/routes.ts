import { handOverSchema, idField, teamSchema } from '@mendlane/domain';
import * as z from 'zod';
import { answers, idParams } from '../../http/schemas';
import type { App } from '../../http/types';
import type { Services } from '../../services';
import { requireMember } from '../shop/membership';
import { handOver, removeMember } from './members';
import { readTeam } from './queries';

const tags = ['Team'];
const response = answers({ 200: teamSchema });

export function teamRoutes(app: App, services: Services): void {
  app.get(
    '/shops/:id/team',
    { schema: { summary: 'List your shop’s team', tags, params: idParams, response } },
    async ({ caller, params }) => {
      requireMember(caller, params.id);
      return readTeam(services.db, params.id, caller.id);
    },
  );

  app.delete(
    '/shops/:id/staff/:userId',
    {
      schema: {
        summary: 'Remove a technician as the owner or, with your own id, leave',
        tags,
        params: idParams.extend({ userId: idField }),
        response: answers({ 204: z.null() }),
      },
    },
    async ({ caller, params }, reply) => {
      await removeMember(services, caller, { shopId: params.id, userId: params.userId });
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/shops/:id/owner',
    {
      schema: {
        summary: 'Hand the shop over to a technician, and become one',
        tags,
        params: idParams,
        body: handOverSchema,
        response,
      },
    },
    ({ caller, params, body }) => handOver(services, caller, { shopId: params.id, ...body }),
  );
}
