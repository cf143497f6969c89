import { zoneRules, zoneRulesSchema } from '@mendlane/domain';
import { plainJson } from '../../db/json';
import { answers, operationsUnder } from '../../http/schemas';
import { sendJson } from '../../http/send-json';
import type { Routes } from '../../http/types';

const publicOperation = operationsUnder('Service', { public: true });

export const zoneRoutes: Routes = (app) => {
  app.get(
    '/time-zones',
    publicOperation('Read the offsets by which the server works out each shop’s time', {
      response: answers({ 200: zoneRulesSchema }),
    }),
    async (_request, reply) => sendJson(reply, plainJson(zoneRules())),
  );
};
