import { pageOf, recordQuerySchema, repairSchema } from '@mendlane/domain';
import { answers, fileAnswers } from '../../http/schemas';
import { sendDownload } from '../../http/send-download';
import { sendJson } from '../../http/send-json';
import type { App } from '../../http/types';
import type { Services } from '../../services';
import { ownerOf } from '../repairs/access';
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
      sendJson(reply, await searchRecordsJson(services, ownerOf(caller), query)),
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
      const content = await streamRecordsCsv(services.db, ownerOf(caller));
      const type = 'text/csv; charset=utf-8';
      return sendDownload(reply, { type, fileName: 'mendlane-records.csv', content });
    },
  );
}
