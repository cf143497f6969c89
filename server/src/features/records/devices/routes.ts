import { deviceSchema, pageOf, pageQuerySchema, typedDeviceSchema } from '@mendlane/domain';
import * as z from 'zod';
import { answers, idParams } from '../../../http/schemas';
import type { App } from '../../../http/types';
import type { Services } from '../../../services';
import { putDevice } from './put';
import { listDevices, removeDevice } from './queries';

const tags = ['Devices'];

export function deviceRoutes(app: App, services: Services): void {
  const { db } = services;

  app.get(
    '/devices',
    {
      schema: {
        summary: 'List your saved devices, last saved or booked first',
        tags,
        querystring: pageQuerySchema,
        response: answers({ 200: pageOf(deviceSchema) }),
      },
    },
    ({ caller, query }) => listDevices(db, caller.id, query),
  );

  app.put(
    '/devices/:id',
    {
      schema: {
        summary: 'Add or edit a saved device',
        tags,
        params: idParams,
        body: typedDeviceSchema.omit({ id: true }),
        response: answers({ 200: deviceSchema, 201: deviceSchema }),
      },
    },
    async ({ caller, params, body }, reply) => {
      const { created, device } = await putDevice(services, caller.id, { ...body, id: params.id });
      return reply.code(created ? 201 : 200).send(device);
    },
  );

  app.delete(
    '/devices/:id',
    {
      schema: {
        summary: 'Remove a saved device; its repairs stay',
        tags,
        params: idParams,
        response: answers({ 204: z.null() }),
      },
    },
    async ({ caller, params }, reply) => {
      await removeDevice(db, caller.id, params.id);
      return reply.code(204).send(null);
    },
  );
}
