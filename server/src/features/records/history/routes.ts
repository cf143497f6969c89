import { deviceHistorySchema, idField, newShareSchema, shareSchema } from '@mendlane/domain';
import * as z from 'zod';
import { answers, idParams, noContent, operationsUnder } from '../../../http/schemas';
import type { Routes } from '../../../http/types';
import { readDevice } from '../devices/queries';
import { readHistory } from './facts';
import { createShare, liveShares, revokeShare } from './shares';

const operation = operationsUnder('Devices');

const deviceOf = ({ caller, params }: Record<'caller' | 'params', { id: string }>) => ({
  ownerId: caller.id,
  deviceId: params.id,
});

export const historyRoutes: Routes = (app, services) => {
  const { db, clock } = services;

  app.get(
    '/devices/:id/history',
    operation('Preview a device’s history as a buyer would see it, with every record’s notes', {
      params: idParams,
      response: answers({ 200: deviceHistorySchema }),
    }),
    async (request) =>
      (await readHistory(db, { ...deviceOf(request), notesOf: 'all' }, clock())).history,
  );

  app.get(
    '/devices/:id/shares',
    operation('List the links to a device’s history that still work, newest first', {
      params: idParams,
      response: answers({ 200: z.object({ items: z.array(shareSchema) }) }),
    }),
    async (request) => {
      await readDevice(db, request.caller.id, request.params.id);
      return { items: await liveShares(services, deviceOf(request)) };
    },
  );

  app.post(
    '/devices/:id/shares',
    operation('Make a link to a device’s history', {
      params: idParams,
      body: newShareSchema,
      response: answers({ 200: shareSchema, 201: shareSchema }),
    }),
    async (request, reply) => {
      const { created, share } = await createShare(services, deviceOf(request), request.body);
      return reply.code(created ? 201 : 200).send(share);
    },
  );

  app.delete(
    '/devices/:id/shares/:shareId',
    operation('Revoke a link', {
      params: idParams.extend({ shareId: idField }),
      response: noContent,
    }),
    async (request, reply) => {
      await revokeShare(services, deviceOf(request), request.params.shareId);
      return reply.code(204).send(null);
    },
  );
};
