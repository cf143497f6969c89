import { newEstimateSchema, readyBySchema, rescheduleSchema } from '@mendlane/domain';
import { sendJson } from '../../http/send-json';
import type { App } from '../../http/types';
import type { Services } from '../../services';
import { reschedule, setEstimate, setReadyBy } from './change-plans';
import { oneRepair } from './routes';

export function planRoutes(app: App, services: Services): void {
  app.post(
    '/repairs/:id/reschedule',
    { schema: { ...oneRepair, summary: 'Move the confirmed drop-off', body: rescheduleSchema } },
    async ({ caller, params, body }, reply) =>
      sendJson(reply, await reschedule(services, caller, params.id, body)),
  );

  app.post(
    '/repairs/:id/estimate',
    { schema: { ...oneRepair, summary: 'Set or revise the estimate', body: newEstimateSchema } },
    async ({ caller, params, body }, reply) =>
      sendJson(reply, await setEstimate(services, caller, params.id, body)),
  );

  app.post(
    '/repairs/:id/ready-by',
    { schema: { ...oneRepair, summary: 'Set or clear the ready-by date', body: readyBySchema } },
    async ({ caller, params, body }, reply) =>
      sendJson(reply, await setReadyBy(services, caller, params.id, body)),
  );
}
