import { historyPdfQuerySchema } from '@mendlane/domain';
import { onePdf, operationsUnder } from '../../../http/schemas';
import type { Routes } from '../../../http/types';
import { gatherDeviceHistory, gatherReceipt, gatherRecord } from './gather';
import { pdfSenderOf } from './send';

const operation = operationsUnder('Records', { rate: 'exports' });

export const pdfRoutes: Routes = (app, services) => {
  const { db } = services;
  const sendPdf = pdfSenderOf(app, services);

  app.get(
    '/repairs/:id/record.pdf',
    operation('Export a closed repair’s service record as a PDF', onePdf),
    ({ caller, params }, reply) => sendPdf(reply, () => gatherRecord(db, caller, params.id)),
  );

  app.get(
    '/repairs/:id/receipt.pdf',
    operation('Export a collected repair’s numbered receipt as a PDF', onePdf),
    ({ caller, params }, reply) => sendPdf(reply, () => gatherReceipt(db, caller, params.id)),
  );

  app.get(
    '/devices/:id/history.pdf',
    operation('Export your device’s history as a PDF, without personal details or prices', {
      ...onePdf,
      querystring: historyPdfQuerySchema,
    }),
    ({ caller, params, query }, reply) => {
      const device = { ownerId: caller.id, deviceId: params.id };
      return sendPdf(reply, () => gatherDeviceHistory(services, device, query.shareId));
    },
  );
};
