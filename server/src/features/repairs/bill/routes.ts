import {
  idField,
  intakeCorrectionSchema,
  newPaymentSchema,
  repairSchema,
  workCorrectionSchema,
} from '@mendlane/domain';
import { answers, idParams } from '../../../http/schemas';
import { sendJson } from '../../../http/send-json';
import type { Routes } from '../../../http/types';
import { oneRepair, repairOperation } from '../routes';
import { correctIntake, correctWork } from './corrections';
import { addPayment, removePayment } from './payments';

export const billRoutes: Routes = (app, services) => {
  app.patch(
    '/repairs/:id/intake',
    repairOperation('Correct what was noted at check-in', {
      ...oneRepair,
      body: intakeCorrectionSchema,
    }),
    async ({ caller, params, body }, reply) =>
      sendJson(reply, await correctIntake(services, caller, params.id, body)),
  );

  app.patch(
    '/repairs/:id/work',
    repairOperation('Correct the work, bill or warranty of a ready repair', {
      ...oneRepair,
      body: workCorrectionSchema,
    }),
    async ({ caller, params, body }, reply) =>
      sendJson(reply, await correctWork(services, caller, params.id, body)),
  );

  app.post(
    '/repairs/:id/payments',
    repairOperation('Note a payment, deposit or refund', {
      ...oneRepair,
      body: newPaymentSchema,
      response: answers({ 200: repairSchema, 201: repairSchema }),
    }),
    async ({ caller, params, body }, reply) => {
      const { created, json } = await addPayment(services, caller, params.id, body);
      return sendJson(reply.code(created ? 201 : 200), json);
    },
  );

  app.delete(
    '/repairs/:id/payments/:paymentId',
    repairOperation('Remove a payment that was noted by mistake', {
      ...oneRepair,
      params: idParams.extend({ paymentId: idField }),
    }),
    async ({ caller, params }, reply) =>
      sendJson(reply, await removePayment(services, caller, params.id, params.paymentId)),
  );
};
