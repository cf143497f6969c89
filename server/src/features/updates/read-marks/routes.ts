import { readMarkSchema, readMarksSchema } from '@mendlane/domain';
import { noContent } from '../../../http/schemas';
import { sendJson } from '../../../http/send-json';
import type { Routes } from '../../../http/types';
import { repairKey } from '../../repairs/access';
import { readRepairJson } from '../../repairs/queries';
import { oneRepair, repairOperation } from '../../repairs/routes';
import { markRead } from './mark';

export const readMarkRoutes: Routes = (app, services) => {
  app.post(
    '/repairs/:id/read',
    repairOperation('Mark what is new as seen', { ...oneRepair, body: readMarkSchema }),
    async ({ caller, params, body }, reply) => {
      await markRead(services, caller, [{ ...body, repairId: params.id }]);
      return sendJson(reply, await readRepairJson(services.db, repairKey(caller, params.id)));
    },
  );

  app.post(
    '/repairs/read',
    repairOperation('Mark what is new in many repairs as seen', {
      body: readMarksSchema,
      response: noContent,
    }),
    async ({ caller, body }, reply) => {
      await markRead(services, caller, body.marks);
      return reply.code(204).send(null);
    },
  );
};
