import { readMarkSchema, readMarksSchema } from '@mendlane/domain';
import * as z from 'zod';
import { answers } from '../../../http/schemas';
import { sendJson } from '../../../http/send-json';
import type { App } from '../../../http/types';
import type { Services } from '../../../services';
import { repairKey } from '../../repairs/access';
import { readRepairJson } from '../../repairs/queries';
import { oneRepair } from '../../repairs/routes';
import { markRead } from './mark';

export function readMarkRoutes(app: App, services: Services): void {
  app.post(
    '/repairs/:id/read',
    { schema: { ...oneRepair, summary: 'Mark what is new as seen', body: readMarkSchema } },
    async ({ caller, params, body }, reply) => {
      await markRead(services, caller, [{ ...body, repairId: params.id }]);
      return sendJson(reply, await readRepairJson(services.db, repairKey(caller, params.id)));
    },
  );

  app.post(
    '/repairs/read',
    {
      schema: {
        summary: 'Mark what is new in many repairs as seen',
        tags: oneRepair.tags,
        body: readMarksSchema,
        response: answers({ 204: z.null() }),
      },
    },
    async ({ caller, body }, reply) => {
      await markRead(services, caller, body.marks);
      return reply.code(204).send(null);
    },
  );
}
