import { fileAnswers, idParams, operationsUnder } from '../../../http/schemas';
import type { Routes } from '../../../http/types';
import { translator } from '../../../i18n';
import { createPdfSender } from '../../../pdf/send-pdf';
import { gatherDeviceHistory, gatherRecord } from './gather';

const operation = operationsUnder('Records', { rate: 'exports' });
const onePdf = { params: idParams, response: fileAnswers('application/pdf', 'A PDF') };

export const pdfRoutes: Routes = (app, services) => {
  const { db } = services;
  const sendPdf = createPdfSender(app, services);

  app.get(
    '/repairs/:id/record.pdf',
    operation('Export a closed repair’s service record as a PDF', onePdf),
    async ({ caller, params }, reply) => {
      const t = translator();
      const gather = () => gatherRecord(t, db, caller, params.id);
      return sendPdf(reply, { t, gather, fileName: ({ label }) => `mendlane-record-${label}` });
    },
  );

  app.get(
    '/devices/:id/history.pdf',
    operation('Export your device’s history as a PDF, without personal details or prices', onePdf),
    async ({ caller, params }, reply) => {
      const t = translator();
      const gather = () => gatherDeviceHistory(t, db, caller, params.id);
      return sendPdf(reply, { t, gather, fileName: () => 'mendlane-service-history' });
    },
  );
};
