import {
  addedRepairChangeSchema,
  addedRepairSchema,
  newAddedRepairSchema,
  pageOf,
  pageQuerySchema,
} from '@mendlane/domain';
import { answers, idParams, noContent, operationsUnder } from '../../../http/schemas';
import type { Routes } from '../../../http/types';
import { listAddedRepairs, removeAddedRepair } from './queries';
import { changeAddedRepair, putAddedRepair } from './save';

const operation = operationsUnder('Devices');

export const addedRepairRoutes: Routes = (app, services) => {
  const { db } = services;

  app.get(
    '/added-repairs',
    operation('List the repairs made elsewhere that you added to your devices', {
      querystring: pageQuerySchema,
      response: answers({ 200: pageOf(addedRepairSchema) }),
    }),
    ({ caller, query }) => listAddedRepairs(db, caller.id, query),
  );

  app.put(
    '/added-repairs/:id',
    operation('Add a repair made elsewhere to a saved device, or replace it', {
      params: idParams,
      body: newAddedRepairSchema,
      response: answers({ 200: addedRepairSchema, 201: addedRepairSchema }),
    }),
    async ({ caller, params, body }, reply) => {
      const { created, repair } = await putAddedRepair(services, caller.id, { ...body, ...params });
      return reply.code(created ? 201 : 200).send(repair);
    },
  );

  app.patch(
    '/added-repairs/:id',
    operation('Change some details of a repair that you added', {
      params: idParams,
      body: addedRepairChangeSchema,
      response: answers({ 200: addedRepairSchema }),
    }),
    ({ caller, params, body }) => changeAddedRepair(services, caller.id, params.id, body),
  );

  app.delete(
    '/added-repairs/:id',
    operation('Remove a repair that you added, with its photos', {
      params: idParams,
      response: noContent,
    }),
    async ({ caller, params }, reply) => {
      await removeAddedRepair(db, caller.id, params.id);
      return reply.code(204).send(null);
    },
  );
};
