import {
  deviceChangeSchema,
  deviceSchema,
  pageOf,
  pageQuerySchema,
  typedDeviceSchema,
} from '@mendlane/domain';
import { answers, idParams, noContent, operationsUnder } from '../../../http/schemas';
import type { Routes } from '../../../http/types';
import { changeDevice } from './change';
import { mergeDoubles } from './merge';
import { putDevice } from './put';
import { listDevices } from './queries';
import { removeDevice } from './remove';

const operation = operationsUnder('Devices');

export const deviceRoutes: Routes = (app, services) => {
  const { db } = services;

  app.get(
    '/devices',
    operation('List your saved devices, last saved or booked first', {
      querystring: pageQuerySchema,
      response: answers({ 200: pageOf(deviceSchema) }),
    }),
    ({ caller, query }) => listDevices(db, caller.id, query),
  );

  app.put(
    '/devices/:id',
    operation('Add or edit a saved device; a new one with a known serial gives that device', {
      params: idParams,
      body: typedDeviceSchema.omit({ id: true }),
      response: answers({ 200: deviceSchema, 201: deviceSchema }),
    }),
    async ({ caller, params, body }, reply) => {
      const { created, device } = await putDevice(services, caller.id, { ...body, id: params.id });
      return reply.code(created ? 201 : 200).send(device);
    },
  );

  app.patch(
    '/devices/:id',
    operation('Change some details of a saved device', {
      params: idParams,
      body: deviceChangeSchema,
      response: answers({ 200: deviceSchema }),
    }),
    ({ caller, params, body }) => changeDevice(services, caller.id, params.id, body),
  );

  app.post(
    '/devices/:id/merge',
    operation('Merge your other saved devices with the same serial into this one', {
      params: idParams,
      response: answers({ 200: deviceSchema }),
    }),
    ({ caller, params }) => mergeDoubles(services, caller.id, params.id),
  );

  app.delete(
    '/devices/:id',
    operation('Remove a saved device; its repairs stay', { params: idParams, response: noContent }),
    async ({ caller, params }, reply) => {
      await removeDevice(services, caller.id, params.id);
      return reply.code(204).send(null);
    },
  );
};
