import { fileAnswers, idParams, operationsUnder } from '../../../http/schemas';
import type { Routes } from '../../../http/types';
import { translator } from '../../../i18n';
import { openFonts } from '../../../pdf/fonts';
import { renderPdf } from '../../../pdf/render';
import { gatherDeviceHistory, gatherRecord } from './gather';

const PDF = 'application/pdf';

const operation = operationsUnder('Records');
const onePdf = { params: idParams, response: fileAnswers(PDF, 'A PDF') };

const download = (name: string) => ({
  'content-type': PDF,
  'content-disposition': `attachment; filename="${name}.pdf"`,
});

export const pdfRoutes: Routes = (app, { db, clock, fontsDir }) => {
  const fonts = openFonts(fontsDir);

  app.get(
    '/repairs/:id/record.pdf',
    operation('Export a closed repair’s service record as a PDF', onePdf),
    async ({ caller, params }, reply) => {
      const t = translator();
      const content = await gatherRecord(t, db, caller, params.id);
      const file = await renderPdf(t, content, fonts, clock());
      return reply.headers(download(`mendlane-record-${content.label}`)).send(file);
    },
  );

  app.get(
    '/devices/:id/history.pdf',
    operation('Export your device’s history as a PDF, without personal details or prices', onePdf),
    async ({ caller, params }, reply) => {
      const t = translator();
      const content = await gatherDeviceHistory(t, db, caller, params.id);
      const file = await renderPdf(t, content, fonts, clock());
      return reply.headers(download('mendlane-service-history')).send(file);
    },
  );
};
