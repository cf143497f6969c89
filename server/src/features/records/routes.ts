import {
  newAddendumSchema,
  pageOf,
  recordQuerySchema,
  repairSchema,
  shopContactSchema,
} from '@mendlane/domain';
import { CSV_TYPE } from '../../http/attachment';
import { answers, fileAnswers, idParams, operationsUnder } from '../../http/schemas';
import { sendDownload } from '../../http/send-download';
import { sendJson } from '../../http/send-json';
import { partyOf } from '../../http/session';
import type { Routes } from '../../http/types';
import { repairKey } from '../repairs/access';
import { oneRepair, repairOperation } from '../repairs/routes';
import { addAddendum } from './add-addendum';
import { streamRecordsCsv } from './csv';
import { searchRecordsJson } from './search';
import { readShopContact } from './shop-contact';

const operation = operationsUnder('Records');
const exportOperation = operationsUnder('Records', { rate: 'exports' });

export const recordRoutes: Routes = (app, services) => {
  app.get(
    '/records',
    operation('Search closed repairs, newest closed first', {
      querystring: recordQuerySchema,
      response: answers({ 200: pageOf(repairSchema) }),
    }),
    async ({ caller, query }, reply) =>
      sendJson(reply, await searchRecordsJson(services, partyOf(caller), query)),
  );

  app.get(
    '/records.csv',
    {
      exposeHeadRoute: false,
      ...exportOperation('Export every closed repair as CSV', {
        response: fileAnswers('text/csv', 'A CSV file'),
      }),
    },
    ({ caller }, reply) => {
      const open = () => streamRecordsCsv(services.db, partyOf(caller));
      return sendDownload(reply, { type: CSV_TYPE, fileName: 'mendlane-records.csv', open });
    },
  );

  app.post(
    '/repairs/:id/addenda',
    repairOperation('Add a dated note beside a closed repair’s record', {
      ...oneRepair,
      body: newAddendumSchema,
      response: answers({ 200: repairSchema, 201: repairSchema }),
    }),
    async ({ caller, params, body }, reply) => {
      const { created, json } = await addAddendum(services, caller, params.id, body);
      return sendJson(reply.code(created ? 201 : 200), json);
    },
  );

  app.get(
    '/repairs/:id/shop-contact',
    operation('Read how the shop of your record can be reached today, listed or not', {
      params: idParams,
      response: answers({ 200: shopContactSchema }),
    }),
    ({ params, caller }) => readShopContact(services.db, repairKey(caller, params.id)),
  );
};
