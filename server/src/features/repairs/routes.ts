import {
  estimateAnswerSchema,
  moveSchema,
  newEstimateSchema,
  partsWaitSchema,
  reachPhoneSchema,
  readyBySchema,
  repairSchema,
  rescheduleSchema,
} from '@mendlane/domain';
import type * as z from 'zod';
import { answers, idParams, operationsUnder } from '../../http/schemas';
import { sendJson } from '../../http/send-json';
import type { Routes } from '../../http/types';
import { repairKey } from './access';
import { answerEstimate, withdrawDecision } from './answer-estimate';
import { reschedule, setEstimate, setReadyBy, waitForParts } from './change-plans';
import { moveRepair } from './move';
import { readRepairJson } from './queries';
import { setReachPhone } from './reach-phone';
import type { repairChange } from './repair-action';

export const repairOperation = operationsUnder('Repairs');
const moveOperation = operationsUnder('Repairs', { rate: 'moves' });
export const oneRepair = { params: idParams, response: answers({ 200: repairSchema }) };

type Change<Input> = ReturnType<typeof repairChange<Input>>;

export const repairRoutes: Routes = (app, services) => {
  app.get(
    '/repairs/:id',
    repairOperation('Read a repair with its timeline', oneRepair),
    async ({ caller, params }, reply) =>
      sendJson(reply, await readRepairJson(services.db, repairKey(caller, params.id))),
  );

  const post = <Input>(
    url: string,
    summary: string,
    body: z.ZodType<Input>,
    act: Change<Input>,
    operation = repairOperation,
  ) =>
    app.post(url, operation(summary, { ...oneRepair, body }), async (request, reply) =>
      sendJson(
        reply,
        await act(services, request.caller, request.params.id, request.body as Input),
      ),
    );

  post(
    '/repairs/:id/status',
    'Move a repair to its next status',
    moveSchema,
    moveRepair,
    moveOperation,
  );
  post(
    '/repairs/:id/estimate/answer',
    'Approve or decline the estimate, or record the customer’s answer',
    estimateAnswerSchema,
    answerEstimate,
  );
  post(
    '/repairs/:id/estimate/answer/withdraw',
    'Take back a decision that staff recorded by mistake',
    estimateAnswerSchema,
    withdrawDecision,
  );
  post('/repairs/:id/reschedule', 'Move the confirmed drop-off', rescheduleSchema, reschedule);
  post('/repairs/:id/estimate', 'Set or revise the estimate', newEstimateSchema, setEstimate);
  post('/repairs/:id/ready-by', 'Set or clear the ready-by date', readyBySchema, setReadyBy);
  post(
    '/repairs/:id/parts',
    'Begin, redate or end a wait for parts',
    partsWaitSchema,
    waitForParts,
  );
  post(
    '/repairs/:id/reach-phone',
    'Set or clear the number to call first',
    reachPhoneSchema,
    setReachPhone,
  );
};
