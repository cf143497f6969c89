import { periodSchema, shopReportSchema } from '@mendlane/domain';
import { asAttachment, CSV_TYPE } from '../../../http/attachment';
import { answers, fileAnswers, idParams, operationsUnder } from '../../../http/schemas';
import type { Routes } from '../../../http/types';
import { requireOwner } from '../membership';
import { writeReportCsv } from './csv';
import { readReport } from './read';

const operation = operationsUnder('Reports');
const exportOperation = operationsUnder('Reports', { rate: 'exports' });
const ofPeriod = { params: idParams, querystring: periodSchema };

export const reportRoutes: Routes = (app, services) => {
  app.get(
    '/shops/:id/report',
    operation('Read a period’s figures, as the owner', {
      ...ofPeriod,
      response: answers({ 200: shopReportSchema }),
    }),
    ({ caller, params, query }) => {
      requireOwner(caller, params.id, 'only_owner_reports');
      return readReport(services, params.id, query);
    },
  );

  app.get(
    '/shops/:id/report.csv',
    exportOperation('Export them with each day’s takings, as the owner', {
      ...ofPeriod,
      response: fileAnswers('text/csv', 'A CSV file'),
    }),
    async ({ caller, params, query }, reply) => {
      requireOwner(caller, params.id, 'only_owner_reports');
      const report = await readReport(services, params.id, query, 'day');
      const fileName = `report-${query.from}-${query.to}.csv`;
      return asAttachment(reply, CSV_TYPE, fileName).send(writeReportCsv(report));
    },
  );
};
