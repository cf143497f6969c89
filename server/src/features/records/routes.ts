import { newAddendumSchema, pageOf, recordQuerySchema, repairSchema } from '@mendlane/domain';
import { answers, fileAnswers } from '../../http/schemas';
import { sendDownload } from '../../http/send-download';
import { sendJson } from '../../http/send-json';
import { partyOf } from '../../http/session';
import type { App } from '../../http/types';
import type { Services } from '../../services';
import { oneRepair } from '../repairs/routes';
import { addAddendum } from './add-addendum';
import { streamRecordsCsv } from './csv';
import { searchRecordsJson } from './search';

const tags = ['Records'];

export function recordRoutes(app: App, services: Services): void {
  app.get(
    '/records',
    {
      schema: {
        summary: 'Search closed repairs, newest closed first',
        tags,
        querystring: recordQuerySchema,
        response: answers({ 200: pageOf(repairSchema) }),
      },
    },
    async ({ caller, query }, reply) =>
      sendJson(reply, await searchRecordsJson(services, partyOf(caller), query)),
  );

  app.get(
    '/records.csv',
    {
      exposeHeadRoute: false,
      schema: {
        summary: 'Export every closed repair as CSV',
        tags,
        response: fileAnswers('text/csv', 'A CSV file'),
      },
    },
    async ({ caller }, reply) => {
      const content = await streamRecordsCsv(services.db, partyOf(caller));
      const type = 'text/csv; charset=utf-8';
      return sendDownload(reply, { type, fileName: 'mendlane-records.csv', content });
    },
  );

  app.post(
    '/repairs/:id/addenda',
    {
      schema: {
        ...oneRepair,
        summary: 'Add a dated note beside a closed repair’s record',
        body: newAddendumSchema,
        response: answers({ 200: repairSchema, 201: repairSchema }),
      },
    },
    async ({ caller, params, body }, reply) => {
      const { created, json } = await addAddendum(services, caller, params.id, body);
      return sendJson(reply.code(created ? 201 : 200), json);
    },
  );
}
