import { fileAnswers, idParams } from '../../../http/schemas';
import type { App } from '../../../http/types';
import { translator } from '../../../i18n';
import { openFonts } from '../../../pdf/fonts';
import { renderPdf } from '../../../pdf/render';
import type { Services } from '../../../services';
import { gatherDeviceHistory, gatherRecord } from './gather';

const PDF = 'application/pdf';

const describe = (summary: string) => ({
  schema: {
    summary,
    tags: ['Records'],
    params: idParams,
    response: fileAnswers(PDF, 'A PDF'),
  },
});

const download = (name: string) => ({
  'content-type': PDF,
  'content-disposition': `attachment; filename="${name}.pdf"`,
});

export function pdfRoutes(app: App, { db, clock, fontsDir }: Services): void {
  const fonts = openFonts(fontsDir);

  app.get(
    '/repairs/:id/record.pdf',
    describe('Export a closed repair’s service record as a PDF'),
    async ({ caller, params }, reply) => {
      const t = translator();
      const content = await gatherRecord(t, db, caller, params.id);
      const file = await renderPdf(t, content, fonts, clock());
      return reply.headers(download(`mendlane-record-${content.label}`)).send(file);
    },
  );

  app.get(
    '/devices/:id/history.pdf',
    describe('Export your device’s history as a PDF, without personal details or prices'),
    async ({ caller, params }, reply) => {
      const t = translator();
      const content = await gatherDeviceHistory(t, db, caller, params.id);
      const file = await renderPdf(t, content, fonts, clock());
      return reply.headers(download('mendlane-service-history')).send(file);
    },
  );
}
