import { handOverSchema, idField, teamSchema } from '@mendlane/domain';
import { answers, idParams, noContent, operationsUnder } from '../../http/schemas';
import type { Routes } from '../../http/types';
import { requireMember } from '../shop/membership';
import { dismissNews, handOver, removeMember } from './members';
import { readTeam } from './queries';

const operation = operationsUnder('Team');
const response = answers({ 200: teamSchema });

export const teamRoutes: Routes = (app, services) => {
  app.get(
    '/shops/:id/team',
    operation('List your shop’s team', { params: idParams, response }),
    async ({ caller, params }) => {
      requireMember(caller, params.id);
      return readTeam(services.db, params.id, caller.id, services.clock());
    },
  );

  app.delete(
    '/shops/:id/news/:newsId',
    operation('Dismiss news of the team, as the owner', {
      params: idParams.extend({ newsId: idField }),
      response: noContent,
    }),
    async ({ caller, params }, reply) => {
      await dismissNews(services, caller, params.id, params.newsId);
      return reply.code(204).send(null);
    },
  );

  app.delete(
    '/shops/:id/staff/:userId',
    operation('Remove a technician as the owner or, with your own id, leave', {
      params: idParams.extend({ userId: idField }),
      response: noContent,
    }),
    async ({ caller, params }, reply) => {
      await removeMember(services, caller, { shopId: params.id, userId: params.userId });
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/shops/:id/owner',
    operation('Hand the shop over to a technician, and become one', {
      params: idParams,
      body: handOverSchema,
      response,
    }),
    ({ caller, params, body }) => handOver(services, caller, { shopId: params.id, ...body }),
  );
};
