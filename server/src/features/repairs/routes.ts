import { estimateAnswerSchema, moveSchema, repairSchema } from '@mendlane/domain';
import { answers, idParams } from '../../http/schemas';
import { sendJson } from '../../http/send-json';
import type { App } from '../../http/types';
import type { Services } from '../../services';
import { repairKey } from './access';
import { answerEstimate } from './answer-estimate';
import { moveRepair } from './move';
import { readRepairJson } from './queries';

const tags = ['Repairs'];
export const oneRepair = { tags, params: idParams, response: answers({ 200: repairSchema }) };

export function repairRoutes(app: App, services: Services): void {
  app.get(
    '/repairs/:id',
    { schema: { ...oneRepair, summary: 'Read a repair with its timeline' } },
    async ({ caller, params }, reply) =>
      sendJson(reply, await readRepairJson(services.db, repairKey(caller, params.id))),
  );

  app.post(
    '/repairs/:id/status',
    { schema: { ...oneRepair, summary: 'Move a repair to its next status', body: moveSchema } },
    async ({ caller, params, body }, reply) =>
      sendJson(reply, await moveRepair(services, caller, params.id, body)),
  );

  app.post(
    '/repairs/:id/estimate/answer',
    {
      schema: {
        ...oneRepair,
        summary: 'Approve or decline the estimate, or record the customer’s answer',
        body: estimateAnswerSchema,
      },
    },
    async ({ caller, params, body }, reply) =>
      sendJson(reply, await answerEstimate(services, caller, params.id, body)),
  );
}
